import { nameKey } from '../input/text';
import { BOOK_TABLES, type Books, type BookTable, type RecordOf } from '../records/collections';
import { checkGame } from './games';
import { indexBooks } from './lookup';
import { checkAdjustment, checkPayment, checkWelfareEntry } from './money';
import type { Cause, Problem } from './problem';

/** One table, and what to ask of each of its records. */
interface Pass {
  table: BookTable;
  check: (record: never) => Cause | null;
  /** Roughly how long a record takes, where looking up an id takes 1. */
  cost: number;
}

const pass = <T extends BookTable>(
  table: T,
  check: (record: RecordOf<T>) => Cause | null,
  cost = 1,
): Pass => ({ table, check, cost });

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

function passesOver(books: Books): Pass[] {
  const lookup = indexBooks(books);
  const idsOf = (records: { id: string }[]) => new Set(records.map((record) => record.id));
  const sourceIds = {
    settlement: idsOf(books.settlements),
    payment: idsOf(books.payments),
    adjustment: idsOf(books.adjustments),
  };
  const fund = books.welfareEntries.reduce((sum, entry) => sum + entry.amount, 0);
  return [
    ...BOOK_TABLES.map((table) =>
      pass(
        table,
        unique(({ id }) => id, { code: 'duplicateId' }),
      ),
    ),
    ...(['ledgerEntries', 'welfareEntries'] as const).flatMap((table) => [
      pass(
        table,
        unique(({ seq }) => seq, { code: 'duplicateSeq' }),
      ),
      pass(table, summable()),
    ]),
    pass(
      'players',
      unique((p) => (p.archived ? null : nameKey(p.name)), { code: 'nameTaken' }),
    ),
    pass('groups', (group) => lookup.missing('players', group.playerIds)),
    pass('drafts', (draft) => lookup.missing('games', [draft.id])),
    ...(['rounds', 'seatEvents', 'settlements', 'results'] as const).map((table) =>
      pass(table, ({ gameId }) => lookup.missing('games', [gameId])),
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
export function* auditSteps(books: Books): Generator<number, Problem | null> {
  const passes = passesOver(books);
  const total = passes.reduce((sum, { table, cost }) => sum + books[table].length * cost, 0);
  let done = 0;
  for (const { table, check, cost } of passes) {
    for (const record of books[table]) {
      const cause = check(record as never);
      if (cause) return { table, id: record.id, cause };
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
export function audit(books: Books): Problem | null {
  const steps = auditSteps(books);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
