import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';

import { dateText } from '../../domain/reports/games';
import { dropRate, formOf, insightsOf, type Standing } from '../../domain/stats/playerStats';
import { plural } from '../../domain/words';
import { useNameOf } from '../../state/players';
import { useMoney } from '../../state/settings';
import { usePlayerStats, type StatsFilter } from '../../state/stats';
import { Spinner } from '../../ui/Button';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const TrendChart = lazy(async () => ({ default: (await import('./TrendChart')).TrendChart }));

export function PlayerInsights({ standing, filter }: { standing: Standing; filter: StatsFilter }) {
  const stats = usePlayerStats(filter, standing.playerId);
  const [width, setWidth] = useState(296);
  const nameOf = useNameOf();
  const money = useMoney();
  if (!stats?.games[0]) return <Spinner />;

  const { games, rivals } = stats;
  const name = nameOf(standing.playerId);
  const { trend, bestStreak, worstStreak, reentries } = formOf(games);
  const summary = `${name}’s running net reached ${money.net(standing.net)} over ${plural(games.length, 'game')} since ${dateText(stats.games[0].playedAt)}.`;
  return (
    <>
      <Paper padded>
        <View
          role="img"
          aria-label={summary}
          testID="trend-chart"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          <Suspense fallback={<Spinner />}>
            <TrendChart rupees={trend.map((net) => net / 100)} width={width} />
          </Suspense>
        </View>
        <Text>{[summary, ...insightsOf(name, games, rivals, nameOf)].join(' ')}</Text>
      </Paper>
      <Paper>
        <Row title="Drop rate" value={`${Math.round(dropRate(standing) * 100)}%`} />
        <Row title="Best streak" value={plural(bestStreak, 'win')} />
        <Row title="Longest without a win" value={plural(worstStreak, 'game')} />
        <Row
          title="Re-entered"
          subtitle={`Cost ${money.format(reentries.cost)}, won ${money.format(reentries.won)}`}
          value={plural(reentries.games, 'game')}
        />
      </Paper>
      <Section title="Head to head" note="Finished ahead – behind">
        <Paper>
          {rivals.map((rival) => (
            <Row
              key={rival.playerId}
              title={nameOf(rival.playerId)}
              subtitle={`${plural(rival.games, 'game')} together`}
              value={`${rival.ahead} – ${rival.behind}`}
            />
          ))}
        </Paper>
      </Section>
    </>
  );
}
