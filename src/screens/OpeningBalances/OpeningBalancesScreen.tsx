import { Screen } from '../../ui/Screen';

export function OpeningBalancesScreen() {
  return <Screen title="OpeningBalances" />;
}
