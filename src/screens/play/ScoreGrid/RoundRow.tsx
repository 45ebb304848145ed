import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Round } from '../../../domain/records/game';
import { memo } from '../../../ui/language';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { scoreWords } from './words';

/** The width of the column of round numbers. */
export const MARGIN = 26;

export interface RoundRowProps {
  round: Round;
  playerIds: readonly string[];
  /** Those who are out or have left, joined into one text so that rows can be memoised. */
  greyedIds: string;
  nameOf: (playerId: string) => string;
  onPress?: (roundIndex: number, seat: number) => void;
}

function Margin({ mark }: { mark: string | number }) {
  return (
    <View style={styles.margin}>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.1}>
        {mark}
      </Text>
    </View>
  );
}

/** The ruled line on which the next round will be written. */
export function BlankRow({ roundIndex }: { roundIndex: number }) {
  return (
    <View aria-hidden={roundIndex > 0} style={styles.row}>
      <Margin mark={roundIndex + 1} />
      <View style={styles.cell}>
        {roundIndex === 0 && (
          <Text variant="caption" tone="muted" align="center">
            {t`Deal the cards, then add the first round.`}
          </Text>
        )}
      </View>
    </View>
  );
}

export const RoundRow = memo(function RoundRow({
  round,
  playerIds,
  greyedIds,
  nameOf,
  onPress,
}: RoundRowProps) {
  const number = round.index + 1;
  const greyed = greyedIds.split(',');
  return (
    <View style={styles.row}>
      <Margin mark={round.edited ? `${number}\n✎` : number} />
      {playerIds.map((id, seat) => {
        const score = round.scores[id];
        const name = nameOf(id);
        const { spoken, mark } = scoreWords(round, id);
        const cell = {
          'aria-label': round.edited
            ? t`Round ${number}, edited, ${name}: ${{ score: spoken }}`
            : t`Round ${number}, ${name}: ${{ score: spoken }}`,
          testID: `cell-${round.index}-${seat}`,
          style: [styles.cell, greyed.includes(id) && styles.greyed, score === 0 && styles.won],
        };
        const tone = score === 0 ? 'brass' : 'text';
        const figure = (
          <Text
            variant="figure"
            tone={greyed.includes(id) ? 'muted' : tone}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {score ?? '–'}
            {mark ? (
              <Text variant="caption" tone="muted" maxFontSizeMultiplier={1}>
                {mark}
              </Text>
            ) : null}
          </Text>
        );
        return onPress ? (
          <Touchable key={id} {...cell} onPress={() => onPress(round.index, seat)}>
            {figure}
          </Touchable>
        ) : (
          <View key={id} accessible role="group" {...cell}>
            {figure}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: theme.colors.rule },
  margin: {
    width: MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: theme.colors.edge,
  },
  cell: { flex: 1, minHeight: theme.size.target, justifyContent: 'center', overflow: 'visible' },
  greyed: { backgroundColor: theme.colors.sunken },
  won: { backgroundColor: theme.colors.brassTint },
}));
