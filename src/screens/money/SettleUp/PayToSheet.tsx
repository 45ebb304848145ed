import { t } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';
import { useRef, useState } from 'react';

import type { Context } from '../../../actions/context';
import { savePlayer } from '../../../actions/players';
import { setCashBoxPayTo } from '../../../actions/settings';
import type { Transfer } from '../../../domain/ledger/settleUp';
import { usePayTo } from '../../../state/queries/payTo';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { useAction } from '../../../state/useAction';
import { transferText } from '../../../text/party';
import { transferReminderText } from '../../../text/reports/payTo';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { useRefusalText } from '../../shared/useRefusalText';
import { useShareText } from '../../shared/useShare';
import { PayToField } from '../PayToField';

const savePayTo = (context: Context, { id, payTo }: { id: string | null; payTo: string }) =>
  id === null ? setCashBoxPayTo(context, { payTo }) : savePlayer(context, { id, payTo });

/** Gives the way to remind a transfer's payer, unless that is the cash box. It outlives the sheet. */
export function useTransferReminder() {
  const chosen = useRef<Transfer & { fromId: string }>(null);
  const payToOf = usePayTo();
  const share = useShareText((voice) => {
    const transfer = chosen.current!;
    return transferReminderText(transfer, payToOf(transfer.toId), voice);
  });
  return ({ fromId, ...transfer }: Transfer) => {
    if (fromId === null) return undefined;
    return () => {
      chosen.current = { ...transfer, fromId };
      share();
    };
  };
}

interface Props {
  transfer: Transfer;
  /** Called once the line is saved and the sheet has closed. */
  onRemind?: () => void;
  onClose: () => void;
}

/** Where a transfer goes, in a book that has no UPI. */
export function PayToSheet({ transfer, onRemind, onClose }: Props) {
  const { toId } = transfer;
  const saved = usePayTo()(toId) ?? '';
  const [typed, setTyped] = useState(saved);
  const save = useAction(savePayTo);
  const nameOf = useNameOf();

  async function submit() {
    if (typed !== saved && !(await save.run({ id: toId, payTo: typed }))?.ok) return;
    onClose();
    onRemind?.();
  }

  return (
    <Sheet
      title={t`Where to pay`}
      subtitle={transferText(transfer, useMoney().format(transfer.amount), nameOf)}
      dirty={typed.trim() !== saved}
      onClose={onClose}
      footer={
        <Button
          icon={onRemind && Bell}
          label={onRemind ? t`Send a reminder` : t`Save`}
          busy={save.busy}
          testID={onRemind ? 'remind-transfer' : 'confirm'}
          onPress={submit}
        />
      }
    >
      <PayToField
        label={toId === null ? t`How to pay the cash box` : t`How to pay ${{ name: nameOf(toId) }}`}
        hint={t`It is kept, and goes into reminders and the shared list.`}
        value={typed}
        error={useRefusalText()(save.failure)}
        testID="payee-pay-to"
        onChangeText={(text) => {
          setTyped(text);
          save.clearFailure();
        }}
      />
    </Sheet>
  );
}
