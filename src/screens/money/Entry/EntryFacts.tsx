import { StyleSheet } from 'react-native-unistyles';

import { Paper } from '../../../ui/Paper';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { Fact } from './entryWording';

/** A fact with no value is left out. */
export function EntryFacts({ facts }: { facts: Fact[] }) {
  return (
    <Paper padded testID="entry-facts">
      {facts
        .filter(([, value]) => value !== '')
        .map(([label, value], place) => (
          <Inline key={place} wrap>
            <Text tone="muted" style={styles.label}>
              {label}
            </Text>
            <Text variant="strong" style={styles.value}>
              {value}
            </Text>
          </Inline>
        ))}
    </Paper>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});
