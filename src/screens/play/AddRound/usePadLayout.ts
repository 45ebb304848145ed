import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useShort } from '../../../ui/useShort';
import type { KeypadShape } from './Keypad';

const ROW = { close: 48, usual: 54, roomy: 62 };
/** The header, the block of keys, Save, and room for a notice or a correction's effects. */
const ROUND_THE_ROWS = 420;
/** A whole row, and the block of keys beside it. */
const SIDE_BY_SIDE = 560;

/** `seats` counts those who are out too, so that the keys keep their places all through a game. */
export function usePadLayout(seats: number, { inSheet = false, showsEffects = false }) {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isSideways = useShort() && width - left - right >= SIDE_BY_SIDE;
  const roomForRow = (height - top - bottom - ROUND_THE_ROWS) / seats;
  const upright = !inSheet && roomForRow >= ROW.usual ? 'block' : 'strip';
  const sideways = inSheet ? 'line' : 'block';
  const keypad: KeypadShape = isSideways ? sideways : upright;
  const openRow = roomForRow >= ROW.roomy ? ROW.roomy : ROW.usual;
  const rowHeight = isSideways || inSheet || showsEffects ? ROW.close : openRow;
  return { keypad, rowHeight, isSideways };
}
