import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** A few labelled figures side by side, for a felt panel. */
export function Figures({
  figures,
}: {
  figures: [label: string, value: string, testID?: string][];
}) {
  return (
    <Inline wrap justify="space-between">
      {figures.map(([label, value, testID]) => (
        <Stack key={label} gap="none">
          <Text variant="overline" tone="muted">
            {label}
          </Text>
          <Text variant={figures.length > 2 ? 'figure' : 'figureLarge'} testID={testID}>
            {value}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}
