import { memo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { dateText } from '../../text/dates';
import { ZERO } from '../../domain/money/paise';
import { trendOf, type Played } from '../../domain/stats/playerStats';
import { plural } from '../../domain/words';
import { useMoney } from '../../state/queries/settings';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TrendChart } from './TrendChart';

const HEIGHT = 150;

/** A player's running net, for a felt panel. It keeps its room while the games load. */
export const Trend = memo(function Trend({ games = [] }: { games?: readonly Played[] }) {
  const money = useMoney();
  const [width, setWidth] = useState(0);
  const trend = trendOf(games);
  const [first, last] = [games[0], games.at(-1)].map((game) => game && dateText(game.playedAt));
  const inWords = `Running net over ${plural(games.length, 'game')} from ${first} to ${last}: lowest ${money.net(trend.lowest)}, highest ${money.net(trend.highest)}, now ${money.net(trend.points.at(-1) ?? ZERO)}.`;
  return (
    <View accessible role="img" aria-label={first ? inWords : 'Running net'} testID="trend-chart">
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {first && width > 0 && <TrendChart nets={trend.points} width={width} height={HEIGHT} />}
      </View>
      <Inline wrap justify="space-between">
        <Text variant="caption" tone="muted">
          Running net
        </Text>
        <Text variant="caption" tone="muted">
          {first === last ? first : `${first} to ${last}`}
        </Text>
      </Inline>
    </View>
  );
});

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
