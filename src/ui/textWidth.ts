import { PixelRatio } from 'react-native';

/** The room that words of this width need at the system's text size. */
export const textWidth = (width: number): number => width * PixelRatio.getFontScale();
