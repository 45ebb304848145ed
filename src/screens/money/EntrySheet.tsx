import { t } from '@lingui/core/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../../ui/Button';
import { Paper } from '../../ui/Paper';
import { Sheet } from '../../ui/Sheet';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RemoveDialog, type Removal } from './RemoveDialog';

interface Props {
  title: string;
  /** A fact with no value is left out. */
  facts: [label: string, value: string][];
  removal: Removal;
  onClose: () => void;
  children?: ReactNode;
}

/** All that is known of one record, and the way to remove it. */
export function EntrySheet({ title, facts, removal, onClose, children }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon={Trash}
          label={t`Remove`}
          testID="remove-entry"
          onPress={() => setAsking(true)}
        />
      }
    >
      <Paper padded testID="entry-facts">
        {facts
          .filter(([, value]) => value !== '')
          .map(([label, value]) => (
            <Inline key={label} wrap justify="space-between">
              <Text tone="muted">{label}</Text>
              <Text variant="strong" style={styles.value}>
                {value}
              </Text>
            </Inline>
          ))}
      </Paper>
      {children}
      {asking && (
        <RemoveDialog removal={removal} onClose={() => setAsking(false)} onRemoved={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '100%' } });
