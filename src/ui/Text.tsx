import { Text as NativeText, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { displayFace } from './font';
import type { ColorName } from './theme';
import { useToneColor, type Tone } from './tone';

export type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'text', align, style, ...props }: Props) {
  const color = useToneColor(tone);
  return <NativeText {...props} style={[styles.text(variant, color, align), style]} />;
}

const figures = { ...displayFace, fontVariant: ['tabular-nums' as const] };

const variants = {
  display: { ...figures, fontSize: 46, lineHeight: 52 },
  figureLarge: { ...figures, fontSize: 30, lineHeight: 36 },
  figure: { ...figures, fontSize: 20, lineHeight: 24 },
  figureSmall: { ...figures, fontSize: 16, lineHeight: 20 },
  title: { ...displayFace, fontSize: 26, lineHeight: 32 },
  heading: { ...displayFace, fontSize: 20, lineHeight: 26 },
  button: { ...displayFace, fontSize: 18, lineHeight: 24 },
  overline: {
    ...displayFace,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
} as const;

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName, align: Props['align']) => ({
    ...(variants[variant] as object),
    ...(align && { textAlign: align }),
    color: theme.colors[color],
  }),
}));
