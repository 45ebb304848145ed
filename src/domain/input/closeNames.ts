import leven from 'leven';

import { matchesSearch, searchKey } from './text';

/** Evens out the usual ways of spelling one Indian name in Latin letters: Geetha and Gita. */
const soundOf = (key: string) =>
  key
    .replace(/[ .'-]/g, '')
    .replaceAll('ee', 'i')
    .replaceAll('oo', 'u')
    .replaceAll('w', 'v')
    .replaceAll('x', 'ks')
    .replace(/([bdgkpst])h/g, '$1')
    .replace(/(.)\1+/g, '$1');

/** One slip is forgiven in every so many letters. */
const LETTERS_A_SLIP = 4;

const lettersOf = (key: string) => [...key].sort().join('');

function isMisspelt(one: string, other: string): boolean {
  if (soundOf(one) === soundOf(other)) return true;
  // Two letters that changed places are two edits, but one slip.
  const slips = leven(one, other) - Number(lettersOf(one) === lettersOf(other));
  return slips <= Math.min(2, Math.max(one.length, other.length) / LETTERS_A_SLIP);
}

/** Those whom the typed text may mean, the likeliest first. */
export function closeNames<T extends { name: string }>(named: readonly T[], typed: string): T[] {
  const sought = searchKey(typed);
  function distanceOf(name: string): number {
    const key = searchKey(name);
    return [
      key === sought,
      key.startsWith(sought),
      matchesSearch(name, typed),
      sought.split(' ').includes(key),
      [key, ...key.split(' ')].some((part) => isMisspelt(part, sought)),
    ].indexOf(true);
  }
  return named
    .map((one) => ({ one, distance: distanceOf(one.name) }))
    .filter(({ distance }) => distance >= 0)
    .sort((a, b) => a.distance - b.distance)
    .map(({ one }) => one);
}
