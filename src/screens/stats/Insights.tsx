import { plural, t } from '@lingui/core/macro';

import { dropRate, formOf, type Played, type Standing } from '../../domain/stats/playerStats';
import { useNameOf } from '../../state/queries/players';
import { useMoney } from '../../state/queries/settings';
import { useRivals, type StatsFilter } from '../../state/queries/stats';
import { gamesText, winsText } from '../../text/counts';
import { insightsOf } from '../../text/insights';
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
  const { drops, rounds } = standing;
  const [cost, won] = [money.format(reentries.cost), money.format(reentries.won)];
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
        <Row title={t`Best streak`} value={winsText(bestStreak)} valueTestID="best-streak" />
        <Row title={t`Worst streak`} subtitle={t`Without a win`} value={gamesText(worstStreak)} />
        <Row
          title={t`Drop rate`}
          subtitle={plural(rounds, {
            one: `${drops} of ${rounds} round`,
            other: `${drops} of ${rounds} rounds`,
          })}
          value={percentText(dropRate(standing))}
        />
        <Row
          title={t`Re-entered`}
          subtitle={reentries.cost > 0 ? t`Cost ${cost}, won ${won}` : undefined}
          value={gamesText(reentries.games)}
        />
      </Paper>
      <Section
        title={t`Head to head`}
        hint={t`Games in which ${name} finished ahead, then behind.`}
      >
        <Paper>
          <FirstFew
            players={rivals}
            renderRow={({ playerId: id, games: together, ahead, behind }) => (
              <Row
                key={id}
                leading={<PlayerChip player={{ id, name: nameOf(id) }} size={32} />}
                title={nameOf(id)}
                subtitle={plural(together, {
                  one: `${together} game together`,
                  other: `${together} games together`,
                })}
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
