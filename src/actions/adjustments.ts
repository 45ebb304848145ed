import { readBalances, readBooked } from '../db/queries/booked';
import type { Day } from '../domain/days';
import { isWithin, openingFrom, writeOffFrom } from '../domain/ledger/adjustment';
import type { PlayerAmount } from '../domain/ledger/position';
import { fundMovementFrom } from '../domain/ledger/welfare';
import type { Paise } from '../domain/money/paise';
import type { Adjustment } from '../domain/records/ledger';
import { accept } from '../domain/result';
import { ALREADY_DONE, nextStamp, previewable } from './context';
import { changesFor, editing, recording } from './ledgerRecords';

const openingForm = { kind: 'adjustment', from: openingFrom } as const;
const writeOffForm = {
  kind: 'adjustment',
  from: writeOffFrom,
  // It may now cover later debts, and a change to those reverses only what was recorded after them.
  losesPlace: (edited: Adjustment, old: Adjustment) => !isWithin(edited, old),
} as const;

interface PaperBalances {
  /** The form's id, from which each record's is derived. */
  id: string;
  /** Positive means that the player owes. Zeros are left out. */
  balances: PlayerAmount[];
  /** What the welfare fund held on paper. It is booked as a deposit. */
  fund: Paise;
  reason: string;
  day?: Day;
}

export const recordOpeningBalances = previewable<PaperBalances>(async (context, input) => {
  const { db } = context;
  const { id, fund, reason, day } = input;
  if ((await readBooked(db, `${id}.0`)) ?? (await readBooked(db, id))) return ALREADY_DONE;
  const standing = await Promise.all([readBalances(db), nextStamp(context)]);

  const entered = input.balances
    .filter(({ amount }) => amount !== 0)
    .map((balance, place) =>
      changesFor(openingForm, { ...balance, id: `${id}.${place}`, reason, day }, ...standing),
    );
  if (fund !== 0) {
    const deposit = { id, kind: 'deposit', amount: fund, reason, day } as const;
    entered.push(
      changesFor({ kind: 'fundMovement', from: fundMovementFrom }, deposit, ...standing),
    );
  }
  return (
    entered.find(({ ok }) => !ok) ?? accept(entered.flatMap((one) => (one.ok ? one.value : [])))
  );
});

export const editOpeningBalance = editing(openingForm);
export const writeOff = recording(writeOffForm);
export const editWriteOff = editing(writeOffForm);
