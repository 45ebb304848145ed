import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Option } from '../../ui/Choice';
import { RadioRow } from '../../ui/ChoiceRow';
import { Icon } from '../../ui/Icon';
import { Paper } from '../../ui/Paper';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Each option's is this, a dash and its value. */
  testID: string;
}

/** Shows what is chosen, and opens a sheet of the choices. */
export function PickButton<T extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: Props<T>) {
  const [isOpen, setOpen] = useState(false);
  const { width } = useWindowDimensions();
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${chosen}`}
        testID={testID}
        style={[styles.button, { maxWidth: width / 2 }]}
        onPress={() => setOpen(true)}
      >
        <Text variant="label" tone="primary" style={styles.chosen}>
          {chosen}
        </Text>
        <Icon icon={ChevronDown} tone="primary" size={16} />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Paper role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <RadioRow
                key={option.value}
                title={option.label}
                testID={`${testID}-${option.value}`}
                checked={option.value === value}
                onChange={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </Paper>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.control,
  },
  chosen: { flexShrink: 1 },
}));
