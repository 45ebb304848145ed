import { Screen } from '../../ui/Screen';

export function PlayersScreen() {
  return <Screen title="Players" />;
}
