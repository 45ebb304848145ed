import { Screen } from '../../ui/Screen';

export function GameDetailScreen() {
  return <Screen title="GameDetail" />;
}
