import { t } from '@lingui/core/macro';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { factLine } from '../../../text/lists';
import { SCROLL_PROPS } from '../../../ui/scrolling';
import { Text } from '../../../ui/Text';
import { netTone } from '../../../ui/tone';
import { SeatName } from '../../shared/SeatName';
import { useEffects, type Edited } from './useEffects';

/** More players than this share lines. */
const MOST_LINES = 3;
/** The longest change of money that leaves a name room in half a line. */
const LETTERS_IN_HALF = 19;
/** Past this share of the window it scrolls, and leaves the rest to the form. */
const MOST_OF_WINDOW = 0.3;

/** Only what an edit changes, small enough to sit between its form and its button. */
export function BriefEffects(edited: Edited) {
  const { players, sums, notes, showsNets } = useEffects(edited);
  const { height, fontScale } = useWindowDimensions();
  const changed = [
    ...players.filter(({ total }) => total.hasChanged),
    ...players.filter(({ total, money }) => money.hasChanged && !total.hasChanged),
  ];
  if (changed.length === 0 && sums === '' && notes.length === 0) return null;

  const sharesLines =
    changed.length > MOST_LINES &&
    changed.every(({ money }) => money.text.length * fontScale <= LETTERS_IN_HALF);
  const type = {
    variant: 'figureSmall',
    maxFontSizeMultiplier: 1.3,
    style: styles.type(sharesLines),
  } as const;
  return (
    <ScrollView
      {...SCROLL_PROPS}
      role="group"
      aria-label={t`What changes`}
      testID="effects"
      style={[styles.frame, { maxHeight: height * MOST_OF_WINDOW }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.players}>
        {changed.map(({ playerId, total, money }) => (
          <View
            key={playerId}
            accessible
            style={[styles.player, sharesLines && !total.hasChanged && styles.half]}
          >
            <View style={styles.name}>
              <SeatName {...type} tone="muted" playerId={playerId} letters={sharesLines ? 4 : 9} />
            </View>
            {total.hasChanged && (
              <Text {...type} testID={total.testID}>
                {t`Total ${{ total: total.text }}`}
              </Text>
            )}
            {money.hasChanged && (
              <Text {...type} tone={showsNets ? netTone(money.gain) : 'text'} testID={money.testID}>
                {money.text}
              </Text>
            )}
          </View>
        ))}
      </View>
      {(sums !== '' || notes.length > 0) && (
        <Text {...type} tone={notes.length > 0 ? 'brass' : 'muted'}>
          {factLine(...notes, sums)}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -theme.space.sm,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.brassTint,
  },
  content: { paddingHorizontal: theme.space.sm, paddingVertical: theme.space.xs },
  players: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  player: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, width: '100%' },
  half: { width: '48.5%', columnGap: 2 },
  name: { flex: 1, flexDirection: 'row', minWidth: 32 },
  type: (isDense: boolean) =>
    isDense ? { fontSize: 13, lineHeight: 16 } : { fontSize: 15, lineHeight: 19 },
}));
