import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ComponentRef } from 'react';

import { recordPayment } from '../../../actions/payments';
import type { Account } from '../../../domain/ledger/account';
import { dayOf } from '../../../domain/days';
import { magnitude, paise, ZERO, type Paise } from '../../../domain/money/paise';
import type { PaymentMethod } from '../../../domain/records/ledger';
import { listOf } from '../../../text/lists';
import { namedBalance } from '../../../text/money';
import { now } from '../../../state/clock';
import { useAccountsByPlayer } from '../../../state/queries/accounts';
import { usePlayers } from '../../../state/queries/players';
import { useMoney, type Money } from '../../../state/queries/settings';
import { useAction, useFormId, type Failure } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Segmented } from '../../../ui/Choice';
import { EmptyState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { TextField } from '../../../ui/TextField';
import { showToast } from '../../../ui/toast';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { AmountField, amountText } from '../AmountField';
import { DateField } from '../../shared/DateField';
import { MethodChoice } from './MethodChoice';
import { useRefusalText } from '../../shared/useRefusalText';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { PartyChoice, type Party } from './PartyChoice';

const directions = () =>
  [
    { value: 'in', label: t`Paid in` },
    { value: 'out', label: t`Paid out` },
    { value: 'direct', label: t`Direct` },
  ] as const;

type Direction = ReturnType<typeof directions>[number]['value'];

const isAboutAmount = ({ code }: Failure) => code === 'overpayment' || code === 'amountNotPositive';

/** The player that was picked, or the only one there is. */
const chosenOf = (parties: Party[], playerId: string | undefined) =>
  parties.length === 1 ? parties[0] : parties.find(({ player }) => player.id === playerId);

/** "After this, Ravi owes ₹15 and Asha is settled." */
function outcome(sides: Party[], amount: Paise, money: Money): string {
  const results = sides.map(({ player, balance }) => {
    const left = paise(balance - Math.sign(balance) * amount);
    return namedBalance(player.name, left, money.currency);
  });
  const balances = listOf(results);
  return t`After this, ${balances}.`;
}

const recordedText = (amount: string) => t`Recorded ${amount}`;

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>) {
  const accounts = useAccountsByPlayer();
  if (!accounts) return <Screen title={t`Record payment`} />;
  if ([...accounts.values()].every(({ balance }) => balance === 0)) {
    return (
      <Screen title={t`Record payment`}>
        <EmptyState
          icon={Check}
          title={t`All square`}
          message={t`A payment goes against a balance, and nobody has one.`}
        />
      </Screen>
    );
  }
  return <PaymentForm accounts={accounts} playerId={route.params?.playerId} />;
}

function PaymentForm(props: { accounts: Map<string, Account>; playerId: string | undefined }) {
  const navigation = useAppNavigation();
  const money = useMoney();
  const describe = useRefusalText();
  const parties = usePlayers().map((player) => ({
    player,
    balance: props.accounts.get(player.id)?.balance ?? ZERO,
  }));
  const payers = parties.filter(({ balance }) => balance > 0);
  const payees = parties.filter(({ balance }) => balance < 0);

  const [id] = useFormId();
  const [direction, setDirection] = useState<Direction>(() => {
    const isOwed = payees.some(({ player }) => player.id === props.playerId);
    return isOwed || (payers.length === 0 && payees.length > 0) ? 'out' : 'in';
  });
  const [payerId, setPayerId] = useState(props.playerId);
  const [payeeId, setPayeeId] = useState(props.playerId);
  /** Null stands for the full amount, whoever is chosen. */
  const [text, setText] = useState<string | null>(null);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [day, setDay] = useState(() => dayOf(now()));
  const [note, setNote] = useState('');
  const [tried, setTried] = useState(false);
  const amountField = useRef<ComponentRef<typeof TextField>>(null);
  const noteField = useRef<ComponentRef<typeof TextField>>(null);
  const record = useAction(recordPayment);
  const guard = useLeaveGuard(Boolean(text) || note !== '');

  const payer = direction === 'out' ? undefined : chosenOf(payers, payerId);
  const payee = direction === 'in' ? undefined : chosenOf(payees, payeeId);
  const missing =
    (direction !== 'out' && !payer && t`Choose who pays.`) ||
    (direction !== 'in' && !payee && t`Choose who is paid.`);
  const sides = [payer, payee].filter((side) => side !== undefined);
  const full = missing ? ZERO : paise(Math.min(...sides.map((side) => magnitude(side.balance))));
  const amount = text === null ? ({ ok: true, value: full } as const) : money.parse(text);
  const fits = amount.ok && amount.value > 0 && amount.value <= full;

  const { failure } = record;
  const amountFailure = failure && isAboutAmount(failure) ? failure : null;
  const noteFailure = failure?.code === 'noteTooLong' ? failure : null;
  const otherFailure = amountFailure || noteFailure ? null : failure;

  /** A refusal is about what was submitted, so any change withdraws it. */
  const edit =
    <T,>(set: (value: T) => void) =>
    (value: T) => {
      set(value);
      setTried(false);
      record.clearFailure();
    };

  async function submit() {
    setTried(true);
    if (missing) return;
    // Focus brings a field's error into view.
    if (!amount.ok) return amountField.current?.focus();
    const [fromId, toId] = [payer?.player.id ?? null, payee?.player.id ?? null];
    const saved = await record.run({ id, fromId, toId, amount: amount.value, method, day, note });
    if (saved?.ok) {
      guard.allowLeaving();
      showToast(recordedText(money.format(amount.value)));
      navigation.goBack();
    } else if (saved && isAboutAmount(saved.refusal)) amountField.current?.focus();
    else if (saved?.refusal.code === 'noteTooLong') noteField.current?.focus();
  }

  return (
    <Screen
      title={t`Record payment`}
      footer={
        <>
          <Notice message={tried && missing ? missing : describe(otherFailure)} />
          <Button
            label={t`Record payment`}
            busy={record.busy}
            testID="save-payment"
            onPress={submit}
          />
        </>
      }
    >
      <Segmented
        label={t`Direction`}
        options={directions()}
        value={direction}
        onChange={edit(setDirection)}
        testIDPrefix="direction"
      />
      {direction !== 'out' && (
        <PartyChoice
          label={direction === 'in' ? t`Who pays the cash box` : t`Who pays`}
          changeLabel={direction === 'in' ? t`Change who pays the cash box` : t`Change who pays`}
          parties={payers}
          nobody={t`Nobody owes anything.`}
          chosen={payer}
          onChoose={edit(setPayerId)}
        />
      )}
      {direction !== 'in' && (
        <PartyChoice
          label={direction === 'out' ? t`Who the cash box pays` : t`Who is paid`}
          changeLabel={
            direction === 'out' ? t`Change who the cash box pays` : t`Change who is paid`
          }
          parties={payees}
          nobody={t`Nobody is owed anything.`}
          chosen={payee}
          onChoose={edit(setPayeeId)}
        />
      )}
      <AmountField
        ref={amountField}
        label={t`Amount`}
        testID="amount"
        value={text ?? (full > 0 ? amountText(full) : '')}
        hint={fits ? outcome(sides, amount.value, money) : undefined}
        error={describe(tried && !amount.ok ? amount.refusal : amountFailure)}
        action={
          full > 0 &&
          text !== null && (
            <Button small variant="quiet" label={t`In full`} onPress={() => edit(setText)(null)} />
          )
        }
        onChangeText={edit(setText)}
        onSubmitEditing={submit}
      />
      <MethodChoice value={method} onChange={setMethod} />
      <DateField label={t`Date`} value={day} onChange={edit(setDay)} />
      <TextField
        ref={noteField}
        label={t`Note (optional)`}
        testID="note"
        value={note}
        onChangeText={edit(setNote)}
        error={describe(noteFailure)}
      />
      {guard.dialog}
    </Screen>
  );
}
