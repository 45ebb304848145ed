import { StyleSheet } from 'react-native-unistyles';

import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Any larger, and a sum in lakhs would break across two lines of a small phone. */
const MOST_SCALE = 1.4;

/** A few labelled figures side by side, for a felt panel. */
export function Figures({
  figures,
}: {
  figures: [label: string, value: string, testID?: string][];
}) {
  const isLarge = figures.length <= 2;
  return (
    <Inline wrap gap="md" justify="space-between" align="flex-start">
      {figures.map(([label, value, testID]) => (
        <Stack key={label} gap="none" style={styles.figure}>
          <Text variant="overline" tone="muted">
            {label}
          </Text>
          <Text
            variant={isLarge ? 'figureLarge' : 'figure'}
            maxFontSizeMultiplier={isLarge ? MOST_SCALE : undefined}
            testID={testID}
          >
            {value}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
