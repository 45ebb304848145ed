import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { useToneColor, type Tone } from './tone';

/** Import each by its own path, as `lucide-react-native/icons/check`, to keep the rest out. */
export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ icon: Drawing, tone = 'text', size = 20 }: Props) {
  const { theme } = useUnistyles();
  const color = theme.colors[useToneColor(tone)];
  return <Drawing aria-hidden color={color} size={size} style={RIGID} />;
});

const RIGID = { flexShrink: 0 };
