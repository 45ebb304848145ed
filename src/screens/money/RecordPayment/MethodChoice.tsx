import { t } from '@lingui/core/macro';

import { paymentMethodName } from '../../../text/ledger';
import type { PaymentMethod } from '../../../domain/records/ledger';
import { usePaymentMethods } from '../../../state/queries/payTo';
import { Segmented } from '../../../ui/Choice';

export function MethodChoice(props: {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}) {
  const options = usePaymentMethods(props.value).map((value) => ({
    value,
    label: paymentMethodName(value),
  }));
  return (
    <Segmented
      showLabel
      label={t({ message: 'Paid by', context: 'payment method' })}
      options={options}
      testIDPrefix="method"
      {...props}
    />
  );
}
