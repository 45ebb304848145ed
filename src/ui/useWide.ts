import { useWindowDimensions } from 'react-native';

import { breakpoints } from './theme';

/** True on a tablet, in a wide window, and on most phones held sideways. */
export const useWide = (): boolean => useWindowDimensions().width >= breakpoints.wide;
