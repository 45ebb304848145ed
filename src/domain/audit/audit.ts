import { nameKey } from '../input/text';
import { LEDGER_COLLECTIONS, LEDGER_KINDS, type LedgerRecord } from '../ledger/postings';
import {
  BOOK_COLLECTIONS,
  emptyBook,
  type Book,
  type BookCollection,
  type RecordOf,
} from '../records/collections';
import { checkGame } from './games';
import { groupBy, indexPart } from './lookup';
import { checkLedgerRecord, checkReversal } from './money';
import type { Cause, Problem } from './problem';
import { idsSeen } from './seen';

const ENTRIES = ['ledgerEntries', 'welfareEntries'] as const;

/** One collection, and what to ask of each of its records. */
interface Pass {
  collection: BookCollection;
  check: (record: never) => Cause | null;
}

const pass = <T extends BookCollection>(
  collection: T,
  check: (record: RecordOf<T>) => Cause | null,
): Pass => ({ collection, check });

function unique<T>(keyOf: (record: T) => string | number | null, cause: Cause) {
  const seen = new Set<string | number>();
  return (record: T) => {
    const key = keyOf(record);
    if (key === null) return null;
    if (seen.has(key)) return cause;
    seen.add(key);
    return null;
  };
}

/** Keeps every sum of these amounts, in any order, a safe integer. */
function summable() {
  let total = 0;
  return ({ amount }: { amount: number }): Cause | null => {
    total += Math.abs(amount);
    return Number.isSafeInteger(total) ? null : { code: 'sumTooLarge' };
  };
}

/** Only the entries of one record, or of one game, can have been recorded at once. */
function oneOwnerToASeq() {
  const owners = new Map<number, string>();
  return ({ seq, gameId, sourceId }: RecordOf<(typeof ENTRIES)[number]>): Cause | null => {
    const owner = gameId ?? sourceId;
    if (!owners.has(seq)) owners.set(seq, owner);
    return owners.get(seq) === owner ? null : { code: 'duplicateSeq' };
  };
}

/** These remember what they have met, from one part to the next. */
const passesOverBook = (): Pass[] => [
  ...BOOK_COLLECTIONS.map((collection) => {
    const isRepeat = idsSeen();
    return pass(collection, ({ id }) => (isRepeat(id) ? { code: 'duplicateId' } : null));
  }),
  ...ENTRIES.flatMap((collection) => [
    pass(collection, oneOwnerToASeq()),
    pass(collection, summable()),
  ]),
  pass(
    'players',
    unique((p) => (p.archived ? null : nameKey(p.name)), { code: 'nameTaken' }),
  ),
];

function passesOverPart(part: Book, playerIds: ReadonlySet<string>): Pass[] {
  const lookup = indexPart(part, playerIds);
  const sources = ['settlements', ...Object.values(LEDGER_COLLECTIONS)] as const;
  const sourceIds = new Set(sources.flatMap((collection) => part[collection].map(({ id }) => id)));
  return [
    pass('players', (player) => lookup.missing('players', [player.mergedIntoId])),
    pass('groups', (group) => lookup.missing('players', group.playerIds)),
    pass('drafts', (draft) => lookup.missing('games', [draft.id])),
    ...(['rounds', 'seatEvents', 'settlements', 'results'] as const).map((collection) =>
      pass(collection, ({ gameId }) => lookup.missing('games', [gameId])),
    ),
    pass('games', (game) => checkGame(game, lookup)),
    ...LEDGER_KINDS.map((kind) =>
      pass(LEDGER_COLLECTIONS[kind], (record) =>
        checkLedgerRecord({ kind, record } as LedgerRecord, lookup),
      ),
    ),
    ...ENTRIES.map((collection) =>
      pass(collection, ({ sourceId }) => (sourceIds.has(sourceId) ? null : { code: 'orphan' })),
    ),
  ];
}

export interface Finding {
  problem: Problem;
  /** A name, a day or a time by which a person can find the record. */
  hint: string | number | null;
}

function hintFor(record: RecordOf<BookCollection>): Finding['hint'] {
  if ('startedAt' in record) return record.backdated ? record.day : record.startedAt;
  if ('name' in record) return record.name;
  return 'day' in record ? record.day : null;
}

const findingOf = (collection: BookCollection, record: RecordOf<BookCollection>, cause: Cause) => ({
  problem: { collection, id: record.id, cause },
  hint: hintFor(record),
});

function firstFinding(part: Book, passes: Pass[]): Finding | null {
  for (const { collection, check } of passes) {
    for (const record of part[collection]) {
      try {
        const cause = check(record as never);
        if (cause) return findingOf(collection, record, cause);
      } catch {
        // Damage can leave a value on which the rules throw. The rescue file must still be written.
        return findingOf(collection, record, { code: 'figuresDiffer' });
      }
    }
  }
  return null;
}

/**
 * Checks references, replay, settlements and sums, a part at a time. It never checks the sign of a
 * balance or of the fund: whatever legal actions can reach passes.
 */
export function startAudit() {
  const overBook = passesOverBook();
  const playerIds = new Set<string>();
  const correctable = new Set<string>();
  // Copies and reversals name records of other parts, so they wait for the end.
  const waiting = emptyBook();
  let finding: Finding | null = null;
  return {
    /** Gives the first thing found wrong so far. */
    check(part: Book): Finding | null {
      for (const { id } of part.players) playerIds.add(id);
      for (const game of part.games) {
        if (game.correctsId) waiting.games.push(game);
        else if (game.kind === 'scored' && game.state === 'settled') correctable.add(game.id);
      }
      for (const adjustment of part.adjustments) waiting.adjustments.push(adjustment);
      return (finding ??= firstFinding(part, [...overBook, ...passesOverPart(part, playerIds)]));
    },
    finish(): Finding | null {
      const familyOf = groupBy(waiting.adjustments, ({ id, reversesId }) => reversesId ?? id);
      return (finding ??= firstFinding(waiting, [
        // A game has one copy at most.
        pass('games', ({ correctsId: id }) =>
          id && !correctable.delete(id)
            ? { code: 'missingReference', collection: 'games', id }
            : null,
        ),
        pass('adjustments', (adjustment) => checkReversal(adjustment, familyOf)),
      ]));
    },
  };
}

/** A whole book is a single part. */
export function audit(book: Book): Problem | null {
  const auditor = startAudit();
  auditor.check(book);
  return auditor.finish()?.problem ?? null;
}
