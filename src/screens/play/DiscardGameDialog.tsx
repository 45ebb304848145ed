import { t } from '@lingui/core/macro';

import { discardGame } from '../../actions/play';
import type { GameLog } from '../../domain/game/log';
import { useAction } from '../../state/useAction';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useAppNavigation } from '../routes';
import { useRefusalText } from '../shared/useRefusalText';
import { DraftNotice } from './DraftNotice';

export function DiscardGameDialog({ log, onClose }: { log: GameLog; onClose: () => void }) {
  const gameId = log.game.id;
  const navigation = useAppNavigation();
  const discard = useAction(discardGame);
  return (
    <ConfirmDialog
      destructive
      title={t`Discard this game?`}
      message={
        log.rounds.length > 0
          ? t`No money moves, and it cannot be resumed. Its rounds stay in History.`
          : t`No money moves, and it cannot be resumed.`
      }
      confirmLabel={t`Discard`}
      busy={discard.busy}
      error={useRefusalText()(discard.failure)}
      onCancel={onClose}
      onConfirm={async () => (await discard.run({ gameId }))?.ok && navigation.popToTop()}
    >
      <DraftNotice log={log} onLeave={onClose} />
    </ConfirmDialog>
  );
}
