import { Screen } from '../../ui/Screen';

export function EditRoundScreen() {
  return <Screen title="EditRound" />;
}
