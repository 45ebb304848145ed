import { Screen } from '../../ui/Screen';

export function SettlementScreen() {
  return <Screen title="Settlement" />;
}
