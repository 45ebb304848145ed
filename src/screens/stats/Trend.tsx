import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ZERO } from '../../domain/money/paise';
import { trendOf, type Played } from '../../domain/stats/playerStats';
import { useMoney } from '../../state/queries/settings';
import { dateText } from '../../text/dates';
import { daysText } from '../../text/periods';
import { memo } from '../../ui/language';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TrendChart } from './TrendChart';

const HEIGHT = 150;

/** A player's running net, for a felt panel. It keeps its room while the games load. */
export const Trend = memo(function Trend({ games = [] }: { games?: readonly Played[] }) {
  const money = useMoney();
  const [width, setWidth] = useState(0);
  const trend = trendOf(games);
  const [from, to] = [games[0]?.day, games.at(-1)?.day];
  const hasGames = from !== undefined && to !== undefined;

  function inWords(first: string, last: string) {
    const count = games.length;
    const [lowest, highest] = [money.net(trend.lowest), money.net(trend.highest)];
    const now = money.net(trend.points.at(-1) ?? ZERO);
    return t`Running net over ${plural(count, { one: `${count} game`, other: `${count} games` })} from ${first} to ${last}: lowest ${lowest}, highest ${highest}, now ${now}.`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={hasGames ? inWords(dateText(from), dateText(to)) : t`Running net`}
      testID="trend-chart"
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {hasGames && width > 0 && <TrendChart nets={trend.points} width={width} height={HEIGHT} />}
      </View>
      <Inline wrap justify="space-between">
        <Text variant="caption" tone="muted">
          {t`Running net`}
        </Text>
        <Text variant="caption" tone="muted">
          {hasGames && daysText(from, to)}
        </Text>
      </Inline>
    </View>
  );
});

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
