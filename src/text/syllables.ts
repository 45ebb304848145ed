/**
 * A letter with its vowel signs, the consonants that a virama joins to it, and the space before it.
 * Tamil's virama joins only ஸ்ரீ and க்ஷ. Hermes has no Intl.Segmenter to do this.
 */
const SYLLABLE =
  /\s*(?:[ஸஶ]்ரீ|க்ஷ|\P{M})(?:[\u094d\u09cd\u0a4d\u0acd\u0b4d\u0c4d\u0ccd\u0d4d]\u200d?\p{L}|[\p{M}\u200c\u200d])*/gu;

/** The pieces of a name between which it may be cut. In Latin each is a letter. */
export const syllablesOf = (name: string): string[] => name.match(SYLLABLE) ?? [];

/** "A", "श्री", "ప్ర". */
export const initialOf = (name: string): string => (syllablesOf(name)[0] ?? '').toUpperCase();
