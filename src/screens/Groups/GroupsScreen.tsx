import { Screen } from '../../ui/Screen';

export function GroupsScreen() {
  return <Screen title="Groups" />;
}
