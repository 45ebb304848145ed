import { t } from '@lingui/core/macro';

import { discardGame } from '../../../actions/play';
import type { GameLog } from '../../../domain/game/log';
import { useAction } from '../../../state/useAction';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { useAppNavigation } from '../../routes';
import { useRefusalText } from '../../shared/useRefusalText';

export function DropDialog({ log, onClose }: { log: GameLog; onClose: () => void }) {
  const navigation = useAppNavigation();
  const drop = useAction(discardGame);
  return (
    <ConfirmDialog
      destructive
      title={t`Discard this correction?`}
      message={t`All that you changed here is lost. The game stays as it is in the books.`}
      confirmLabel={t`Discard`}
      busy={drop.busy}
      error={useRefusalText()(drop.failure)}
      onCancel={onClose}
      onConfirm={async () => (await drop.run({ gameId: log.game.id }))?.ok && navigation.goBack()}
    />
  );
}
