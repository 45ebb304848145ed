import { Screen } from '../../ui/Screen';

export function NightScreen() {
  return <Screen title="Night" />;
}
