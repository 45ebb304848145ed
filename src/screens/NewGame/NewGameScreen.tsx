import { Screen } from '../../ui/Screen';

export function NewGameScreen() {
  return <Screen title="NewGame" />;
}
