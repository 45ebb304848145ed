import { Screen } from '../../ui/Screen';

export function PlayerDetailScreen() {
  return <Screen title="PlayerDetail" />;
}
