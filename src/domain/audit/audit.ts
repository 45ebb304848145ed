import { nameKey } from '../input/text';
import {
  BOOK_COLLECTIONS,
  type Book,
  type BookCollection,
  type RecordOf,
} from '../records/collections';
import { checkGame } from './games';
import { indexBook } from './lookup';
import { checkAdjustment, checkPayment, checkWelfareEntry } from './money';
import type { Cause, Problem } from './problem';

/** One table, and what to ask of each of its records. */
interface Pass {
  collection: BookCollection;
  check: (record: never) => Cause | null;
  /** Roughly how long a record takes, where looking up an id takes 1. */
  cost: number;
}

const pass = <T extends BookCollection>(
  collection: T,
  check: (record: RecordOf<T>) => Cause | null,
  cost = 1,
): Pass => ({ collection, check, cost });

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

function passesOver(book: Book): Pass[] {
  const lookup = indexBook(book);
  const idsOf = (records: { id: string }[]) => new Set(records.map((record) => record.id));
  const sourceIds = {
    settlement: idsOf(book.settlements),
    payment: idsOf(book.payments),
    adjustment: idsOf(book.adjustments),
  };
  const fund = book.welfareEntries.reduce((sum, entry) => sum + entry.amount, 0);
  return [
    ...BOOK_COLLECTIONS.map((collection) =>
      pass(
        collection,
        unique(({ id }) => id, { code: 'duplicateId' }),
      ),
    ),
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
    pass('groups', (group) => lookup.missing('players', group.playerIds)),
    pass('drafts', (draft) => lookup.missing('games', [draft.id])),
    ...(['rounds', 'seatEvents', 'settlements', 'results'] as const).map((collection) =>
      pass(collection, ({ gameId }) => lookup.missing('games', [gameId])),
    ),
    pass('games', (game) => checkGame(game, lookup), 300),
    pass('payments', (payment) => checkPayment(payment, lookup), 20),
    pass('adjustments', (adjustment) => checkAdjustment(adjustment, lookup)),
    pass('ledgerEntries', ({ kind, sourceId }) =>
      sourceIds[kind].has(sourceId) ? null : { code: 'orphan' },
    ),
    pass('welfareEntries', (entry) => checkWelfareEntry(entry, lookup, sourceIds.adjustment)),
    pass('welfareEntries', ({ amount }) =>
      fund < 0 && amount < 0 ? { code: 'fundNegative' } : null,
    ),
  ];
}

const COST_PER_STEP = 5000;

/** The audit in short steps, each yielding the fraction done, so that a screen can stay alive. */
export function* auditSteps(book: Book): Generator<number, Problem | null> {
  const passes = passesOver(book);
  const total = passes.reduce(
    (sum, { collection, cost }) => sum + book[collection].length * cost,
    0,
  );
  let done = 0;
  for (const { collection, check, cost } of passes) {
    for (const record of book[collection]) {
      const cause = check(record as never);
      if (cause) return { collection, id: record.id, cause };
      done += cost;
      if (done % COST_PER_STEP < cost) yield done / total;
    }
  }
  return null;
}

/**
 * Checks references, replay, settlements, sums and the final fund of records that have each passed
 * their schema. It never checks past balances: whatever legal actions can reach passes.
 */
export function audit(book: Book): Problem | null {
  const steps = auditSteps(book);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
