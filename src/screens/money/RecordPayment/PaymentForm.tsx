import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { editPayment, recordPayment } from '../../../actions/payments';
import { dayOf } from '../../../domain/days';
import type { LedgerRecord } from '../../../domain/ledger/postings';
import { negate, paise, ZERO, type Paise } from '../../../domain/money/paise';
import type { Payment } from '../../../domain/records/ledger';
import { accept } from '../../../domain/result';
import { now } from '../../../state/clock';
import { useMoney, type Money } from '../../../state/queries/settings';
import { listOf } from '../../../text/lists';
import { namedBalance } from '../../../text/money';
import { Button } from '../../../ui/Button';
import { Segmented } from '../../../ui/Choice';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useAppNavigation } from '../../routes';
import { DateField } from '../../shared/DateField';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { AmountField, amountText } from '../AmountField';
import { useEntryForm } from '../Entry/useEntryForm';
import { MethodChoice } from './MethodChoice';
import { PartyChoice, type Party } from './PartyChoice';

const directions = () =>
  [
    { value: 'in', label: t`Paid in` },
    { value: 'out', label: t`Paid out` },
    { value: 'direct', label: t`Direct` },
  ] as const;

type Direction = ReturnType<typeof directions>[number]['value'];

interface Fields extends Pick<Payment, 'fromId' | 'toId' | 'method' | 'day' | 'note'> {
  direction: Direction;
  /** Null stands for the full amount, whoever is chosen. */
  text: string | null;
}

const owes = ({ balance }: Party) => balance > 0;
const gets = ({ balance }: Party) => balance < 0;

function blankFields(parties: Party[], playerId: string | undefined): Fields {
  /** The player whom the form was opened for, or the only one there is. */
  const firstOf = (likely: Party[]) =>
    likely.find(({ player }) => likely.length === 1 || player.id === playerId)?.player.id ?? null;
  const [fromId, toId] = [firstOf(parties.filter(owes)), firstOf(parties.filter(gets))];
  const isOut = toId === playerId || (!parties.some(owes) && parties.some(gets));
  const direction = isOut ? 'out' : 'in';
  return { direction, fromId, toId, text: null, method: 'cash', day: dayOf(now()), note: '' };
}

function fieldsOf({ fromId, toId, amount, method, day, note }: Payment): Fields {
  const withBox = fromId ? 'in' : 'out';
  const direction = fromId && toId ? 'direct' : withBox;
  return { direction, fromId, toId, text: amountText(amount), method, day, note };
}

/** The chosen players, and the most that is due between them. */
function sidesOf({ direction, fromId, toId }: Fields, parties: Party[]) {
  const find = (playerId: string | null) => parties.find(({ player }) => player.id === playerId);
  const payer = direction === 'out' ? undefined : find(fromId);
  const payee = direction === 'in' ? undefined : find(toId);
  const missing =
    (direction !== 'out' && !payer && t`Choose who pays.`) ||
    (direction !== 'in' && !payee && t`Choose who is paid.`);
  const due = Math.min(payer?.balance ?? Infinity, payee ? negate(payee.balance) : Infinity);
  return { payer, payee, missing, full: missing ? ZERO : paise(Math.max(0, due)) };
}

/** "After this, Ravi owes ₹15 and Asha is settled." */
function outcome({ payer, payee }: ReturnType<typeof sidesOf>, amount: Paise, money: Money) {
  const after = (party: Party | undefined, added: number) =>
    party ? [namedBalance(party.player.name, paise(party.balance + added), money.currency)] : [];
  const balances = listOf([...after(payer, -amount), ...after(payee, amount)]);
  return t`After this, ${balances}.`;
}

interface Props {
  title: string;
  parties: Party[];
  playerId: string | undefined;
  old: LedgerRecord<'payment'> | undefined;
}

export function PaymentForm({ title, parties, playerId, old }: Props) {
  const navigation = useAppNavigation();
  const money = useMoney();
  const [first] = useState(() => (old ? fieldsOf(old.record) : blankFields(parties, playerId)));
  const [fields, setFields] = useState(first);
  const [tried, setTried] = useState(false);
  const { direction, text, method, day, note } = fields;
  const guard = useLeaveGuard(
    old ? JSON.stringify(fields) !== JSON.stringify(first) : Boolean(text) || note !== '',
  );
  const { id, amountRef, reasonRef, errorOf, failure, ...form } = useEntryForm({
    action: old ? editPayment : recordPayment,
    old,
    recorded: ({ amount }) => t`Recorded ${{ amount: money.format(amount) }}`,
    onSaved() {
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  const change = form.edit((part: Partial<Fields>) => {
    setFields((all) => ({ ...all, ...part }));
    setTried(false);
  });

  const sides = sidesOf(fields, parties);
  const { payer, payee, missing, full } = sides;
  const amount = text === null ? accept(full) : money.parse(text);
  const fits = amount.ok && amount.value > 0 && amount.value <= full;

  function submit(asAdvance = false) {
    if (missing) return setTried(true);
    const [fromId, toId] = [payer?.player.id ?? null, payee?.player.id ?? null];
    const payment = { id, fromId, toId, method, day, note, asAdvance };
    return form.submit(amount.ok ? accept({ ...payment, amount: amount.value }) : amount);
  }

  return (
    <Screen
      title={title}
      subtitle={old && t`Balances are shown without it`}
      footer={
        <>
          {tried && missing ? <Notice message={missing} /> : form.notice}
          {failure?.code === 'overpayment' && amount.ok && (
            <>
              <Text variant="caption" tone="muted" align="center" testID="advance-outcome">
                {outcome(sides, amount.value, money)}
              </Text>
              <Button
                small
                variant="brass"
                label={t`Keep the ${{ amount: money.format(failure.advance) }} as an advance`}
                testID="keep-advance"
                onPress={() => submit(true)}
              />
            </>
          )}
          <Button
            label={old ? t`Save changes` : t`Record payment`}
            busy={form.busy}
            testID="save-payment"
            onPress={() => submit()}
          />
        </>
      }
    >
      <Segmented
        label={t`Direction`}
        options={directions()}
        value={direction}
        onChange={(next) => change({ direction: next })}
        testIDPrefix="direction"
      />
      {direction !== 'out' && (
        <PartyChoice
          label={direction === 'in' ? t`Who pays the cash box` : t`Who pays`}
          changeLabel={direction === 'in' ? t`Change who pays the cash box` : t`Change who pays`}
          parties={parties}
          isLikely={owes}
          nobody={t`Nobody owes anything.`}
          chosen={payer}
          testID="payer"
          onChoose={(fromId) => change({ fromId })}
        />
      )}
      {direction !== 'in' && (
        <PartyChoice
          label={direction === 'out' ? t`Who the cash box pays` : t`Who is paid`}
          changeLabel={
            direction === 'out' ? t`Change who the cash box pays` : t`Change who is paid`
          }
          parties={parties}
          isLikely={gets}
          nobody={t`Nobody is owed anything.`}
          chosen={payee}
          testID="payee"
          onChoose={(toId) => change({ toId })}
        />
      )}
      <AmountField
        ref={amountRef}
        label={t`Amount`}
        testID="amount"
        value={text ?? (full > 0 ? amountText(full) : '')}
        hint={fits ? outcome(sides, amount.value, money) : undefined}
        error={errorOf('amount')}
        action={
          full > 0 &&
          text !== null && (
            <Button
              small
              variant="quiet"
              label={t`In full`}
              onPress={() => change({ text: null })}
            />
          )
        }
        onChangeText={(next) => change({ text: next })}
        onSubmitEditing={() => submit()}
      />
      <MethodChoice value={method} onChange={(next) => change({ method: next })} />
      <DateField
        label={t`Date`}
        testID="entry-day"
        value={day}
        onChange={(next) => change({ day: next })}
      />
      <TextField
        ref={reasonRef}
        label={t`Note (optional)`}
        testID="note"
        value={note}
        onChangeText={(next) => change({ note: next })}
        error={errorOf('reason')}
      />
      {form.changeSheet}
      {guard.dialog}
    </Screen>
  );
}
