import { useWindowDimensions } from 'react-native';

const LEAST_WIDTH = 250;

/** True where large text or zoom leaves an amount no room beside decoration, or at its largest. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}
