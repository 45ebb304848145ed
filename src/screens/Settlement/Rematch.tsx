import Repeat from 'lucide-react-native/icons/repeat';

import { startRematch } from '../../actions/startGame';
import { useAction, useFormId } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAppNavigation } from '../routes';
import { useRefusalText } from '../shared/refusalText';

/** Rematch is above the place of Confirm, so a double tap on that cannot start a game. */
export function Rematch({ gameId }: { gameId: string }) {
  const navigation = useAppNavigation();
  const describe = useRefusalText();
  const [rematchId] = useFormId();
  const rematch = useAction(startRematch);

  async function playAgain() {
    if (!(await rematch.run({ gameId, rematchId }))?.ok) return;
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Scoreboard', params: { gameId: rematchId } }],
    });
  }

  return (
    <>
      <Notice message={describe(rematch.failure)} />
      <Button
        label="Rematch"
        icon={Repeat}
        busy={rematch.busy}
        testID="rematch"
        onPress={playAgain}
      />
      <Button variant="quiet" label="Done" testID="done" onPress={() => navigation.popToTop()} />
    </>
  );
}
