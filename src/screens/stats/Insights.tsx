import {
  dropRate,
  formOf,
  insightsOf,
  type Played,
  type Standing,
} from '../../domain/stats/playerStats';
import { plural } from '../../domain/words';
import { useNameOf } from '../../state/queries/players';
import { useMoney } from '../../state/queries/settings';
import { useRivals, type StatsFilter } from '../../state/queries/stats';
import { Paper } from '../../ui/Paper';
import { PlayerChip } from '../../ui/PlayerChip';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { netTone } from '../../ui/tone';
import { percentText } from './figures';
import { FirstFew } from './FirstFew';

interface Props {
  standing: Standing;
  games: readonly Played[] | undefined;
  filter: StatsFilter;
}

/** What Premium tells of one player, beyond their trend. */
export function Insights({ standing, games, filter }: Props) {
  const rivals = useRivals(filter, standing.playerId);
  const nameOf = useNameOf();
  const money = useMoney();
  if (!games || !rivals) return null;

  const name = nameOf(standing.playerId);
  const { bestStreak, worstStreak, reentries } = formOf(games);
  const insights = insightsOf(name, games, rivals, nameOf);
  return (
    <>
      {insights.length > 0 && (
        <Paper padded>
          {insights.map((insight) => (
            <Text key={insight}>{insight}</Text>
          ))}
        </Paper>
      )}
      <Paper>
        <Row title="Best streak" value={plural(bestStreak, 'win')} valueTestID="best-streak" />
        <Row title="Worst streak" subtitle="Without a win" value={plural(worstStreak, 'game')} />
        <Row
          title="Drop rate"
          subtitle={`${standing.drops} of ${plural(standing.rounds, 'round')}`}
          value={percentText(dropRate(standing))}
        />
        <Row
          title="Re-entered"
          subtitle={
            reentries.cost > 0
              ? `Cost ${money.format(reentries.cost)}, won ${money.format(reentries.won)}`
              : undefined
          }
          value={plural(reentries.games, 'game')}
        />
      </Paper>
      <Section title="Head to head" hint={`Games in which ${name} finished ahead, then behind.`}>
        <Paper>
          <FirstFew
            players={rivals}
            renderRow={({ playerId: id, games: together, ahead, behind }) => (
              <Row
                key={id}
                leading={<PlayerChip player={{ id, name: nameOf(id) }} size={32} />}
                title={nameOf(id)}
                subtitle={`${plural(together, 'game')} together`}
                value={`${ahead} – ${behind}`}
                valueTone={netTone(ahead - behind)}
                testID="rival"
              />
            )}
          />
        </Paper>
      </Section>
    </>
  );
}
