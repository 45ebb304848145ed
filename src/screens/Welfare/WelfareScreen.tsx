import { Screen } from '../../ui/Screen';

export function WelfareScreen() {
  return <Screen title="Welfare" />;
}
