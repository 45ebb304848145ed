import { nameKey } from '../input/text';
import {
  BOOK_COLLECTIONS,
  type Book,
  type BookCollection,
  type RecordOf,
} from '../records/collections';
import type { WelfareEntry } from '../records/ledger';
import { checkGame } from './games';
import { indexPart } from './lookup';
import { checkAdjustment, checkPayment, checkWelfareEntry } from './money';
import type { Cause, Problem } from './problem';
import { idsSeen } from './seen';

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

/** These remember what they have met, from one part to the next. */
const passesOverBook = (): Pass[] => [
  ...BOOK_COLLECTIONS.map((collection) => {
    const isRepeat = idsSeen();
    return pass(collection, ({ id }) => (isRepeat(id) ? { code: 'duplicateId' } : null));
  }),
  ...(['ledgerEntries', 'welfareEntries'] as const).flatMap((collection) => [
    pass(
      collection,
      unique(({ seq }) => seq, { code: 'duplicateSeq' }),
    ),
    pass(collection, summable()),
  ]),
  pass(
    'players',
    unique((p) => (p.archived ? null : nameKey(p.name)), { code: 'nameTaken' }),
  ),
];

function passesOverPart(part: Book, playerIds: ReadonlySet<string>): Pass[] {
  const lookup = indexPart(part, playerIds);
  const idsOf = (records: { id: string }[]) => new Set(records.map((record) => record.id));
  const sourceIds = {
    settlement: idsOf(part.settlements),
    payment: idsOf(part.payments),
    adjustment: idsOf(part.adjustments),
  };
  return [
    pass('groups', (group) => lookup.missing('players', group.playerIds)),
    pass('drafts', (draft) => lookup.missing('games', [draft.id])),
    ...(['rounds', 'seatEvents', 'settlements', 'results'] as const).map((collection) =>
      pass(collection, ({ gameId }) => lookup.missing('games', [gameId])),
    ),
    pass('games', (game) => checkGame(game, lookup)),
    pass('payments', (payment) => checkPayment(payment, lookup)),
    pass('adjustments', (adjustment) => checkAdjustment(adjustment, lookup)),
    pass('ledgerEntries', ({ kind, sourceId }) =>
      sourceIds[kind].has(sourceId) ? null : { code: 'orphan' },
    ),
    pass('welfareEntries', (entry) => checkWelfareEntry(entry, lookup, sourceIds.adjustment)),
  ];
}

export interface Finding {
  problem: Problem;
  /** A name or a time by which a person can find the record. */
  hint: string | number | null;
}

function hintFor(record: RecordOf<BookCollection>): Finding['hint'] {
  if ('name' in record) return record.name;
  if ('startedAt' in record) return record.startedAt;
  return 'date' in record ? record.date : null;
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
 * Checks references, replay, settlements, sums and the final fund, a part at a time. It never checks
 * past balances: whatever legal actions can reach passes.
 */
export function startAudit() {
  const overBook = passesOverBook();
  const playerIds = new Set<string>();
  let finding: Finding | null = null;
  let fund = 0;
  let firstSpent: WelfareEntry | undefined;
  return {
    /** Gives the first thing found wrong so far. */
    check(part: Book): Finding | null {
      for (const { id } of part.players) playerIds.add(id);
      for (const { amount } of part.welfareEntries) fund += amount;
      firstSpent ??= part.welfareEntries.find(({ amount }) => amount < 0);
      return (finding ??= firstFinding(part, [...overBook, ...passesOverPart(part, playerIds)]));
    },
    finish(): Finding | null {
      if (finding || fund >= 0 || !firstSpent) return finding;
      return findingOf('welfareEntries', firstSpent, { code: 'fundNegative' });
    },
  };
}

/** A whole book is a single part. */
export function audit(book: Book): Problem | null {
  const auditor = startAudit();
  auditor.check(book);
  return auditor.finish()?.problem ?? null;
}
