import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { FieldLabel } from './TextField';
import { space } from './theme';
import { OnFelt } from './tone';
import { Touchable } from './Touchable';
import { useCramped } from './useCramped';

export interface Option<T> {
  value: T;
  label: string;
  /** What a screen reader says for a segment whose label is only a sign. */
  spokenLabel?: string;
  icon?: Glyph;
  disabled?: boolean;
  testID?: string;
}

interface Props<T> {
  label: string;
  /** Shows the label above; otherwise only screen readers get it. */
  showLabel?: boolean;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  /** Gives each option the testID `<prefix>-<value>`. */
  testIDPrefix?: string;
}

function radioProps<T>(option: Option<T>, { value, onChange, testIDPrefix }: Props<T>) {
  return {
    role: 'radio' as const,
    disabled: option.disabled,
    testID: option.testID ?? (testIDPrefix && `${testIDPrefix}-${String(option.value)}`),
    onPress: () => onChange(option.value),
    'aria-checked': option.value === value,
  };
}

function Labelled({
  label,
  showLabel,
  children,
}: {
  label: string;
  showLabel?: boolean;
  children: ReactNode;
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {showLabel && <FieldLabel label={label} />}
      <OnFelt value={false}>{children}</OnFelt>
    </View>
  );
}

/** One of two to four short choices. */
export function Segmented<T>(props: Props<T>) {
  const isCramped = useCramped();
  return (
    <Labelled label={props.label} showLabel={props.showLabel}>
      <View style={[styles.track, isCramped && styles.wrapped]}>
        {props.options.map((option) => {
          const chosen = option.value === props.value;
          const tone = chosen ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={String(option.value)}
              {...radioProps(option, props)}
              aria-label={option.spokenLabel}
              style={[styles.segment, chosen && styles.chosen, option.disabled && styles.disabled]}
            >
              {option.icon && <Icon icon={option.icon} tone={tone} size={16} />}
              <Text variant="label" tone={tone} align="center" style={styles.shrink}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

/** One of many choices. They wrap, or with `scroll` run sideways to the screen's edges. */
export function Chips<T>({ scroll, ...props }: Props<T> & { scroll?: boolean }) {
  const chips = props.options.map((option) => (
    <Chip
      key={String(option.value)}
      {...radioProps(option, props)}
      label={option.label}
      icon={option.icon}
      selected={option.value === props.value}
    />
  ));
  return (
    <Labelled label={props.label} showLabel={props.showLabel}>
      {scroll ? <ChipStrip>{chips}</ChipStrip> : <View style={styles.wrap}>{chips}</View>}
    </Labelled>
  );
}

/** One line of chips, which scrolls sideways to the screen's edges. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={STRIP}
    >
      {children}
    </ScrollView>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A checkbox is one of several that may be on; a button opens something. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: Glyph;
  /** A small PlayerChip. */
  leading?: ReactNode;
  disabled?: boolean;
  testID?: string;
}

export function Chip({
  label,
  selected = false,
  role = 'button',
  icon,
  leading,
  ...props
}: ChipProps) {
  // Several tick boxes are on at once, and so many solid chips would shout.
  const isTickBox = role === 'checkbox';
  const tone = selected && !isTickBox ? 'onPrimary' : 'text';
  return (
    <Touchable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[
        styles.chip,
        !!leading && styles.chipLed,
        selected && (isTickBox ? styles.ticked : styles.chosen),
        props.disabled && styles.disabled,
      ]}
    >
      {leading}
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text variant="label" tone={tone} style={styles.chipLabel}>
        {label}
      </Text>
      {isTickBox && (
        <Icon icon={selected ? Check : Plus} tone={selected ? 'primary' : 'muted'} size={16} />
      )}
    </Touchable>
  );
}

const STRIP = { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg };

const styles = StyleSheet.create((theme) => ({
  group: { gap: 6 },
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.sunken,
  },
  wrapped: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: theme.size.target,
    minWidth: theme.size.target,
    paddingHorizontal: theme.space.sm,
    borderRadius: theme.radius.control,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: theme.size.target,
    minWidth: theme.size.target,
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.surface,
  },
  chipLed: { paddingLeft: 7, paddingRight: 10 },
  chosen: { backgroundColor: theme.colors.primary, borderColor: theme.colors.primary },
  ticked: { backgroundColor: theme.colors.primaryTint, borderColor: theme.colors.primary },
  disabled: { opacity: 0.45 },
  shrink: { flexShrink: 1 },
  chipLabel: { flexShrink: 1, minWidth: 0 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  strip: { flexGrow: 0, minHeight: theme.size.target, marginHorizontal: -theme.space.lg },
}));
