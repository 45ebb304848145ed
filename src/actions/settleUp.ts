import { readSettling } from '../db/queries/settling';
import { hasSameParties, keepingPlan, planFor } from '../domain/ledger/plan';
import type { Transfer } from '../domain/ledger/settleUp';
import type { PaymentMethod } from '../domain/records/ledger';
import { accept } from '../domain/result';
import { NOT_FOUND, transact, type Action } from './context';
import { recordPayment } from './payments';

interface Company {
  playerIds: readonly string[];
}

/** Holds still the list that is being shown for these players. */
export const keepPlan: Action<Company> = (context, { playerIds }) =>
  transact(context, async () =>
    accept(keepingPlan(await readSettling(context.db), playerIds, context.newId())),
  );

/**
 * Records `amount`, which must be all that is left of a transfer in these players' list, and gives
 * the payment's id. A second tap finds nothing left, and changes nothing.
 */
export const payTransfer: Action<Company & Transfer & { method: PaymentMethod }, string> = (
  context,
  { playerIds, ...typed },
) =>
  context.db.write(async (commit) => {
    const settling = await readSettling(context.db);
    const { transfers } = planFor(settling, playerIds);
    const planned = transfers.find((transfer) => hasSameParties(transfer, typed));
    const paid = planned?.left === 0 && planned.payments.at(-1);
    if (paid) return accept(paid.id);
    if (planned?.left !== typed.amount) return NOT_FOUND;

    const id = context.newId();
    const payment = await recordPayment.decide(context, { ...typed, id, note: '' });
    if (!payment.ok) return payment;
    await commit([...keepingPlan(settling, playerIds, context.newId()), ...payment.value]);
    return accept(id);
  });
