import type { Book } from '../records/collections';
import type { Cause } from './problem';

export function groupBy<T>(records: readonly T[], keyOf: (record: T) => string | null) {
  const groups = new Map<string | null, T[]>();
  for (const record of records) {
    const group = groups.get(keyOf(record));
    if (group) group.push(record);
    else groups.set(keyOf(record), [record]);
  }
  return (key: string): T[] => groups.get(key) ?? [];
}

/** A part indexed for the audit, so that it takes time in proportion to its size. */
export function indexPart(part: Book, playerIds: ReadonlySet<string>) {
  const byGame = <T extends { gameId: string | null }>(records: T[]) =>
    groupBy(records, (record) => record.gameId);
  const ids = {
    players: playerIds,
    games: new Set(part.games.map((game) => game.id)),
  };
  return {
    rounds: byGame(part.rounds),
    seatEvents: byGame(part.seatEvents),
    settlements: byGame(part.settlements),
    results: byGame(part.results),
    corrections: byGame(part.corrections),
    games: groupBy(part.games, (game) => game.id),
    ledgerFrom: groupBy(part.ledgerEntries, (entry) => entry.sourceId),
    welfareFrom: groupBy(part.welfareEntries, (entry) => entry.sourceId),
    missing(collection: keyof typeof ids, named: readonly (string | null)[]): Cause | null {
      const id = named.find((candidate) => candidate !== null && !ids[collection].has(candidate));
      return id ? { code: 'missingReference', collection, id } : null;
    },
  };
}

export type Lookup = ReturnType<typeof indexPart>;

/** Whether the stored records are the expected ones, in any order, whatever ids they were given. */
export function areExpected<T extends object>(
  stored: readonly T[],
  expected: readonly Partial<T>[],
) {
  function matches(record: T | undefined, fields: Partial<T>) {
    for (const key in fields) if (record?.[key] !== fields[key]) return false;
    return true;
  }
  return (
    stored.length === expected.length &&
    expected.every(
      (fields, place) =>
        matches(stored[place], fields) || stored.some((record) => matches(record, fields)),
    )
  );
}
