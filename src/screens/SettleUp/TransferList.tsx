import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { recordPayment, removePayment } from '../../actions/payments';
import type { Account } from '../../domain/ledger/account';
import { planTransfers, type Transfer } from '../../domain/ledger/settleUp';
import { sumPaise } from '../../domain/money/paise';
import type { PaymentMethod } from '../../domain/records/books';
import { plural } from '../../domain/words';
import { useNameOf, usePlayers } from '../../state/players';
import { useMoney, useSettings } from '../../state/settings';
import { useAction, useFormId } from '../../state/useAction';
import type { Context } from '../../actions/context';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FeltPanel } from '../../ui/FeltPanel';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { RuledBox } from '../../ui/Row';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useRefusalText } from '../shared/refusalText';
import { useShare } from '../shared/useShare';
import { UpiSheet } from './UpiSheet';

type Planned = Transfer & { id: string };

const recordTransfer = (context: Context, transfer: Planned & { method: PaymentMethod }) =>
  recordPayment(context, { ...transfer, date: context.now(), note: '' });

/** The plan is made once, so that recording one transfer leaves the others as they were. */
export function TransferList({
  accounts,
  emptyMessage,
}: {
  accounts: Account[];
  emptyMessage: string;
}) {
  const [planId] = useFormId();
  const [plan] = useState(() =>
    planTransfers(accounts).map((transfer, place): Planned => ({
      ...transfer,
      id: `${planId}.${place}`,
    })),
  );
  const [paidIds, setPaidIds] = useState<string[]>([]);
  const [scanning, setScanning] = useState<Planned | null>(null);
  const record = useAction(recordTransfer);
  const takeBack = useAction(removePayment);
  const players = usePlayers();
  const { cashBoxUpiId } = useSettings();
  const nameOf = useNameOf();
  const money = useMoney();
  const describe = useRefusalText();
  const sharing = useShare();

  const party = (id: string | null) => (id ? nameOf(id) : 'Cash box');
  const upiIdOf = ({ toId }: Transfer) =>
    toId ? players.find(({ id }) => id === toId)?.upiId : cashBoxUpiId;
  const words = (t: Transfer) =>
    `${party(t.fromId)} pays ${party(t.toId)} ${money.format(t.amount)}`;
  const unpaid = plan.filter(({ id }) => !paidIds.includes(id));

  async function undo(paymentId: string) {
    if ((await takeBack.run({ paymentId }))?.ok)
      setPaidIds((ids) => ids.filter((id) => id !== paymentId));
  }

  async function markPaid(transfer: Planned, method: PaymentMethod) {
    const result = await record.run({ ...transfer, method });
    setScanning(null);
    if (!result?.ok) return;
    setPaidIds((ids) => [...ids, transfer.id]);
    showToast(`Recorded ${money.format(transfer.amount)}`, {
      label: 'Undo',
      onPress: () => undo(transfer.id),
    });
  }

  function share() {
    const lines = unpaid.map((t) => `• ${words(t)}${upiIdOf(t) ? ` (UPI: ${upiIdOf(t)})` : ''}`);
    void sharing.text(() => ['*Settle up*', ...lines].join('\n'));
  }

  if (plan.length === 0)
    return <EmptyState icon={Check} title="All square" message={emptyMessage} />;
  return (
    <>
      <FeltPanel>
        <Inline>
          <Stack fill gap="none">
            <Text variant="overline" tone="muted">
              {unpaid.length > 0 ? `${plural(unpaid.length, 'transfer')} to go` : 'All square'}
            </Text>
            <Text variant="figureLarge" testID="left-to-move">
              {money.format(sumPaise(unpaid.map(({ amount }) => amount)))}
            </Text>
          </Stack>
          <IconButton
            icon={Share2}
            label="Share the list"
            disabled={unpaid.length === 0}
            onPress={share}
          />
        </Inline>
      </FeltPanel>
      <Notice message={describe(record.failure ?? takeBack.failure)} />
      <Paper>
        {plan.map((transfer, place) => {
          const isPaid = paidIds.includes(transfer.id);
          return (
            <RuledBox key={transfer.id}>
              <Inline gap="sm" testID={`transfer-${place}`}>
                <Stack fill gap="none">
                  <Text tone={isPaid ? 'muted' : 'text'}>
                    {party(transfer.fromId)} pays {party(transfer.toId)}
                  </Text>
                  <Text variant="figure" tone={isPaid ? 'muted' : 'text'}>
                    {money.format(transfer.amount)}
                  </Text>
                </Stack>
                {upiIdOf(transfer) && (
                  <IconButton
                    icon={QrCode}
                    label={`UPI details: ${words(transfer)}`}
                    disabled={isPaid}
                    testID={`upi-${place}`}
                    onPress={() => setScanning(transfer)}
                  />
                )}
                <Button
                  small
                  variant={isPaid ? 'quiet' : 'secondary'}
                  icon={isPaid ? Check : undefined}
                  label={isPaid ? 'Paid' : 'Mark paid'}
                  spokenLabel={`${isPaid ? 'Paid' : 'Mark paid'}: ${words(transfer)}`}
                  disabled={isPaid}
                  testID={`mark-paid-${place}`}
                  onPress={() => markPaid(transfer, 'cash')}
                />
              </Inline>
            </RuledBox>
          );
        })}
      </Paper>
      {scanning && (
        <UpiSheet
          title={words(scanning)}
          payee={party(scanning.toId)}
          upiId={upiIdOf(scanning) ?? ''}
          amount={scanning.amount}
          onPaid={() => markPaid(scanning, 'upi')}
          onClose={() => setScanning(null)}
        />
      )}
    </>
  );
}
