import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from './Text';
import type { Tone } from './tone';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  valueTestID?: string;
}

/** The last line of a Paper: a sum under the bookkeeper's double rule. */
export function TotalLine({ label, value, tone, valueTestID }: Props) {
  return (
    <>
      <DoubleRule />
      <View style={styles.line}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <Text variant="figure" tone={tone} testID={valueTestID}>
          {value}
        </Text>
      </View>
    </>
  );
}

export function DoubleRule() {
  return <View style={styles.rule} />;
}

const styles = StyleSheet.create((theme) => ({
  rule: { height: 4, borderTopWidth: 1, borderBottomWidth: 1, borderColor: theme.colors.edge },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.space.md,
    padding: 14,
  },
  label: { flexGrow: 1, flexShrink: 1 },
}));
