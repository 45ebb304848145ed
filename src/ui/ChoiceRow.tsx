import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './Icon';
import { Row } from './Row';

interface Props extends Omit<
  ComponentProps<typeof Row>,
  'onPress' | 'trailing' | 'role' | 'chevron'
> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A setting that is on or off. The whole row is the switch. */
export function ToggleRow({ checked, onChange, ...row }: Props) {
  const mark = (
    <View style={styles.track(checked)}>
      <View style={styles.thumb(checked)} />
    </View>
  );
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={mark}
    />
  );
}

export function CheckRow({ checked, onChange, ...row }: Props) {
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={<Tick checked={checked} />}
    />
  );
}

/** One of several. Give their Paper the role `radiogroup` and a label. */
export function RadioRow({ checked, onChange, ...row }: Props) {
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={checked}
      onPress={() => onChange(true)}
      trailing={<Tick round checked={checked} />}
    />
  );
}

export function Tick({ checked, round = false }: { checked: boolean; round?: boolean }) {
  return (
    <View style={styles.tick(checked, round)}>
      {checked && <Icon icon={Check} tone="onPrimary" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (on: boolean) => ({
    width: 48,
    height: 28,
    justifyContent: 'center',
    alignItems: on ? 'flex-end' : 'flex-start',
    paddingHorizontal: on ? 2 : 4,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: on ? theme.colors.primary : theme.colors.edge,
    backgroundColor: on ? theme.colors.primary : theme.colors.sunken,
  }),
  thumb: (on: boolean) => ({
    width: on ? 20 : 16,
    height: on ? 20 : 16,
    borderRadius: 10,
    backgroundColor: on ? theme.colors.onPrimary : theme.colors.edge,
  }),
  tick: (on: boolean, round: boolean) => ({
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: round ? 12 : 7,
    borderWidth: 2,
    borderColor: on ? theme.colors.primary : theme.colors.edge,
    backgroundColor: on ? theme.colors.primary : 'transparent',
  }),
}));
