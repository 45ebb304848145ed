import Database from 'lucide-react-native/icons/database';

import type { StorageProblem } from '../../state/opening';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

const MESSAGES: Record<StorageProblem, string> = {
  blocked: 'They are open in another tab. Close it, and this one takes over.',
  full: 'This device is out of space. Free some, then try again.',
  damaged: 'Their file is damaged. It has been left as it is.',
  newer: 'A newer version of the app wrote them. Update the app to open them.',
  unavailable: 'The app has no storage here. Allow it, then try again.',
  invalid: 'They hold a record that could not be read. Nothing has been changed.',
  failed: 'Nothing has been changed. Try again.',
};

interface Props {
  problem: StorageProblem;
  onRetry: () => void;
}

export function StorageProblemScreen({ problem, onRetry }: Props) {
  return (
    <Screen
      title="Rummy Score Ledger"
      footer={problem !== 'blocked' && <Button label="Try again" onPress={onRetry} />}
    >
      <EmptyState icon={Database} title="The books cannot be opened" message={MESSAGES[problem]} />
    </Screen>
  );
}
