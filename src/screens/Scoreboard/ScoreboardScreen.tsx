import { Screen } from '../../ui/Screen';

export function ScoreboardScreen() {
  return <Screen title="Scoreboard" />;
}
