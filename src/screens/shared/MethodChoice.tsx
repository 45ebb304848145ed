import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/records/books';
import { Segmented } from '../../ui/Choice';

const NAMES: Record<PaymentMethod, string> = { cash: 'Cash', upi: 'UPI', other: 'Other' };
const OPTIONS = PAYMENT_METHODS.map((value) => ({ value, label: NAMES[value] }));

export function MethodChoice(props: {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}) {
  return <Segmented showLabel label="Paid by" options={OPTIONS} testIDPrefix="method" {...props} />;
}
