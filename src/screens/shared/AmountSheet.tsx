import { useState, type ReactNode } from 'react';

import type { Paise } from '../../domain/money/paise';
import { useMoney } from '../../state/settings';
import type { Failure } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useRefusalText } from './refusalText';

interface Props {
  title: string;
  initial?: string;
  failure: Failure | null;
  onSave: (amount: Paise, reason: string) => Promise<{ ok: boolean } | undefined>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for an amount and its reason. */
export function AmountSheet({ title, initial = '', failure, onSave, onClose, children }: Props) {
  const [text, setText] = useState(initial);
  const [reason, setReason] = useState('');
  const [unreadable, setUnreadable] = useState<Failure | null>(null);
  const money = useMoney();
  const describe = useRefusalText();
  const isAboutReason = failure?.code === 'reasonBlank' || failure?.code === 'noteTooLong';

  async function submit() {
    const amount = money.parse(text);
    setUnreadable(amount.ok ? null : amount.refusal);
    if (amount.ok && (await onSave(amount.value, reason))?.ok) onClose();
  }

  return (
    <Sheet
      title={title}
      dirty={text !== initial || reason !== ''}
      onClose={onClose}
      footer={<Button label="Save" testID="confirm" onPress={submit} />}
    >
      <TextField
        label="Amount"
        prefix={money.currency}
        inputMode="decimal"
        testID="amount"
        value={text}
        onChangeText={setText}
        error={describe(unreadable ?? (isAboutReason ? null : failure))}
      />
      <TextField
        label="Reason"
        testID="reason"
        value={reason}
        onChangeText={setReason}
        error={isAboutReason ? describe(failure) : null}
      />
      {children}
    </Sheet>
  );
}
