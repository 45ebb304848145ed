import { t } from '@lingui/core/macro';
import Vault from 'lucide-react-native/icons/vault';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { editExpense, recordExpense } from '../../../actions/expenses';
import { isDay } from '../../../domain/days';
import type { Booked } from '../../../domain/ledger/enter';
import type { Bearing } from '../../../domain/ledger/expense';
import { totalOf } from '../../../domain/ledger/position';
import { paise, ZERO, type Paise } from '../../../domain/money/paise';
import { accept } from '../../../domain/result';
import { useNameOf, usePlayers } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { factLine } from '../../../text/lists';
import { dayText } from '../../../text/whenText';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/Choice';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Inline, Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { textWidth } from '../../../ui/textWidth';
import { useAppNavigation } from '../../routes';
import { DateField } from '../../shared/DateField';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useRefusalText } from '../../shared/useRefusalText';
import { AmountField } from '../AmountField';
import { playersFrom } from '../Entry/playersFrom';
import { useEntryForm } from '../Entry/useEntryForm';
import { Sharing, SharesOutOfView } from './Sharing';
import { readShares, type ExpenseFields } from './typedExpense';

/** No id is empty. */
const CASH_BOX = '';

interface Props {
  title: string;
  first: ExpenseFields;
  old: Booked<'expense'> | undefined;
  fund: Paise;
}

export function ExpenseForm({ title, old, ...props }: Props) {
  const navigation = useAppNavigation();
  const money = useMoney();
  const nameOf = useNameOf();
  const describe = useRefusalText();
  const [first] = useState(props.first);
  const [fields, setFields] = useState(first);
  const [tried, setTried] = useState(false);
  const guard = useLeaveGuard(JSON.stringify(fields) !== JSON.stringify(first));
  const { id, amountRef, reasonRef, errorOf, ...form } = useEntryForm({
    action: old ? editExpense : recordExpense,
    old,
    recorded: ({ amount }) => t`Recorded ${{ amount: money.format(amount) }}`,
    onSaved() {
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  const change = form.edit((part: Partial<ExpenseFields>) => {
    setFields((all) => ({ ...all, ...part }));
    setTried(false);
  });

  const { text, reason, day, payerId, by } = fields;
  const everyone = usePlayers();
  const players = playersFrom(first.tickedIds, everyone);
  const payers = playersFrom([first.payerId ?? null, ...first.tickedIds], everyone);
  const typed = money.parse(text);
  const amount = typed.ok ? typed.value : ZERO;
  const listed = players.map((player) => player.id);
  const { shares, unreadable } = readShares(fields, amount, listed, money);
  const left = paise(by === 'shares' ? amount - totalOf(shares) : 0);
  const [wrongShare] = [...unreadable].map(([who, why]) => factLine(nameOf(who), describe(why)));
  const date = isDay(day) ? dayText(day) : undefined;
  const missing = payerId === undefined ? t`Choose who paid.` : wrongShare;

  function submit() {
    if (!typed.ok) return form.submit(typed);
    if (payerId === undefined || wrongShare) return setTried(true);
    const borne: Bearing = by === 'fund' ? { by } : { by: 'shares', shares };
    return form.submit(accept({ id, payerId, amount, reason, day, borne }));
  }

  return (
    <Screen
      noToasts
      title={title}
      // The header stays in view while shares are typed, and takes no room from them.
      subtitle={left === 0 ? date : describe({ code: 'sharesDoNotAddUp', left })}
      footer={
        <>
          {tried && missing ? <Notice message={missing} /> : form.notice}
          <SharesOutOfView shares={shares} listed={listed} />
          <Button
            label={old ? t`Save changes` : t`Record expense`}
            busy={form.busy}
            testID="save-expense"
            onPress={submit}
          />
        </>
      }
    >
      <Stack gap="sm">
        <Inline wrap>
          <AmountField
            ref={amountRef}
            autoFocus={!old}
            label={t`Amount`}
            aria-invalid={errorOf('amount') !== undefined}
            enterKeyHint="next"
            style={styles.amount}
            testID="amount"
            value={text}
            onChangeText={(next) => change({ text: next })}
            onSubmitEditing={() => reasonRef.current?.focus()}
          />
          <TextField
            ref={reasonRef}
            label={t`What for`}
            aria-invalid={errorOf('reason') !== undefined}
            placeholder={t`Such as dinner`}
            enterKeyHint="done"
            style={styles.reason}
            testID="reason"
            value={reason}
            onChangeText={(next) => change({ reason: next })}
          />
        </Inline>
        <Notice bare message={errorOf('amount') ?? errorOf('reason')} />
        <Chips
          scroll
          showLabel
          label={t`Who paid`}
          options={[
            { value: CASH_BOX, label: t`Cash box`, icon: Vault, testID: 'payer-box' },
            ...payers.map((player, place) => ({
              value: player.id,
              label: player.name,
              testID: `payer-${place}`,
            })),
          ]}
          value={payerId === undefined ? null : (payerId ?? CASH_BOX)}
          onChange={(chosen) => {
            // Uncovers the shares before the button is pressed.
            Keyboard.dismiss();
            change({ payerId: chosen === CASH_BOX ? null : chosen });
          }}
        />
        <Sharing
          fields={fields}
          players={players}
          shares={shares}
          wrongIds={[...unreadable.keys()]}
          fund={paise(props.fund - totalOf(old?.welfare ?? []))}
          amount={amount}
          onChange={change}
        />
      </Stack>
      <DateField
        label={t`Date`}
        testID="entry-day"
        value={day}
        onChange={(next) => change({ day: next })}
      />
      {form.changeSheet}
      {guard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: { flexBasis: textWidth(128), flexGrow: 1, flexShrink: 1 },
  reason: { flexBasis: textWidth(160), flexGrow: 2, flexShrink: 1 },
});
