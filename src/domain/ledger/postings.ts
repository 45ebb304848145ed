import { negate, ZERO, type Paise } from '../money/paise';
import type { RecordOf } from '../records/collections';
import type { AnyGame, Settlement } from '../records/game';
import type { LedgerEntry, WelfareEntry } from '../records/ledger';

/** Where each kind of ledger record is kept. */
export const LEDGER_COLLECTIONS = {
  payment: 'payments',
  expense: 'expenses',
  adjustment: 'adjustments',
  fundMovement: 'fundMovements',
  correction: 'corrections',
} as const;

export type LedgerKind = keyof typeof LEDGER_COLLECTIONS;
export const LEDGER_KINDS = Object.keys(LEDGER_COLLECTIONS) as LedgerKind[];

export type RecordOfKind<K extends LedgerKind> = RecordOf<(typeof LEDGER_COLLECTIONS)[K]>;

export type LedgerRecord<Kind extends LedgerKind = LedgerKind> = {
  [K in Kind]: { kind: K; record: RecordOfKind<K> };
}[Kind];

/** What is added to a party's balance. The cash box, which is null, has none. */
type Side = [playerId: string | null, amount: Paise];

interface Effect extends Partial<Pick<LedgerEntry, 'gameId' | 'gameDay' | 'isOpening' | 'note'>> {
  ledger?: { kind: LedgerEntry['kind']; sides: Side[] };
  fund?: Pick<WelfareEntry, 'kind' | 'amount'>;
}

const sidesOf = (shares: readonly { playerId: string; amount: Paise }[]) =>
  shares.map(({ playerId, amount }): Side => [playerId, amount]);

const between = (raised: string | null, lowered: string | null, amount: Paise): Side[] => [
  [raised, amount],
  [lowered, negate(amount)],
];

const EFFECTS: { [K in LedgerKind]: (record: RecordOfKind<K>) => Effect } = {
  payment: ({ fromId, toId, amount, gameId, note }) => ({
    ledger: { kind: 'payment', sides: between(fromId, toId, negate(amount)) },
    gameId,
    note,
  }),
  expense: ({ payerId, amount, shares, reason }) => ({
    ledger: { kind: 'expense', sides: [[payerId, negate(amount)], ...sidesOf(shares)] },
    fund: { kind: 'expense', amount: shares.length > 0 ? ZERO : negate(amount) },
    note: reason,
  }),
  adjustment: ({ kind, playerId, bearerId, amount, reason }) => ({
    ledger: { kind: 'adjustment', sides: between(playerId, bearerId, amount) },
    fund: kind === 'opening' || bearerId ? undefined : { kind, amount },
    isOpening: kind === 'opening',
    note: reason,
  }),
  fundMovement: ({ kind, amount, reason }) => ({
    fund: { kind, amount: kind === 'deposit' ? amount : negate(amount) },
    note: reason,
  }),
  correction: ({ differences, welfareDifference, gameId, gameDay }) => ({
    ledger: { kind: 'correction', sides: sidesOf(differences) },
    fund: { kind: 'correction', amount: welfareDifference },
    gameId,
    gameDay,
  }),
};

/** What one record puts in the ledger and the fund. Writing and auditing both start from it. */
export interface Postings {
  ledger: Omit<LedgerEntry, 'id' | 'seq'>[];
  welfare: Omit<WelfareEntry, 'id' | 'seq'>[];
}

function entriesFor({ id, day }: { id: string; day: string }, effect: Effect): Postings {
  const { ledger, fund, gameId = null, gameDay = null, isOpening = false, note = '' } = effect;
  const source = { sourceId: id, gameId, day };
  const entries = ledger?.sides.flatMap(([playerId, amount]) =>
    // A settlement's zeros hold its game's place in the order of recording.
    playerId && (amount !== 0 || ledger.kind === 'settlement')
      ? [{ playerId, kind: ledger.kind, amount, gameDay, isOpening, note, ...source }]
      : [],
  );
  return {
    ledger: entries ?? [],
    welfare: fund?.amount ? [{ ...fund, reason: note, ...source }] : [],
  };
}

export const postingsOf = <K extends LedgerKind>({ kind, record }: LedgerRecord<K>): Postings =>
  entriesFor(record, EFFECTS[kind](record));

/** Every player whom a record's money names, even for nothing. */
export const playersIn = <K extends LedgerKind>({ kind, record }: LedgerRecord<K>): string[] =>
  EFFECTS[kind](record).ledger?.sides.flatMap(([playerId]) => playerId ?? []) ?? [];

/** What a game should have in the book as it now stands. */
export function gamePostings(game: AnyGame, { id, lines, welfareAmount }: Settlement): Postings {
  if (game.voided || game.alreadyPaid) return { ledger: [], welfare: [] };
  return entriesFor(
    { id, day: game.day },
    {
      ledger: {
        kind: 'settlement',
        sides: lines.map(({ playerId, net }) => [playerId, negate(net)]),
      },
      fund: { kind: 'collection', amount: welfareAmount },
      gameId: game.id,
    },
  );
}
