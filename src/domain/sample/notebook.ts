import type { Stamp } from '../ledger/enter';
import { paise, ZERO, type Paise } from '../money/paise';
import { changedId, type Change } from '../records/changes';
import { emptyBook, type BookCollection } from '../records/collections';
import type { Dice } from './dice';
import { PAYMENT_HABITS, type PaymentHabit } from './habits';

/** A book being written by the real rules, with no database under them. */
export function notebook(roll: Dice, habit: PaymentHabit) {
  const book = emptyBook();
  const balances = new Map<string, Paise>();
  const position = { balances, fund: ZERO };
  const balanceOf = (playerId: string) => balances.get(playerId) ?? ZERO;
  const payerOf = (playerId: string) =>
    PAYMENT_HABITS[habit](book.players.findIndex(({ id }) => id === playerId));
  /** Entries are only ever added, so the balances follow from those that are created. */
  function write(changes: Change[]) {
    for (const change of changes) {
      const records: { id: string }[] = book[change.collection as BookCollection];
      if (change.op !== 'create') {
        const id = changedId(change);
        const place = records.findIndex((record) => record.id === id);
        records.splice(place, 1, ...(change.op === 'update' ? [change.record] : []));
        continue;
      }
      records.push(change.record);
      if (change.collection === 'welfareEntries')
        position.fund = paise(position.fund + change.record.amount);
      if (change.collection !== 'ledgerEntries') continue;
      const { playerId, amount } = change.record;
      balances.set(playerId, paise(balanceOf(playerId) + amount));
    }
  }
  let seq = 0;
  const stamp = (now: number): Stamp => ({ now, newId: roll.id, nextSeq: () => ++seq });
  return { book, position, balanceOf, payerOf, write, stamp, roll };
}

export type Notebook = ReturnType<typeof notebook>;
