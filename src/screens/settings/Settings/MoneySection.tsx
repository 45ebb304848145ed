import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ComponentProps } from 'react';

import type { Action, Context } from '../../../actions/context';
import { setCashBoxUpiId, setCurrency } from '../../../actions/settings';
import { useSettings } from '../../../state/queries/settings';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/Choice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { useRefusalText } from '../../shared/useRefusalText';

const SYMBOLS = ['₹', '$', '£', '€', 'AED'];

const saveCurrency = (context: Context, currency: string) => setCurrency(context, { currency });
const saveUpiId = (context: Context, upiId: string) => setCashBoxUpiId(context, { upiId });

interface SheetProps {
  title: string;
  saved: string;
  action: Action<string>;
  field: ComponentProps<typeof TextField>;
  suggestions?: readonly string[];
  onClose: () => void;
}

function TextSettingSheet({ title, saved, action, field, suggestions, onClose }: SheetProps) {
  const [text, setText] = useState(saved);
  const { run, busy, failure, clearFailure } = useAction(action);
  const describe = useRefusalText();

  function change(typed: string) {
    setText(typed);
    clearFailure();
  }

  async function submit() {
    if ((await run(text))?.ok) onClose();
  }

  return (
    <Sheet
      title={title}
      dirty={text !== saved}
      onClose={onClose}
      footer={<Button label={t`Save`} busy={busy} testID="save-setting" onPress={submit} />}
    >
      {suggestions && (
        <Chips
          label={t`Common choices`}
          options={suggestions.map((value) => ({ value, label: value }))}
          value={text}
          onChange={change}
        />
      )}
      <TextField
        {...field}
        autoCapitalize="none"
        value={text}
        onChangeText={change}
        onSubmitEditing={submit}
        error={describe(failure)}
      />
    </Sheet>
  );
}

export function MoneySection() {
  const { currency, cashBoxUpiId } = useSettings();
  const [editing, setEditing] = useState<'currency' | 'upiId' | null>(null);
  const close = () => setEditing(null);
  return (
    <Section title={t`Money`}>
      <Paper>
        <Row
          chevron
          icon={Banknote}
          title={t`Currency symbol`}
          value={currency}
          testID="edit-currency"
          onPress={() => setEditing('currency')}
        />
        <Row
          chevron
          icon={QrCode}
          title={t`Cash box UPI id`}
          subtitle={cashBoxUpiId ?? t`Not set`}
          testID="edit-cash-box-upi"
          onPress={() => setEditing('upiId')}
        />
      </Paper>
      {editing === 'currency' && (
        <TextSettingSheet
          title={t`Currency symbol`}
          saved={currency}
          action={saveCurrency}
          suggestions={SYMBOLS}
          field={{
            label: t`Symbol`,
            hint: t`Only the symbol changes. No amount is converted.`,
            testID: 'currency',
          }}
          onClose={close}
        />
      )}
      {editing === 'upiId' && (
        <TextSettingSheet
          title={t`Cash box UPI id`}
          saved={cashBoxUpiId ?? ''}
          action={saveUpiId}
          field={{
            label: t`UPI id`,
            placeholder: t`name@bank`,
            hint: t`Settle up shows it, with a QR code, to players who pay into the cash box.`,
            inputMode: 'email',
            testID: 'cash-box-upi',
          }}
          onClose={close}
        />
      )}
    </Section>
  );
}
