import { negate, type Paise } from '../money/paise';
import type { Adjustment, LedgerEntry, Payment, WelfareEntry } from '../records/ledger';
import { create, type Change } from '../records/changes';
import type { Settlement } from '../records/game';

/** What one record puts in the ledger and the fund. Writing and auditing both start from it. */
export interface Postings {
  ledger: Omit<LedgerEntry, 'id' | 'seq'>[];
  welfare: Omit<WelfareEntry, 'id' | 'seq'>[];
}

/** What is needed to write in the books: the time, fresh ids and each book's next place. */
export interface Stamp {
  now: number;
  newId: () => string;
  ledgerSeq: number;
  welfareSeq: number;
}

export function post(stamp: Stamp, postings: Postings[]): Change[] {
  const { newId, ledgerSeq, welfareSeq } = stamp;
  return [
    ...postings
      .flatMap(({ ledger }) => ledger)
      .map((entry, i) => create('ledgerEntries', { id: newId(), seq: ledgerSeq + i, ...entry })),
    ...postings
      .flatMap(({ welfare }) => welfare)
      .map((entry, i) => create('welfareEntries', { id: newId(), seq: welfareSeq + i, ...entry })),
  ];
}

type Side = [playerId: string | null, amount: Paise];

const entriesFor = (
  sides: Side[],
  shared: Omit<LedgerEntry, 'id' | 'seq' | 'playerId' | 'amount'>,
) => sides.flatMap(([playerId, amount]) => (playerId ? [{ playerId, amount, ...shared }] : []));

export function settlementPostings(settlement: Settlement): Postings {
  const { id, gameId, lines, welfareAmount: amount, settledAt: date } = settlement;
  const sides = lines.map((line): Side => [line.playerId, negate(line.net)]);
  return {
    ledger: entriesFor(sides, { kind: 'settlement', sourceId: id, gameId, date, note: '' }),
    welfare:
      amount > 0
        ? [{ kind: 'collection', gameId, adjustmentId: null, amount, reason: '', date }]
        : [],
  };
}

export function paymentPostings(payment: Payment): Postings {
  const { id, fromId, toId, amount, gameId, date, note } = payment;
  const sides: Side[] = [
    [fromId, negate(amount)],
    [toId, amount],
  ];
  return {
    ledger: entriesFor(sides, { kind: 'payment', sourceId: id, gameId, date, note }),
    welfare: [],
  };
}

export function adjustmentPostings(adjustment: Adjustment): Postings {
  const { id, playerId, bearerId, amount, reason, date } = adjustment;
  const sides: Side[] = [
    [playerId, amount],
    [bearerId, negate(amount)],
  ];
  const fundBearsIt = adjustment.kind === 'writeOff' && bearerId === null;
  return {
    ledger: entriesFor(sides, {
      kind: 'adjustment',
      sourceId: id,
      gameId: null,
      date,
      note: reason,
    }),
    welfare: fundBearsIt
      ? [{ kind: 'writeOff', gameId: null, adjustmentId: id, amount, reason, date }]
      : [],
  };
}
