import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Language } from '../text/languages';
import { displayFace } from './font';
import { scriptOf, sizeIn } from './scripts';
import type { ColorName } from './theme';
import { useToneColor, type Tone } from './tone';

export type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** For screen readers, where it need not be the app's. */
  language?: Language;
}

export function Text({ variant = 'body', tone = 'text', align, language, style, ...props }: Props) {
  const color = useToneColor(tone);
  const indian = indianType(wordsOf(props.children), variant, style);
  return (
    <NativeText
      {...props}
      {...(language && { lang: language, accessibilityLanguage: language })}
      style={[styles.text(indian ? 'body' : variant, color, align), style, indian]}
    />
  );
}

function wordsOf(children: ReactNode): string {
  if (typeof children === 'string') return children;
  return Array.isArray(children) ? children.map(wordsOf).join('') : '';
}

/**
 * The display face has no Indian letters, and spacing would break their conjuncts, so they are set
 * in the system's face, on lines that clip no vowel sign.
 */
function indianType(words: string, variant: TextVariant, style: Props['style']) {
  const script = scriptOf(words);
  if (!script) return undefined;
  const layers = [variants[variant], style as unknown].flat(3) as (TextStyle | undefined)[];
  const latin = <Key extends keyof TextStyle>(key: Key) =>
    layers.reduce<TextStyle[Key]>((under, layer) => layer?.[key] ?? under, undefined);
  const isDisplay = latin('fontFamily') !== undefined;
  const size = sizeIn(latin('fontSize')!, isDisplay ? script.display : script.text);
  const lineHeight = Math.max(latin('lineHeight')!, Math.ceil(size * script.leading));
  return styles.indian(size, lineHeight, isDisplay ? '600' : (latin('fontWeight') ?? '400'));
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
  indian: (fontSize: number, lineHeight: number, fontWeight: TextStyle['fontWeight']) => ({
    fontSize,
    lineHeight,
    fontWeight,
    // A word may be longer than its room. A phone then breaks it, and a browser needs telling.
    minWidth: 0,
    maxWidth: '100%',
  }),
}));
