import { readBalance } from '../db/queries/ledger';
import { findRecord, findWhere } from '../db/read';
import * as payment from '../domain/ledger/payment';
import { reverse } from '../domain/ledger/reversal';
import { ZERO } from '../domain/money/paise';
import { remove } from '../domain/records/changes';
import { ALREADY_DONE, nextStamp, transact, type Action } from './context';

export const recordPayment: Action<payment.NewPayment> = (context, input) =>
  transact(context, async () => {
    const { db } = context;
    if (await findRecord(db, 'payments', input.id)) return ALREADY_DONE;
    const balanceOf = async (playerId: string | null) =>
      playerId ? readBalance(db, playerId) : ZERO;
    const balances = { from: await balanceOf(input.fromId), to: await balanceOf(input.toId) };
    return payment.recordPayment(input, balances, await nextStamp(context));
  });

export const removePayment: Action<{ paymentId: string }> = (context, { paymentId }) =>
  transact(context, async () => {
    const { db } = context;
    if (!(await findRecord(db, 'payments', paymentId))) return ALREADY_DONE;
    const ledger = await findWhere(db, 'ledgerEntries', { kind: 'payment', sourceId: paymentId });
    return reverse([remove('payments', paymentId)], { ledger, welfare: [] }, ZERO);
  });
