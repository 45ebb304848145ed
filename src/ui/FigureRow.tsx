import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from './Text';
import type { Tone } from './tone';
import { Touchable } from './Touchable';
import { longestWord, textWidth } from './textWidth';
import { useCramped } from './useCramped';

/** A title this short is never wrapped. */
const SHORT_TITLE = 12;
const LETTER_WIDTH = 9.7;

/** The least room that a title takes, so that it wraps between words and not inside one. */
function roomFor(title: string) {
  if (title.length <= SHORT_TITLE) return 'auto';
  return textWidth(Math.max(SHORT_TITLE, longestWord(title)) * LETTER_WIDTH);
}

/** Phrases on one line, which wraps only between them. */
export const unbroken = (phrases: readonly (string | false)[]): string =>
  phrases
    .filter((phrase) => phrase !== false)
    .map((phrase) => phrase.replace(/ /g, '\u00a0'))
    .join('\u00a0· ');

interface Props {
  /** A PlayerChip or a GameTypeCard. */
  leading: ReactNode;
  title: string;
  titleTone?: Tone;
  figure?: string;
  figureTone?: Tone;
  /** A word after the figure. */
  unit?: string;
  figureTestID?: string;
  /** Phrases for a second line, which wraps only between them. */
  details?: readonly (string | false)[];
  /** Without the rule and the padding of a sheet, as on felt. */
  bare?: boolean;
  onPress?: () => void;
  testID?: string;
}

/**
 * Like a Row, for amounts of any size: the details run the full width, and a figure that would
 * crush the title goes under it.
 */
export function FigureRow({ title, figure, unit, details, bare, onPress, testID, ...rest }: Props) {
  const isCramped = useCramped();
  const content = (
    <>
      {!isCramped && rest.leading}
      <View style={styles.words}>
        <Text variant="strong" tone={rest.titleTone} style={styles.title(roomFor(title))}>
          {title}
        </Text>
        {figure !== undefined && (
          <Text variant="figure" tone={rest.figureTone} testID={rest.figureTestID}>
            {figure}
            {unit && (
              <Text variant="caption" tone="muted">
                {` ${unit}`}
              </Text>
            )}
          </Text>
        )}
        {details && (
          <Text variant="caption" tone="muted" style={styles.details}>
            {unbroken(details)}
          </Text>
        )}
      </View>
    </>
  );
  const box = { testID, style: [styles.row, !bare && styles.ruled], children: content };
  return onPress ? <Touchable {...box} onPress={onPress} /> : <View {...box} />;
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  ruled: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.space.sm,
  },
  title: (flexBasis: number | 'auto') => ({
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    flexBasis,
  }),
  details: { width: '100%' },
}));
