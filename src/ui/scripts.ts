import { syllablesOf } from '../text/syllables';

/** How the system's faces for an Indian script are set among Latin ones. */
interface Script {
  /** The least line height, as a share of the size, that holds the signs above and below a letter. */
  leading: number;
  /** Its size as a share of the Latin size, in running text and in the narrow display face's place. */
  text: number;
  display: number;
  /** The width of a usual syllable, in Latin letters of the same size. */
  syllable: number;
}

const DEVANAGARI: Script = { leading: 1.5, text: 1, display: 0.9, syllable: 1.4 };
const TAMIL: Script = { leading: 1.45, text: 0.88, display: 0.76, syllable: 2.1 };
/** Telugu stacks consonants under the line. No script needs more room, so the rest get the same. */
const STACKED: Script = { leading: 1.65, text: 0.94, display: 0.84, syllable: 1.6 };

/** Undefined for text with no Indian letter. It goes by the text, since a name may be in any script. */
export function scriptOf(text: string): Script | undefined {
  if (!/[\u0900-\u0dff]/.test(text)) return undefined;
  if (/[\u0980-\u0b7f\u0c00-\u0dff]/.test(text)) return STACKED;
  return /[\u0900-\u097f]/.test(text) ? DEVANAGARI : TAMIL;
}

/** No script is made smaller than this to fit. */
const LEAST_SIZE = 11;

export const sizeIn = (latinSize: number, share: number): number =>
  Math.max(Math.round(latinSize * share), Math.min(latinSize, LEAST_SIZE));

/** How many Latin letters take the room that a text does, at the size at which it is set. */
export function lettersIn(text: string, face: 'text' | 'display' = 'text'): number {
  const script = scriptOf(text);
  if (!script) return text.length;
  const widths = syllablesOf(text).map((syllable) => scriptOf(syllable)?.syllable ?? 1);
  return script[face] * widths.reduce((sum, width) => sum + width);
}
