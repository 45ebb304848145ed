import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { endGame, reopenGame, undo } from '../../../actions/play';
import { eventsOf, idOf, type GameLog } from '../../../domain/game/log';
import { useNameOf } from '../../../state/queries/players';
import { useAction } from '../../../state/useAction';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { useAppNavigation } from '../../routes';
import { useRefusalText } from '../../shared/useRefusalText';
import { DraftNotice } from '../DraftNotice';
import { seatEventText } from '../ScoreGrid/words';

interface Props {
  log: GameLog;
  onClose: () => void;
}

export function EndDialog({ log, onClose }: Props) {
  const gameId = log.game.id;
  const navigation = useAppNavigation();
  const end = useAction(endGame);
  const isEmpty = log.rounds.length === 0;

  async function confirm() {
    if (!(await end.run({ gameId }))?.ok) return;
    onClose();
    if (isEmpty) navigation.popToTop();
    else navigation.navigate('Settlement', { gameId });
  }

  return (
    <ConfirmDialog
      title={t`End this game?`}
      message={
        isEmpty
          ? t`It has no rounds, so it will be discarded.`
          : t`You can reopen it until it is settled.`
      }
      confirmLabel={t`End game`}
      error={useRefusalText()(end.failure)}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <DraftNotice log={log} onLeave={onClose} />
    </ConfirmDialog>
  );
}

/** It asks, because the scores of a round that is taken back are gone. */
export function UndoDialog({ log, onClose }: Props) {
  const [event] = useState(eventsOf(log).at(-1));
  const takeBack = useAction(undo);
  const nameOf = useNameOf();
  const describe = useRefusalText();
  if (!event) return null;
  return (
    <ConfirmDialog
      title={
        event.kind === 'round' ? t`Undo round ${{ round: event.round.index + 1 }}?` : t`Undo this?`
      }
      message={
        event.kind === 'round'
          ? Object.entries(event.round.scores)
              .map(([id, score]) => `${nameOf(id)} ${score}`)
              .join(', ')
          : seatEventText(event.seatEvent, nameOf(event.seatEvent.playerId))
      }
      confirmLabel={t`Undo`}
      error={describe(takeBack.failure)}
      onConfirm={async () =>
        (await takeBack.run({ gameId: log.game.id, eventId: idOf(event) }))?.ok && onClose()
      }
      onCancel={onClose}
    >
      {event.kind === 'round' && <DraftNotice log={log} onLeave={onClose} />}
    </ConfirmDialog>
  );
}

export function ReopenDialog({ log, onClose, onReopened }: Props & { onReopened: () => void }) {
  const reopen = useAction(reopenGame);
  async function confirm() {
    if (!(await reopen.run({ gameId: log.game.id }))?.ok) return;
    onClose();
    onReopened();
  }
  return (
    <ConfirmDialog
      title={t`Reopen for corrections?`}
      message={t`Any round can then be edited. You see what changes before it is saved.`}
      confirmLabel={t`Reopen`}
      error={useRefusalText()(reopen.failure)}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
