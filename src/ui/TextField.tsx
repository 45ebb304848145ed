import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { displayFace } from './font';
import { Icon, type Glyph } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';
import type { ColorName } from './theme';

interface Props extends Omit<TextInputProps, 'style' | 'onSubmitEditing'> {
  onSubmitEditing?: () => void;
  label: string;
  /** Keeps the label for screen readers only, as in a search box or beside a name. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Only marks the field. It is too narrow for the words, which its owner shows below. */
  hideError?: boolean;
  icon?: Glyph;
  prefix?: string;
  suffix?: string;
  /** A control inside the field's right end. */
  action?: ReactNode;
  /** A field of one line would turn a pasted list's line breaks into spaces. Enter still submits. */
  keepsPastedLines?: boolean;
  /** Shares a row equally with its neighbours. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/**
 * Elsewhere selectTextOnFocus can select mid-typing, which loses the first digits: Android's when the
 * field is first resized, and a browser's from a timer.
 */
const SELECTS_BY_ITSELF = Platform.OS === 'ios';

function selectAll(field: TextInput, length: number) {
  if (Platform.OS !== 'web') return field.setSelection(0, length);
  const input = field as unknown as HTMLInputElement;
  const { value } = input;
  input.select();
  // Safari undoes a selection that is made during the tap.
  setTimeout(() => field.isFocused() && input.value === value && input.select());
}

/** In a browser, a field of several lines submits by itself only if it also gives up the focus. */
const submittingOnEnter = (submit?: () => void): TextInputProps => ({
  multiline: true,
  submitBehavior: 'submit',
  ...(Platform.OS === 'web' && {
    numberOfLines: 1,
    onKeyPress(event) {
      const { key, isComposing } = event.nativeEvent as { key: string; isComposing?: boolean };
      if (key !== 'Enter' || isComposing) return;
      event.preventDefault();
      submit?.();
    },
  }),
});

/** With `inputMode` set to `decimal` or `numeric`, what is typed shows as a figure. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  hideError,
  icon,
  prefix,
  suffix,
  action,
  keepsPastedLines,
  fill,
  style,
  onFocus,
  onBlur,
  ref,
  ...input
}: Props) {
  const { theme } = useUnistyles();
  const [focused, setFocused] = useState(false);
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current as TextInput, []);
  const isFigure = input.inputMode === 'decimal' || input.inputMode === 'numeric';
  const restingEdge = focused ? 'primary' : 'edge';
  const affix = (text: string | undefined, asFigure = false) =>
    text ? (
      <Text variant={asFigure ? 'figure' : 'body'} tone="muted">
        {text}
      </Text>
    ) : null;

  return (
    <View style={[styles.field, fill && styles.fill, style]}>
      {!hideLabel && <FieldLabel label={label} />}
      <View
        style={[styles.box(error ? 'loss' : restingEdge, focused), !!action && styles.withAction]}
      >
        {icon && <Icon icon={icon} tone="muted" />}
        {affix(prefix, isFigure)}
        <TextInput
          ref={field}
          aria-label={label}
          aria-invalid={!!error}
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus={isFigure && SELECTS_BY_ITSELF}
          placeholderTextColor={theme.colors.muted}
          cursorColor={theme.colors.primary}
          {...input}
          {...(keepsPastedLines && submittingOnEnter(input.onSubmitEditing))}
          onFocus={(event) => {
            setFocused(true);
            if (isFigure && !SELECTS_BY_ITSELF && field.current)
              selectAll(field.current, input.value?.length ?? 0);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isFigure && styles.figure, keepsPastedLines && styles.lines]}
        />
        {affix(suffix)}
        {action}
      </View>
      {!hideError && <Notice bare message={error} />}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldLabel({ label }: { label: string }) {
  return (
    <Text variant="label" tone="muted">
      {label}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  fill: { flex: 1 },
  // The padding gives up what the focused border takes, so that nothing moves.
  box: (edge: ColorName, focused: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: focused ? 11 : 12,
    paddingVertical: focused ? 0 : 1,
    borderWidth: focused ? 2 : 1,
    borderColor: theme.colors[edge],
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.surface,
  }),
  withAction: { paddingRight: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: theme.space.sm,
    fontSize: 16,
    color: theme.colors.text,
    width: '100%',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { maxHeight: 112, paddingVertical: theme.space.md, lineHeight: 22 },
  figure: { ...displayFace, fontSize: 20, fontVariant: ['tabular-nums'] },
}));
