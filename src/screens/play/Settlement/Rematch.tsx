import { t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';

import { startRematch } from '../../../actions/startGame';
import { rematchSetup } from '../../../domain/game/lifecycle';
import type { GameLog } from '../../../domain/game/log';
import { useAction, useFormId } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Notice } from '../../../ui/Notice';
import { useAppNavigation, useStartOver } from '../../routes';
import { useRefusalText } from '../../shared/useRefusalText';
import { useCorrect } from '../Correction/useCorrect';

export function Rematch({ log }: { log: GameLog }) {
  const navigation = useAppNavigation();
  const startOver = useStartOver();
  const describe = useRefusalText();
  const [rematchId] = useFormId();
  const rematch = useAction(startRematch);
  const correct = useCorrect(log.game);
  const hasTable = rematchSetup(log, rematchId).playerIds.length >= 2;

  async function playAgain() {
    if (!(await rematch.run({ gameId: log.game.id, rematchId }))?.ok) return;
    startOver({ name: 'Scoreboard', params: { gameId: rematchId } });
  }

  return (
    <>
      <Notice message={describe(rematch.failure ?? correct.failure)} />
      {hasTable ? (
        <Button
          label={t`Rematch`}
          icon={Repeat}
          busy={rematch.busy}
          testID="rematch"
          onPress={playAgain}
        />
      ) : (
        <Button label={t`New game`} onPress={() => startOver({ name: 'NewGame' })} />
      )}
      <ButtonRow>
        <Button
          variant="quiet"
          label={t({ message: 'Correct', context: 'verb' })}
          icon={Pencil}
          testID="correct-game"
          onPress={correct.open}
        />
        <Button
          variant="quiet"
          label={t`Done`}
          testID="done"
          onPress={() => navigation.popToTop()}
        />
      </ButtonRow>
    </>
  );
}
