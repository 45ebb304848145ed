import { useWindowDimensions, type ViewStyle } from 'react-native';

const LEAST_WIDTH = 250;

/** True where large text or zoom leaves an amount no room beside decoration, or at its largest. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}

/** True only in a zoomed browser, whose buttons and gaps grow with its text. No phone is so narrow. */
export const useZoomed = (): boolean => useWindowDimensions().width < LEAST_WIDTH;

/** There a header and a footer would leave their body no room, so all three scroll together. */
export const WHEN_ZOOMED = {
  frame: { overflowX: 'hidden', overflowY: 'auto' } as ViewStyle,
  body: { minHeight: 160 },
  /** One that scrolls only in part, as the rounds do above their totals. */
  fixedBody: { minHeight: 280 },
  /** The body's foot may be scrolled out of sight. */
  toast: { position: 'fixed' as 'absolute' },
};
