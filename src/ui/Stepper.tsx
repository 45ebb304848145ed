import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** The figure's. The buttons add `-less` and `-more`. */
  testID?: string;
}

/** A small count. It fits a Row's `trailing`. */
export function Stepper({ label, value, min, max, onChange, testID }: Props) {
  return (
    <Inline role="group" aria-label={label} gap="xs">
      <IconButton
        filled
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
        testID={testID && `${testID}-less`}
      />
      <Text aria-live="polite" variant="figure" align="center" style={styles.value} testID={testID}>
        {value}
      </Text>
      <IconButton
        filled
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
        testID={testID && `${testID}-more`}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32 } });
