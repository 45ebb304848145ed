import { t } from '@lingui/core/macro';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';

import type { DayRange } from '../../../domain/periods';
import { useExpenses } from '../../../state/queries/ledger';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { SourceSheet } from '../../money/Entry/SourceSheet';
import { EntryMark } from '../../money/EntryMark';

/** Shown so that a dinner is not entered twice. */
export function NightExpenses(days: DayRange) {
  const expenses = useExpenses(days);
  const [shownId, show] = useState<string | null>(null);
  const nameOf = useNameOf();
  const money = useMoney();
  if (!expenses?.length) return null;
  return (
    <Section title={t`Expenses`} hint={t`These are in Settle up, but not in the night’s totals.`}>
      <Paper>
        {expenses.map(({ id, reason, payerId, amount }) => (
          <Row
            key={id}
            leading={<EntryMark icon={ReceiptText} size={34} />}
            title={reason}
            subtitle={payerId ? t`Paid by ${{ name: nameOf(payerId) }}` : t`Paid from the cash box`}
            value={money.format(amount)}
            testID="night-expense"
            onPress={() => show(id)}
          />
        ))}
      </Paper>
      {shownId && <SourceSheet id={shownId} onClose={() => show(null)} />}
    </Section>
  );
}
