import { t } from '@lingui/core/macro';
import { useEffect, useMemo, useState } from 'react';

import { removeRecord } from '../../../actions/ledgerRecords';
import { editPayment } from '../../../actions/payments';
import { keepPlan, payTransfer } from '../../../actions/settleUp';
import { planFor, usualMethod, type Planned, type Settling } from '../../../domain/ledger/plan';
import type { Transfer } from '../../../domain/ledger/settleUp';
import { ZERO } from '../../../domain/money/paise';
import type { PaymentMethod } from '../../../domain/records/ledger';
import { usePaymentMethods } from '../../../state/queries/payTo';
import { useMoney } from '../../../state/queries/settings';
import { useAction } from '../../../state/useAction';
import { showToast } from '../../../ui/toast';

/** No list has two transfers between the same two parties. */
export const keyOf = ({ fromId, toId }: Transfer) => [fromId, toId].join();

/** The payment that finished a transfer. */
const closingPayment = ({ left, payments }: Planned) => (left === 0 ? payments.at(-1) : undefined);

/** These players' list, which is stored as soon as it is shown, and all that can be done to it. */
export function usePlan(settling: Settling, playerIds: readonly string[]) {
  const money = useMoney();
  const methods = usePaymentMethods();
  const plan = useMemo(() => planFor(settling, playerIds), [settling, playerIds]);
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const [chosen, setChosen] = useState<Record<string, PaymentMethod>>({});
  const { run: keep, failure: keepFailure } = useAction(keepPlan);
  const paying = useAction(payTransfer);
  const removing = useAction(removeRecord);
  const editing = useAction(editPayment);
  const clearFailure = () => [paying, removing, editing].forEach((one) => one.clearFailure());

  useEffect(() => {
    if (plan.isNew) void keep({ playerIds });
  }, [plan, playerIds, keep]);

  const listed = plan.transfers.flatMap(({ payments }) => payments);
  const usualFor = (transfer: Planned) =>
    methods.find((method) => method === usualMethod(settling, transfer)) ?? 'other';
  const methodOf = (transfer: Planned) =>
    closingPayment(transfer)?.method ?? chosen[keyOf(transfer)] ?? usualFor(transfer);

  return {
    transfers: plan.transfers,
    /** Those marked paid on this visit from some other list, so that they can still be undone. */
    alsoPaid: settling.payments
      .filter((payment) => markedIds.includes(payment.id) && !listed.includes(payment))
      .map((payment) => ({ ...payment, left: ZERO, payments: [payment] })),
    failure:
      paying.failure ?? removing.failure ?? editing.failure ?? (plan.isNew ? keepFailure : null),
    clearFailure,
    methodOf,

    async pay(transfer: Planned, method = methodOf(transfer)) {
      const { fromId, toId, left } = transfer;
      clearFailure();
      const paid = await paying.run({ playerIds, fromId, toId, amount: left, method });
      if (!paid?.ok) return;
      setMarkedIds((ids) => [...ids, paid.value]);
      showToast(t`Recorded ${{ amount: money.format(left) }}`);
    },

    /** Takes back its latest payment. */
    async undo({ payments }: Planned) {
      const payment = payments.at(-1);
      clearFailure();
      if (payment && (await removing.run({ id: payment.id }))?.ok)
        showToast(t`Took back ${{ amount: money.format(payment.amount) }}`);
    },

    /** Sets how it will be recorded, or mends its payment if it is paid. */
    setMethod(transfer: Planned, method: PaymentMethod) {
      const payment = closingPayment(transfer);
      clearFailure();
      if (payment) void editing.run({ ...payment, method });
      else setChosen((all) => ({ ...all, [keyOf(transfer)]: method }));
    },
  };
}
