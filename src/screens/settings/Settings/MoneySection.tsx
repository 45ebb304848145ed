import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import type { Context } from '../../../actions/context';
import { setCashBoxPayTo, setCashBoxUpiId, setCurrency } from '../../../actions/settings';
import { useTakesUpi } from '../../../state/queries/payTo';
import { useSettings } from '../../../state/queries/settings';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { PayToField } from '../../money/PayToField';
import { UpiIdField } from '../../money/UpiIdField';
import { CurrencyField } from '../../shared/CurrencyField';
import { TextSettingSheet } from '../../shared/TextSettingSheet';

const saveCurrency = (context: Context, currency: string) => setCurrency(context, { currency });
const saveUpiId = (context: Context, upiId: string) => setCashBoxUpiId(context, { upiId });
const savePayTo = (context: Context, payTo: string) => setCashBoxPayTo(context, { payTo });

export function MoneySection() {
  const { currency, cashBoxUpiId, cashBoxPayTo } = useSettings();
  const takesUpi = useTakesUpi();
  const [editing, setEditing] = useState<'currency' | 'upiId' | 'payTo' | null>(null);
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
        {takesUpi ? (
          <Row
            chevron
            icon={QrCode}
            title={t`Cash box UPI id`}
            subtitle={cashBoxUpiId ?? t`Not set`}
            testID="edit-cash-box-upi"
            onPress={() => setEditing('upiId')}
          />
        ) : (
          <Row
            chevron
            icon={Send}
            title={t`How to pay the cash box`}
            subtitle={cashBoxPayTo ?? t`Not set`}
            testID="edit-cash-box-pay-to"
            onPress={() => setEditing('payTo')}
          />
        )}
      </Paper>
      {editing === 'currency' && (
        <TextSettingSheet
          title={t`Currency symbol`}
          saved={currency}
          action={saveCurrency}
          Field={CurrencyField}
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
          Field={UpiIdField}
          field={{
            label: t`UPI id`,
            hint: t`Settle up shows it, with a QR code, to players who pay into the cash box.`,
            testID: 'cash-box-upi',
          }}
          onClose={close}
        />
      )}
      {editing === 'payTo' && (
        <TextSettingSheet
          title={t`How to pay the cash box`}
          saved={cashBoxPayTo ?? ''}
          action={savePayTo}
          Field={PayToField}
          field={{
            label: t`Pay to`,
            hint: t`Reminders give it to players who pay into the cash box.`,
            testID: 'cash-box-pay-to',
          }}
          onClose={close}
        />
      )}
    </Section>
  );
}
