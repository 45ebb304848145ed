import { t } from '@lingui/core/macro';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';

import type { Context } from '../../actions/context';
import type { Paise } from '../../domain/money/paise';
import type { Result } from '../../domain/result';
import { useMoney } from '../../state/queries/settings';
import { useAction, useFormId, type Failure } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { AmountField, amountText } from './AmountField';
import { useRefusalText } from '../shared/useRefusalText';

interface Movement {
  id: string;
  amount: Paise;
  reason: string;
}

interface Props {
  /** Names the deed, on the sheet and on its button. */
  title: string;
  subtitle: string;
  /** What the toast says, such as "Withdrew ₹40". */
  done: (amount: string) => string;
  reasonExample: string;
  initial?: Paise;
  save: (context: Context, movement: Movement) => Promise<Result<void>>;
  onClose: () => void;
  children?: ReactNode;
}

function fieldAtFault({ code }: Failure) {
  if (code === 'reasonBlank' || code === 'noteTooLong') return 'reason';
  return code === 'storage' || code === 'notFound' ? 'neither' : 'amount';
}

/** Asks for an amount and its reason, and records them as of now. */
export function AmountSheet(props: Props) {
  const { title, subtitle, done, reasonExample, initial, save, onClose, children } = props;
  const initialText = initial ? amountText(initial) : '';
  const [id] = useFormId();
  const [text, setText] = useState(initialText);
  const [reason, setReason] = useState('');
  const amountField = useRef<ComponentRef<typeof TextField>>(null);
  const reasonField = useRef<ComponentRef<typeof TextField>>(null);
  const money = useMoney();
  const describe = useRefusalText();
  const { run, busy, failure, clearFailure } = useAction(
    async (context, typed: { text: string; reason: string }): Promise<Result<Paise>> => {
      const amount = money.parse(typed.text);
      if (!amount.ok) return amount;
      const movement = { id, amount: amount.value, reason: typed.reason };
      const saved = await save(context, movement);
      return saved.ok ? amount : saved;
    },
  );
  const errorOf = (field: ReturnType<typeof fieldAtFault>) =>
    describe(failure && fieldAtFault(failure) === field ? failure : null);
  const edit = (set: (typed: string) => void) => (typed: string) => {
    set(typed);
    clearFailure();
  };

  async function submit() {
    const saved = await run({ text, reason });
    if (saved?.ok) {
      onClose();
      showToast(done(money.format(saved.value)));
    } else if (saved) {
      // Focus brings a field's error into view.
      const fields = { amount: amountField, reason: reasonField, neither: null };
      fields[fieldAtFault(saved.refusal)]?.current?.focus();
    }
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      dirty={text !== initialText || reason !== ''}
      onClose={onClose}
      footer={
        <>
          <Notice message={errorOf('neither')} />
          <Button label={title} busy={busy} testID="confirm" onPress={submit} />
        </>
      }
    >
      <AmountField
        ref={amountField}
        label={t`Amount`}
        testID="amount"
        value={text}
        onChangeText={edit(setText)}
        error={errorOf('amount')}
      />
      <TextField
        ref={reasonField}
        label={t`Reason`}
        placeholder={reasonExample}
        enterKeyHint="done"
        testID="reason"
        value={reason}
        onChangeText={edit(setReason)}
        onSubmitEditing={submit}
        error={errorOf('reason')}
      />
      {children}
    </Sheet>
  );
}
