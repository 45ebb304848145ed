import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DIGIT_EM } from './font';
import { Paper } from './Paper';
import { Text } from './Text';
import { longestWord, textWidth } from './textWidth';
import type { Tone } from './tone';
import { useCramped, useZoomed } from './useCramped';

const LETTER_WIDTH = 7.8;
/** Beside a longer word than this, a small phone has no room for two amounts. */
const MOST_LETTERS = 18;
const DIGIT_WIDTH = 16 * DIGIT_EM;
/** What a line has for its cells on a small phone. */
const LINE_WIDTH = 298;

export interface FigureLine {
  key: string;
  title: string;
  /** One for each heading after the first. */
  cells: { text: string; tone?: Tone; testID?: string }[];
}

interface Props {
  label: string;
  headings: readonly string[];
  lines: readonly FigureLine[];
}

/** Close-ruled columns, so that a whole table's figures fit above a button. */
export function FigureTable({ label, headings, lines }: Props) {
  const letters = longestWord(lines.map(({ title }) => title).join(' '));
  const digits = longestWord(lines.flatMap(({ cells }) => cells.map(({ text }) => text)).join(' '));
  const titleWidth = textWidth(letters * LETTER_WIDTH);
  const figureWidth = textWidth(digits * DIGIT_WIDTH);
  const fits =
    letters <= MOST_LETTERS && titleWidth + figureWidth * (headings.length - 1) <= LINE_WIDTH;
  const titleCell = useCramped() || !fits ? styles.above : styles.cell(titleWidth);
  // A zoomed page can be narrower than one amount.
  const figureCell = styles.cell(useZoomed() ? 0 : figureWidth);
  return (
    <Paper role="table" aria-label={label}>
      <View role="row" style={[styles.line, styles.headings]}>
        {headings.map((heading, column) => (
          <View key={heading} role="columnheader" style={column > 0 ? figureCell : titleCell}>
            <Text variant="overline" tone="muted" align={column > 0 ? 'right' : undefined}>
              {heading}
            </Text>
          </View>
        ))}
      </View>
      {lines.map(({ key, title, cells }) => (
        <View key={key} accessible role="row" style={styles.line}>
          <View role="rowheader" style={titleCell}>
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
          </View>
          {cells.map(({ text, ...look }, column) => (
            <View key={headings[column + 1]} role="cell" style={figureCell}>
              <Text {...look} variant="figureSmall" align="right">
                {text}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Paper>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: theme.space.xs,
    minHeight: 34,
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  headings: { minHeight: 28, backgroundColor: theme.colors.sunken },
  cell: (minWidth: number) => ({ flex: 1, minWidth }),
  above: { width: '100%' },
  title: { fontSize: 13, lineHeight: 17 },
}));
