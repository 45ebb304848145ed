import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { space } from './theme';

/** The average width of a character in a large figure. */
const CHARACTER_WIDTH = 16;
/** The screen's gutters and the panel's padding. */
const MARGINS = 4 * space.lg;

/** A few labelled figures side by side, for a felt panel. */
export function Figures({
  figures,
}: {
  figures: [label: string, value: string, testID?: string][];
}) {
  const { width, fontScale } = useWindowDimensions();
  // A sum that broke across two lines would be misread, so a long one is set smaller.
  const words = figures.flatMap(([, value]) => value.split(' '));
  const isLarge =
    figures.length <= 2 &&
    words.every(({ length }) => length * CHARACTER_WIDTH * fontScale <= width - MARGINS);
  return (
    <Inline wrap gap="md" align="flex-start">
      {figures.map(([label, value, testID]) => (
        <Stack key={label} gap="none" style={styles.figure}>
          <Text variant="overline" tone="muted">
            {label}
          </Text>
          <Text variant={isLarge ? 'figureLarge' : 'figure'} testID={testID}>
            {value}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, maxWidth: '100%' } });
