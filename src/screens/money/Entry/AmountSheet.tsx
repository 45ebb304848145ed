import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';

import type { Previewable } from '../../../actions/context';
import { dayOf, type Day } from '../../../domain/days';
import type { LedgerRecord } from '../../../domain/ledger/postings';
import { magnitude, type Paise } from '../../../domain/money/paise';
import { accept } from '../../../domain/result';
import { now } from '../../../state/clock';
import { useMoney } from '../../../state/queries/settings';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { DateField } from '../../shared/DateField';
import { AmountField, amountText } from '../AmountField';
import { useEntryForm } from './useEntryForm';

interface Typed {
  id: string;
  /** Positive. */
  amount: Paise;
  reason: string;
  day: Day;
}

interface Props<Input> {
  /** Names the deed, on the sheet and, for a new record, on its button. */
  title: string;
  subtitle?: string;
  /** What the toast says of a new record, such as "Withdrew ₹40". */
  done?: (amount: string) => string;
  reasonExample?: string;
  initial?: Paise;
  /** The record that is being edited. */
  old?: LedgerRecord<'adjustment' | 'fundMovement'>;
  action: Previewable<Input>;
  inputOf: (typed: Typed) => NoInfer<Input>;
  onClose: () => void;
  /** Further choices, and whether one of them has been changed. */
  children?: ReactNode;
  dirty?: boolean;
}

const recordedText = (amount: string) => t`Recorded ${amount}`;

/** Asks for an amount, its reason and its day, and records or edits them. */
export function AmountSheet<Input extends { amount: Paise }>(props: Props<Input>) {
  const { title, done = recordedText, old, action, inputOf, onClose } = props;
  const [first] = useState(() => {
    const amount = old ? magnitude(old.record.amount) : props.initial;
    const { reason = '', day = dayOf(now()) } = old?.record ?? {};
    return { text: amount ? amountText(amount) : '', reason, day };
  });
  const [text, setText] = useState(first.text);
  const [reason, setReason] = useState(first.reason);
  const [day, setDay] = useState(first.day);
  const money = useMoney();
  const { id, amountRef, reasonRef, edit, errorOf, ...form } = useEntryForm({
    action,
    old,
    recorded: ({ amount }) => done(money.format(amount)),
    onSaved: onClose,
  });

  function submit() {
    const amount = money.parse(text);
    return form.submit(
      amount.ok ? accept(inputOf({ id, amount: amount.value, reason, day })) : amount,
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={props.subtitle}
      dirty={props.dirty || text !== first.text || reason !== first.reason || day !== first.day}
      onClose={onClose}
      footer={
        <>
          {form.notice}
          <Button
            label={old ? t`Save changes` : title}
            busy={form.busy}
            testID={old ? 'save-entry' : 'confirm'}
            onPress={submit}
          />
        </>
      }
    >
      <AmountField
        ref={amountRef}
        label={t`Amount`}
        testID="amount"
        value={text}
        onChangeText={edit(setText)}
        error={errorOf('amount')}
      />
      <TextField
        ref={reasonRef}
        label={t`Reason`}
        placeholder={props.reasonExample}
        enterKeyHint="done"
        testID="reason"
        value={reason}
        onChangeText={edit(setReason)}
        onSubmitEditing={submit}
        error={errorOf('reason')}
      />
      {props.children}
      <DateField label={t`Date`} testID="entry-day" value={day} onChange={edit(setDay)} />
      {form.changeSheet}
    </Sheet>
  );
}
