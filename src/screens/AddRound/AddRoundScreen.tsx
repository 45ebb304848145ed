import { Screen } from '../../ui/Screen';

export function AddRoundScreen() {
  return <Screen title="AddRound" />;
}
