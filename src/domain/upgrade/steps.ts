import type { BookCollection } from '../records/collections';
import type { RawPart } from '../records/parts';
import { lastGamesIn, withOfferedRules } from './defaults';
import { toFormat2 } from './format2';

/** Must not change what it is given, and may meet a part twice. Part 0 has settings and people. */
export type UpgradePart = (part: RawPart, place: number) => RawPart;

/** What takes a book from the format before to this one, whether from a database or a backup. */
interface Step {
  format: number;
  /** The first database schema that holds this format. */
  schema: number;
  /** Collections that the format before lacks. They begin empty. */
  adds: BookCollection[];
  /** Fields that nothing needs any more. They are never read, not even into the safety copy. */
  drops: Partial<Record<BookCollection, string[]>>;
  /** Where the format before found a record's owner by other fields than this one does. */
  ownersBefore: Partial<Record<BookCollection, string[]>>;
  /**
   * For records that change. It runs once for a book, so this is where to mint an id, or to read
   * through the old parts for what only the whole book can tell.
   */
  prepare?: (oldParts: () => AsyncIterable<RawPart>) => Promise<UpgradePart>;
}

/** Only a released format needs a step after it. Until its release, the last step grows. */
export const STEPS: Step[] = [
  {
    format: 2,
    schema: 3,
    adds: ['corrections', 'expenses', 'fundMovements'],
    drops: { payments: ['againstGameIds'], adjustments: ['againstGameIds'] },
    ownersBefore: { welfareEntries: ['gameId', 'adjustmentId', 'id'] },
    async prepare(oldParts) {
      const lastGames = await lastGamesIn(oldParts());
      return (part, place) => toFormat2(place === 0 ? withOfferedRules(part, lastGames) : part);
    },
  },
];
