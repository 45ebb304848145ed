import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Statement } from '../../../domain/statement/figures';
import { wordFundAndCash, wordPlayer } from '../../../text/statement/figures';
import { Paper } from '../../../ui/Paper';
import { Text } from '../../../ui/Text';
import { useWording } from './useWording';

/** The way from the opening to the closing of one player or of the fund, a figure to a line. */
export function Working({ statement: { players, fund } }: { statement: Statement }) {
  const wording = useWording();
  const figures = fund
    ? wordFundAndCash(fund, wording)
    : players.flatMap((player) => wordPlayer(player, wording));
  return (
    <Paper role="list" aria-label={t`Summary`}>
      {figures.map(({ key, label, amount, text }) => {
        const isEnd = key === 'opening' || key === 'closing';
        const tone = isEnd || amount !== 0 ? 'text' : 'muted';
        return (
          <View key={key} accessible role="listitem" style={[styles.line, isEnd && styles.end]}>
            <Text variant="label" tone={tone} style={[styles.label, !isEnd && styles.plain]}>
              {label}
            </Text>
            <Text variant="figureSmall" tone={tone} testID={`working-${key}`}>
              {text}
            </Text>
          </View>
        );
      })}
    </Paper>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: theme.space.md,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  end: { paddingVertical: theme.space.sm, backgroundColor: theme.colors.sunken },
  label: { flexGrow: 1, flexShrink: 1 },
  plain: { fontWeight: '400' },
}));
