import { Screen } from '../../ui/Screen';

export function PaywallScreen() {
  return <Screen title="Paywall" />;
}
