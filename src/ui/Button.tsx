import { t } from '@lingui/core/macro';
import { use } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme';
import { OnFelt, useToneColor, type Tone } from './tone';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { fill: 'primary', tone: 'onPrimary' },
  brass: { fill: 'brass', tone: 'onBrass' },
  secondary: { fill: 'sunken', tone: 'text' },
  quiet: { fill: null, tone: 'primary' },
  danger: { fill: 'lossTint', tone: 'loss' },
} as const satisfies Record<string, { fill: ColorName | null; tone: Tone }>;

/** For what fills a row that wraps: it takes a line of its own before it is crushed. */
export const ROOM_FOR_A_WORD = { minWidth: 120 };

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  /** 44 dp high instead of 52. */
  small?: boolean;
  /** Shares a row equally with its neighbours. */
  fill?: boolean;
  /** Ignores presses and shows a spinner. */
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  small = false,
  fill,
  busy = false,
  disabled,
  spokenLabel,
  style,
  testID,
}: Props) {
  const { tone, fill: paperFill } = LOOKS[variant];
  const sunkInFelt = use(OnFelt) && (variant === 'secondary' || variant === 'danger');
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      testID={testID}
      style={[
        styles.button(sunkInFelt ? 'feltDeep' : paperFill, small),
        fill && styles.fill,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={small ? 18 : 20} />
      )}
      <Text
        variant="button"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={[styles.label, small && styles.smallLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function Spinner({ tone = 'primary', label = t`Working` }: { tone?: Tone; label?: string }) {
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label={label} color={theme.colors[useToneColor(tone)]} />;
}

const styles = StyleSheet.create((theme) => ({
  button: (fill: ColorName | null, small: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: small ? 6 : theme.space.sm,
    minHeight: small ? theme.size.target : theme.size.control,
    minWidth: theme.size.target,
    maxWidth: '100%',
    paddingHorizontal: small ? theme.space.md : theme.space.lg,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.control,
    borderWidth: fill === 'sunken' ? 1 : 0,
    borderColor: theme.colors.rule,
    backgroundColor: fill ? theme.colors[fill] : 'transparent',
  }),
  fill: { flex: 1, alignSelf: 'stretch' },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 16, lineHeight: 20 },
}));
