import type { ComponentProps } from 'react';
import { PixelRatio, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useNameOf } from '../../state/queries/players';
import { shortName } from '../../text/shortName';
import { useSeatedIds } from '../../ui/AtTable';
import { memo } from '../../ui/language';
import { scriptOf } from '../../ui/scripts';
import { Text } from '../../ui/Text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children' | 'testID'> {
  playerId: string;
  /** How many letters are sure to fit at the usual text size. */
  letters: number;
}

/** A name on one line. However it is cut, it differs from the others of its AtTable. */
export const SeatName = memo(function SeatName({ playerId, letters, style, ...look }: Props) {
  const nameOf = useNameOf();
  const name = nameOf(playerId);
  const scale = Math.min(PixelRatio.getFontScale(), look.maxFontSizeMultiplier ?? Infinity);
  const room = Math.floor(letters / scale / (scriptOf(name)?.syllable ?? 1));
  const { start, mark } = shortName(name, useSeatedIds().map(nameOf), room);
  const cut = (
    <Text {...look} numberOfLines={1} style={[styles.start, style]}>
      {mark ? start : name}
    </Text>
  );
  if (!mark) return cut;
  return (
    <View accessible role="group" aria-label={name} style={styles.parts}>
      {cut}
      <Text {...look} style={[styles.mark, style]}>
        {mark.replace(/\s+/g, '\u00a0')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  start: { flexShrink: 1, maxWidth: '100%' },
  mark: { flexShrink: 0 },
});
