import { t } from '@lingui/core/macro';

import type { Transfer } from '../../../domain/ledger/settleUp';
import type { PaymentMethod } from '../../../domain/records/ledger';
import { usePaymentMethods } from '../../../state/queries/payTo';
import { useNameOf } from '../../../state/queries/players';
import { paymentMethodName } from '../../../text/ledger';
import { whoPaysWhom } from '../../../text/party';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Paper } from '../../../ui/Paper';
import { Sheet } from '../../../ui/Sheet';

interface Props {
  transfer: Transfer;
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
  onClose: () => void;
}

export function MethodSheet({ transfer, value, onChange, onClose }: Props) {
  const title = t({ message: 'Paid by', context: 'payment method' });
  return (
    <Sheet title={title} subtitle={whoPaysWhom(transfer, useNameOf())} onClose={onClose}>
      <Paper role="radiogroup" aria-label={title}>
        {usePaymentMethods(value).map((method) => (
          <RadioRow
            key={method}
            title={paymentMethodName(method)}
            checked={method === value}
            testID={`method-${method}`}
            onChange={() => {
              onClose();
              onChange(method);
            }}
          />
        ))}
      </Paper>
    </Sheet>
  );
}
