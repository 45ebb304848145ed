import { Screen } from '../../ui/Screen';

export function LedgerScreen() {
  return <Screen title="Ledger" />;
}
