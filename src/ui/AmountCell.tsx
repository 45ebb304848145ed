import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { displayFace } from './font';
import { textWidth } from './textWidth';

/** Room for five digits and paise, at the usual text size. */
const WIDTH = 104;

interface Props extends Pick<TextInputProps, 'value' | 'onChangeText' | 'testID'> {
  label: string;
  isWrong: boolean;
}

/** An amount typed in the right-hand column of a close-ruled line, where a TextField is too tall. */
export function AmountCell({ label, isWrong, ...input }: Props) {
  return (
    <TextInput
      {...input}
      aria-label={label}
      aria-invalid={isWrong}
      inputMode="decimal"
      autoComplete="off"
      style={[styles.cell, isWrong && styles.wrong]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: {
    ...displayFace,
    alignSelf: 'stretch',
    width: textWidth(WIDTH),
    maxWidth: '50%',
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.md,
    paddingVertical: 0,
    fontSize: 20,
    textAlign: 'right',
    color: theme.colors.text,
    backgroundColor: theme.colors.sunken,
  },
  wrong: { color: theme.colors.loss, backgroundColor: theme.colors.lossTint },
}));
