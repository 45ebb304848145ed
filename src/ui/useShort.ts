import { useWindowDimensions } from 'react-native';

/** True on a phone held sideways, where what is stacked must go side by side. */
export const useShort = (): boolean => useWindowDimensions().height < 480;
