import { use } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from './theme';
import { OnFelt, useToneColor, type Tone } from './tone';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  testID?: string;
}

export function ProgressBar({ label, value, tone = 'primary', testID }: Props) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      style={styles.track(use(OnFelt))}
    >
      <View style={[styles.done(useToneColor(tone)), { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (onFelt: boolean) => ({
    height: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: onFelt ? theme.colors.feltDeep : theme.colors.rule,
  }),
  done: (color: ColorName) => ({
    height: 6,
    borderRadius: 3,
    backgroundColor: theme.colors[color],
  }),
}));
