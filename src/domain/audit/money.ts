import { netByPlayer, totalOf, type PlayerAmount } from '../ledger/position';
import {
  playersIn,
  postingsOf,
  type LedgerKind,
  type LedgerRecord,
  type RecordOfKind,
} from '../ledger/postings';
import type { Adjustment } from '../records/ledger';
import { areExpected, type Lookup } from './lookup';
import type { Cause } from './problem';

const isSettledOn = (day: string, gameId: string, lookup: Lookup) =>
  areExpected(lookup.games(gameId), [{ state: 'settled', day }]);

const areSharesOf = (amount: number, shares: PlayerAmount[]) =>
  totalOf(shares) === amount && netByPlayer(shares).length === shares.length;

/** What a kind's figures must satisfy beyond its schema. */
const IS_SOUND: { [K in LedgerKind]?: (record: RecordOfKind<K>, lookup: Lookup) => boolean } = {
  payment: ({ fromId, toId, amount, advance, gameId, day }, lookup) =>
    fromId !== toId &&
    advance <= amount &&
    (gameId === null || (!(fromId && toId) && isSettledOn(day, gameId, lookup))),
  expense: ({ amount, shares }) => shares.length === 0 || areSharesOf(amount, shares),
  adjustment: ({ kind, playerId, bearerId, amount, reversesId }) =>
    amount !== 0 &&
    bearerId !== playerId &&
    (kind !== 'opening' || bearerId === null) &&
    (kind === 'reversal') === (reversesId !== null),
  correction: ({ gameId, gameDay, differences, welfareDifference }, lookup) =>
    isSettledOn(gameDay, gameId, lookup) && areSharesOf(welfareDifference, differences),
};

export function checkLedgerRecord<K extends LedgerKind>(
  entered: LedgerRecord<K>,
  lookup: Lookup,
): Cause | null {
  const { kind, record } = entered;
  const cause = lookup.missing('players', playersIn(entered));
  if (cause) return cause;
  if (IS_SOUND[kind]?.(record, lookup) === false) return { code: 'figuresDiffer' };
  const { ledger, welfare } = postingsOf(entered);
  const isPosted =
    areExpected(lookup.ledgerFrom(record.id), ledger) &&
    areExpected(lookup.welfareFrom(record.id), welfare);
  return isPosted ? null : { code: 'entriesDiffer' };
}

/** A write-off's reversals run the other way between the same two, and come to no more than it. */
export function checkReversal(
  { reversesId, playerId, bearerId, amount }: Adjustment,
  familyOf: (writeOffId: string) => Adjustment[],
): Cause | null {
  if (reversesId === null) return null;
  const family = familyOf(reversesId);
  const writeOff = family.find(({ kind }) => kind === 'writeOff');
  if (!writeOff) return { code: 'missingReference', collection: 'adjustments', id: reversesId };
  const fits =
    areExpected([writeOff], [{ playerId, bearerId }]) &&
    writeOff.amount * amount < 0 &&
    writeOff.amount * totalOf(family) >= 0;
  return fits ? null : { code: 'figuresDiffer' };
}
