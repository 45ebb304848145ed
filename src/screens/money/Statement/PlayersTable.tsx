import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import {
  PLAYER_FIGURES,
  type PlayerFigure,
  type PlayerFigures,
} from '../../../domain/statement/figures';
import { useNameOf } from '../../../state/queries/players';
import { factLine } from '../../../text/lists';
import { figureName, labelled, wordPlayerFigure } from '../../../text/statement/figures';
import { memo } from '../../../ui/language';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { longestWord, textWidth } from '../../../ui/textWidth';
import { netTone } from '../../../ui/tone';
import { Touchable } from '../../../ui/Touchable';
import { PickButton } from '../../stats/PickButton';
import { useWording } from './useWording';

// A phone has room for one figure beside the closing, so the heading of that column chooses it.

const CLOSING_WIDTH = 108;
const LETTER_WIDTH = 8.8;

interface HeadingProps {
  column: PlayerFigure;
  onChange: (column: PlayerFigure) => void;
}

export function PlayersHeading({ column, onChange }: HeadingProps) {
  const options = PLAYER_FIGURES.filter((value) => value !== 'closing').map((value) => ({
    value,
    label: figureName(value),
  }));
  return (
    <View style={[styles.line, styles.heading]}>
      <Text variant="label" tone="muted" style={styles.firstHeading}>
        {t`Player`}
      </Text>
      <View style={styles.picker}>
        <PickButton
          label={t`Figure shown`}
          options={options}
          value={column}
          testID="column"
          onChange={onChange}
        />
      </View>
      <Text variant="label" tone="muted" align="right" style={styles.lastHeading}>
        {figureName('closing')}
      </Text>
    </View>
  );
}

interface LineProps {
  player: PlayerFigures;
  column: PlayerFigure;
  onOpen: (playerId: string) => void;
}

export const PlayerLine = memo(function PlayerLine({ player, column, onOpen }: LineProps) {
  const name = useNameOf()(player.playerId);
  const wording = useWording();
  const chosen = wordPlayerFigure(column, player, wording);
  const closing = wordPlayerFigure('closing', player, wording);
  return (
    <Touchable
      aria-label={factLine(name, labelled(chosen), labelled(closing))}
      testID="statement-player"
      style={[styles.line, styles.player]}
      onPress={() => onOpen(player.playerId)}
    >
      <Text variant="label" style={styles.name(longestWord(name))}>
        {name}
      </Text>
      <Inline wrap justify="flex-end" style={styles.figures}>
        <Text variant="figureSmall" tone={chosen.amount === 0 ? 'muted' : 'text'}>
          {chosen.text}
        </Text>
        <Text
          variant="figureSmall"
          tone={netTone(closing.amount)}
          align="right"
          style={styles.closing}
        >
          {closing.text}
        </Text>
      </Inline>
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: 'row',
    // A figure drops under the name before it crushes it.
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: theme.space.xs,
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  heading: { backgroundColor: theme.colors.sunken },
  player: { paddingVertical: 6 },
  name: (letters: number) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(letters * LETTER_WIDTH),
    minWidth: 0,
  }),
  figures: { maxWidth: '100%' },
  // The closing's heading takes its column's width first, and gives it up to a long choice.
  firstHeading: { flexGrow: 1 },
  lastHeading: { flexGrow: 1000, maxWidth: textWidth(CLOSING_WIDTH) },
  // Its arrow, not its padding, lines up with the figures.
  picker: { marginRight: -theme.space.md },
  closing: { minWidth: textWidth(CLOSING_WIDTH) },
}));
