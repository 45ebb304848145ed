import { Screen } from '../../ui/Screen';

export function RecordPaymentScreen() {
  return <Screen title="RecordPayment" />;
}
