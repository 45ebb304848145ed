import { closeNames } from '../input/closeNames';
import { cutTo, nameKey } from '../input/text';
import { LIMITS } from '../limits';
import { playerNamed } from '../people';
import type { SheetImport } from '../records/device';
import type { Player } from '../records/people';

/** The player whom one name in a sheet means. */
export interface Match {
  id: string;
  name: string;
  isNew: boolean;
  /** The name through which they were found, which other spellings follow. */
  person: number;
}

/** What the scorekeeper has said of a name: a player, another name in the sheet, or someone new. */
export type Said = { playerId: string } | { sameAs: string } | 'new';

interface Roster {
  players: readonly Player[];
  /** Whom names meant in earlier imports, the latest last. */
  earlier: SheetImport['people'];
}

/** Two long names may begin alike, and a namesake may be someone else. */
function freeName(written: string, taken: Set<string>): string {
  let name = cutTo(written, LIMITS.nameLength);
  for (let count = 2; taken.has(nameKey(name)); count += 1)
    name = `${cutTo(written, LIMITS.nameLength - 4)} ${count}`.trim();
  taken.add(nameKey(name));
  return name;
}

/** One for each name. `said` goes by the names' keys, and a new player's id begins with the import's. */
export function matchPeople(
  names: readonly string[],
  { players, earlier }: Roster,
  said: ReadonlyMap<string, Said>,
  importId: string,
): Match[] {
  const byId = new Map(players.map((player) => [player.id, player]));
  const meant = new Map(earlier.map(({ key, playerId }) => [key, playerId]));
  const inBook = new Set(players.map(({ name }) => nameKey(name)));
  const taken = new Set(['', ...inBook]);
  const keys = names.map(nameKey);

  const own = names.map((name, person): Match => {
    const key = keys[person]!;
    const word = said.get(key);
    const chosenId =
      typeof word === 'object' && 'playerId' in word ? word.playerId : meant.get(key);
    const player = byId.get(chosenId ?? '') ?? (inBook.has(key) && playerNamed(players, name));
    return player && word !== 'new'
      ? { id: player.id, name: player.name, isNew: false, person }
      : { id: `${importId}-p${person}`, name: freeName(name, taken), isNew: true, person };
  });

  function followed(person: number, steps: number): Match {
    const word = said.get(keys[person]!);
    const next = typeof word === 'object' && 'sameAs' in word ? keys.indexOf(word.sameAs) : -1;
    return next < 0 || steps === 0 ? own[person]! : followed(next, steps - 1);
  }
  return names.map((_, person) => followed(person, names.length));
}

/** Comparing spellings is slow, and so many people are no single circle of friends. */
const MOST_COMPARISONS = 5000;

/** For each new player, one whom the name may be another spelling of. */
export function lookalikes(matches: readonly Match[], players: readonly Player[]) {
  const known: { id: string; name: string }[] = players.filter(({ mergedIntoId }) => !mergedIntoId);
  const isFew = matches.length * (matches.length + known.length) <= MOST_COMPARISONS;
  return matches.map((match) => {
    if (!isFew || !match.isNew || known.includes(match)) return undefined;
    const [alike] = closeNames(known, match.name);
    known.push(match);
    return alike;
  });
}
