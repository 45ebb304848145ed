import { createContext, use } from 'react';

import type { ColorName } from './theme';

/** Each tone's colour on paper, then on felt. */
const TONES = {
  text: ['text', 'onFelt'],
  muted: ['muted', 'mutedOnFelt'],
  primary: ['primary', 'brass'],
  brass: ['brassInk', 'brass'],
  gain: ['gain', 'gainOnFelt'],
  loss: ['loss', 'lossOnFelt'],
  caution: ['caution', 'cautionOnFelt'],
  onPrimary: ['onPrimary', 'onPrimary'],
  onBrass: ['onBrass', 'onBrass'],
} as const satisfies Record<string, readonly [ColorName, ColorName]>;

export type Tone = keyof typeof TONES;

export const OnFelt = createContext(false);

export function useToneColor(tone: Tone): ColorName {
  const [onPaper, onFelt] = TONES[tone];
  return use(OnFelt) ? onFelt : onPaper;
}

export function netTone(net: number): Tone {
  if (net === 0) return 'muted';
  return net > 0 ? 'gain' : 'loss';
}

/** A positive balance is owed, so it runs the other way from a net. */
export const balanceTone = (balance: number): Tone => netTone(-balance);
