import { useState } from 'react';

import type { Context } from '../../../actions/context';
import { removeRecord } from '../../../actions/ledgerRecords';
import { recordPayment } from '../../../actions/payments';
import type { Account } from '../../../domain/ledger/account';
import { planTransfers, type Transfer } from '../../../domain/ledger/settleUp';
import type { PaymentMethod } from '../../../domain/records/ledger';
import { useAction, useFormId } from '../../../state/useAction';

export interface Planned extends Transfer {
  /** The id that its payment has or will have. */
  id: string;
  /** Null until it is marked paid. */
  method: PaymentMethod | null;
}

const writeTransfer = (context: Context, { method, ...transfer }: Planned) =>
  method
    ? recordPayment(context, { ...transfer, method, note: '' })
    : removeRecord(context, transfer);

/** A plan is made only when asked for, so recording one transfer leaves the others as they were. */
export function usePlan(firstAccounts: readonly Account[]) {
  const [formId] = useFormId();
  const planOf = (accounts: readonly Account[], serial: number) => ({
    serial,
    transfers: planTransfers(accounts).map((transfer, place): Planned => ({
      ...transfer,
      id: `${formId}.${serial}.${place}`,
      method: null,
    })),
  });
  const [{ serial, transfers }, setPlan] = useState(() => planOf(firstAccounts, 0));
  const { run, failure, clearFailure } = useAction(writeTransfer);

  /** Records a transfer as paid by this method, or with null takes it back. */
  async function mark(transfer: Planned, method: PaymentMethod | null) {
    const marked = { ...transfer, method };
    if (!(await run(marked))?.ok) return false;
    setPlan((plan) => ({
      ...plan,
      transfers: plan.transfers.map((other) => (other.id === marked.id ? marked : other)),
    }));
    return true;
  }

  function replan(accounts: readonly Account[]) {
    setPlan(planOf(accounts, serial + 1));
    clearFailure();
  }

  return { transfers, mark, replan, failure };
}
