import { use, useLayoutEffect, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { displayFace } from './font';
import { wasLastInput } from './lastInput';
import { IsInFront } from './Scene';

interface Props extends Pick<
  TextInputProps,
  'value' | 'placeholder' | 'onChangeText' | 'onSubmitEditing' | 'onKeyPress' | 'testID'
> {
  label: string;
  hasCursor: boolean;
  isWrong: boolean;
  onSelect: () => void;
}

const isFocusFree = () => document.activeElement === document.body;

/** A score that the app's own keypad or a hardware keyboard fills. No system keyboard opens. */
export function ScoreInput({ label, hasCursor, isWrong, onSelect, ...props }: Props) {
  const input = useRef<TextInput>(null);
  const takesKeys = hasCursor && use(IsInFront);
  useLayoutEffect(() => {
    if (!takesKeys) return undefined;
    if (!wasLastInput('touch') || !isFocusFree()) return void input.current?.focus();
    // Under a thumb it waits for a keyboard's first key, which then lands in it.
    const takeKey = () => isFocusFree() && input.current?.focus();
    window.addEventListener('keydown', takeKey, true);
    return () => window.removeEventListener('keydown', takeKey, true);
  }, [takesKeys]);
  return (
    <TextInput
      {...props}
      ref={input}
      aria-label={label}
      inputMode="none"
      showSoftInputOnFocus={false}
      autoComplete="off"
      submitBehavior="submit"
      blurOnSubmit={false}
      maxFontSizeMultiplier={1.2}
      // The focus may come back in the middle of a count, which only a tap begins anew.
      onFocus={hasCursor ? undefined : onSelect}
      onPointerDown={onSelect}
      onPressIn={onSelect}
      style={[styles.input, hasCursor && styles.cursor, isWrong && styles.wrong]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    ...displayFace,
    width: 52,
    height: theme.size.target,
    padding: 0,
    fontSize: 22,
    textAlign: 'center',
    color: theme.colors.text,
    backgroundColor: theme.colors.surface,
    borderWidth: 1,
    borderColor: theme.colors.edge,
    borderRadius: theme.radius.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  cursor: { borderWidth: 3, borderColor: theme.colors.primary },
  wrong: { color: theme.colors.loss, borderColor: theme.colors.loss },
}));
