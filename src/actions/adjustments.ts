import { readBalance } from '../db/queries/ledger';
import { readPlayers } from '../db/queries/people';
import { readFund } from '../db/queries/welfare';
import { findRecord, findWhere } from '../db/read';
import * as adjustment from '../domain/ledger/adjustment';
import { reverse } from '../domain/ledger/reversal';
import { moveFund } from '../domain/ledger/welfare';
import type { Paise } from '../domain/money/paise';
import { remove } from '../domain/records/changes';
import { accept } from '../domain/result';
import { ALREADY_DONE, NOT_FOUND, nextStamp, transact, type Action } from './context';

interface PaperBalances {
  /** The form's id, from which each record's is derived. */
  id: string;
  /** Positive means that the player owes. */
  balances: { playerId: string; amount: Paise }[];
  /** What the welfare fund held on paper. It is booked as a deposit. */
  fund: Paise;
  reason: string;
  date: number;
}

export const recordOpeningBalances: Action<PaperBalances> = (context, input) =>
  transact(context, async () => {
    const { db } = context;
    const { id, fund, reason, date } = input;
    const balances = input.balances
      .filter(({ amount }) => amount !== 0)
      .map((balance, place) => ({ ...balance, id: `${id}.${place}` }));
    const isRepeat =
      (await findRecord(db, 'adjustments', `${id}.0`)) ??
      (await findRecord(db, 'welfareEntries', id));
    if (isRepeat) return ALREADY_DONE;
    const known = new Set((await readPlayers(db)).map((player) => player.id));
    if (!balances.every(({ playerId }) => known.has(playerId))) return NOT_FOUND;

    const stamp = await nextStamp(context);
    const opened = adjustment.openBalances({ balances, reason, date }, stamp);
    if (!opened.ok || fund === 0) return opened;
    const movement = { id, kind: 'deposit', amount: fund, reason, date } as const;
    const deposited = moveFund(movement, await readFund(db), stamp);
    return deposited.ok ? accept([...opened.value, ...deposited.value]) : deposited;
  });

export const writeOff: Action<adjustment.WriteOff> = (context, input) =>
  transact(context, async () => {
    const { db } = context;
    if (await findRecord(db, 'adjustments', input.id)) return ALREADY_DONE;
    if (input.bearerId && !(await findRecord(db, 'players', input.bearerId))) return NOT_FOUND;
    const balance = await readBalance(db, input.playerId);
    return adjustment.writeOff(input, balance, await readFund(db), await nextStamp(context));
  });

export const removeAdjustment: Action<{ adjustmentId: string }> = (context, { adjustmentId }) =>
  transact(context, async () => {
    const { db } = context;
    if (!(await findRecord(db, 'adjustments', adjustmentId))) return ALREADY_DONE;
    const posted = {
      ledger: await findWhere(db, 'ledgerEntries', { kind: 'adjustment', sourceId: adjustmentId }),
      welfare: await findWhere(db, 'welfareEntries', { adjustmentId }),
    };
    return reverse([remove('adjustments', adjustmentId)], posted, await readFund(db));
  });
