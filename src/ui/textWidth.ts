import { PixelRatio } from 'react-native';

import { lettersIn } from './scripts';

/** The room that words of this width need at the system's text size. */
export const textWidth = (width: number): number => width * PixelRatio.getFontScale();

/** The length of the longest word, which needs its room if no word is to be broken. */
export const longestWord = (text: string): number =>
  Math.max(...text.split(' ').map((word) => Math.ceil(lettersIn(word))));
