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
          <Inline key={place} wrap justify="space-between">
            <Text tone="muted" style={styles.text}>
              {label}
            </Text>
            <Text variant="strong" style={styles.text}>
              {value}
            </Text>
          </Inline>
        ))}
    </Paper>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });
