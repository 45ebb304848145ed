import { useState } from 'react';

import { recordPayment } from '../../actions/payments';
import type { Account } from '../../domain/ledger/account';
import { toDecimalText } from '../../domain/money/format';
import { paise, ZERO } from '../../domain/money/paise';
import type { PaymentMethod } from '../../domain/records/books';
import { now } from '../../state/device';
import { useAccountsByPlayer } from '../../state/people';
import { usePlayers } from '../../state/players';
import { useMoney } from '../../state/settings';
import { useAction, useFormId } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Chips, Segmented } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { useAppNavigation, type ScreenProps } from '../routes';
import { DateField } from '../shared/DateField';
import { MethodChoice } from '../shared/MethodChoice';
import { useRefusalText } from '../shared/refusalText';
import { useLeaveGuard } from '../shared/useLeaveGuard';

const DIRECTIONS = [
  { value: 'in', label: 'Paid in' },
  { value: 'out', label: 'Paid out' },
  { value: 'direct', label: 'Direct' },
] as const;

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>) {
  const accounts = useAccountsByPlayer();
  if (!accounts) return <Screen title="Record payment" />;
  return <PaymentForm accounts={accounts} playerId={route.params?.playerId ?? null} />;
}

function PaymentForm({
  accounts,
  playerId,
}: {
  accounts: Map<string, Account>;
  playerId: string | null;
}) {
  const navigation = useAppNavigation();
  const players = usePlayers();
  const money = useMoney();
  const describe = useRefusalText();
  const balanceOf = (id: string | null) => accounts.get(id ?? '')?.balance ?? ZERO;
  const isOwed = balanceOf(playerId) < 0;

  const [id] = useFormId();
  const [direction, setDirection] = useState<'in' | 'out' | 'direct'>(isOwed ? 'out' : 'in');
  const [payerId, setPayerId] = useState(balanceOf(playerId) > 0 ? playerId : null);
  const [payeeId, setPayeeId] = useState(isOwed ? playerId : null);
  /** Null stands for the full amount, whoever is chosen. */
  const [text, setText] = useState<string | null>(null);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [date, setDate] = useState(now);
  const [note, setNote] = useState('');
  const [tried, setTried] = useState(false);
  const record = useAction(recordPayment);
  const guard = useLeaveGuard(Boolean(text) || note !== '');

  const fromId = direction === 'out' ? null : payerId;
  const toId = direction === 'in' ? null : payeeId;
  const isChosen =
    (direction === 'out' || fromId !== null) && (direction === 'in' || toId !== null);
  const full = isChosen
    ? paise(Math.min(fromId ? balanceOf(fromId) : Infinity, toId ? -balanceOf(toId) : Infinity))
    : ZERO;
  const amount = text === null ? ({ ok: true, value: full } as const) : money.parse(text);
  const code = record.failure?.code;
  const amountFailure = amount.ok
    ? (code === 'overpayment' || code === 'amountNotPositive') && record.failure
    : tried && amount.refusal;

  async function submit() {
    setTried(true);
    if (!isChosen || !amount.ok) return;
    if (!(await record.run({ id, fromId, toId, amount: amount.value, method, date, note }))?.ok)
      return;
    guard.allowLeaving();
    showToast(`Recorded ${money.format(amount.value)}`);
    navigation.goBack();
  }

  function party(
    label: string,
    sign: number,
    value: string | null,
    onChange: (id: string) => void,
  ) {
    const options = players
      .filter((player) => balanceOf(player.id) * sign > 0)
      .map((player) => ({
        value: player.id,
        label: `${player.name} ${money.balance(balanceOf(player.id))}`,
      }));
    if (options.length === 0)
      return (
        <Text tone="muted">{sign > 0 ? 'Nobody owes anything.' : 'Nobody is owed anything.'}</Text>
      );
    return <Chips showLabel label={label} options={options} value={value} onChange={onChange} />;
  }

  const otherFailure = amountFailure || code === 'noteTooLong' ? null : record.failure;
  return (
    <Screen
      title="Record payment"
      footer={
        <>
          <Notice
            message={tried && !isChosen ? 'Choose who pays or is paid.' : describe(otherFailure)}
          />
          <Button
            label="Record payment"
            busy={record.busy}
            testID="save-payment"
            onPress={submit}
          />
        </>
      }
    >
      <Segmented
        label="Direction"
        options={DIRECTIONS}
        value={direction}
        onChange={setDirection}
        testIDPrefix="direction"
      />
      {direction !== 'out' && party('From', 1, payerId, setPayerId)}
      {direction !== 'in' && party('To', -1, payeeId, setPayeeId)}
      <TextField
        label="Amount"
        prefix={money.currency}
        inputMode="decimal"
        selectTextOnFocus
        testID="amount"
        value={text ?? (full > 0 ? toDecimalText(full, 2) : '')}
        error={describe(amountFailure || null)}
        action={
          full > 0 && <Button small variant="quiet" label="In full" onPress={() => setText(null)} />
        }
        onChangeText={(typed) => {
          setText(typed);
          record.clearFailure();
        }}
      />
      <MethodChoice value={method} onChange={setMethod} />
      <DateField label="Date" value={date} onChange={setDate} />
      <TextField
        label="Note (optional)"
        value={note}
        onChangeText={setNote}
        error={code === 'noteTooLong' ? describe(record.failure) : null}
      />
      {guard.dialog}
    </Screen>
  );
}
