import Repeat from 'lucide-react-native/icons/repeat';

import { startRematch } from '../../../actions/startGame';
import { rematchSetup } from '../../../domain/game/lifecycle';
import type { GameLog } from '../../../domain/game/log';
import { useAction, useFormId } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useAppNavigation } from '../../routes';
import { useRefusalText } from '../../shared/useRefusalText';

/** Rematch is above the place of Confirm, so a double tap on that cannot start a game. */
export function Rematch({ log }: { log: GameLog }) {
  const navigation = useAppNavigation();
  const describe = useRefusalText();
  const [rematchId] = useFormId();
  const rematch = useAction(startRematch);
  const hasTable = rematchSetup(log, rematchId).playerIds.length >= 2;

  async function playAgain() {
    if (!(await rematch.run({ gameId: log.game.id, rematchId }))?.ok) return;
    // A reset would leave the old game in a browser's history.
    navigation.popToTop();
    navigation.navigate('Scoreboard', { gameId: rematchId });
  }

  function setUpAnother() {
    navigation.popToTop();
    navigation.navigate('NewGame');
  }

  return (
    <>
      <Notice message={describe(rematch.failure)} />
      {hasTable ? (
        <Button
          label="Rematch"
          icon={Repeat}
          busy={rematch.busy}
          testID="rematch"
          onPress={playAgain}
        />
      ) : (
        <Button label="New game" onPress={setUpAnother} />
      )}
      <Button variant="quiet" label="Done" testID="done" onPress={() => navigation.popToTop()} />
    </>
  );
}
