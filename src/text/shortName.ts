import { syllablesOf } from './syllables';

/** An ending this short is kept whole: "Venk…esh". */
const SHORT_ENDING = 3;
/** This many more may fit, if the letters are narrow. */
const NARROW_LETTERS = 2;

function firstDifference(own: string[], other: string[]): number {
  const place = own.findIndex((letter, at) => letter.toLowerCase() !== other[at]?.toLowerCase());
  return place === -1 ? own.length : place;
}

/**
 * Splits a name that, cut to `room` letters, would read like another at its table. The `start` may
 * be cut anywhere, and the `mark` still tells it apart: "Srini…K". Other names have no mark.
 */
export function shortName(name: string, table: readonly string[], room: number) {
  const own = syllablesOf(name);
  const differences = table
    .filter((other) => other !== name)
    .map((other) => firstDifference(own, syllablesOf(other)))
    // The ellipsis takes the room of a letter.
    .filter((place) => place >= Math.max(1, room - 1));
  const last = Math.max(...differences);
  const keepsEnding = differences.length > 0 && own.length - last <= SHORT_ENDING;
  const start = own.slice(0, Math.min(...differences));
  const mark = own.filter((_, at) => differences.includes(at) || (keepsEnding && at > last));
  // Left to the layout, the cut would leave a gap that sets the mark beside the next column's name.
  const isSurelyCut = mark.length > 0 && start.length + mark.length > room + NARROW_LETTERS;
  return isSurelyCut
    ? {
        start: `${start.slice(0, Math.max(1, room - mark.length)).join('')}…`,
        mark: mark.join('').trim(),
      }
    : { start: start.join(''), mark: mark.join('') };
}
