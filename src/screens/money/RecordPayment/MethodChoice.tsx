import { paymentMethodName } from '../../../text/ledger';
import { PAYMENT_METHODS, type PaymentMethod } from '../../../domain/records/ledger';
import { Segmented } from '../../../ui/Choice';

const OPTIONS = PAYMENT_METHODS.map((value) => ({ value, label: paymentMethodName(value) }));

export function MethodChoice(props: {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}) {
  return <Segmented showLabel label="Paid by" options={OPTIONS} testIDPrefix="method" {...props} />;
}
