import { Screen } from '../../ui/Screen';

export function HistoryScreen() {
  return <Screen title="History" />;
}
