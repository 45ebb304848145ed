import { Screen } from '../../ui/Screen';

export function SettleUpScreen() {
  return <Screen title="SettleUp" />;
}
