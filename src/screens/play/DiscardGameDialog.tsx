import { t } from '@lingui/core/macro';

import { discardGame } from '../../actions/play';
import { useAction } from '../../state/useAction';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useAppNavigation } from '../routes';
import { useRefusalText } from '../shared/useRefusalText';

export function DiscardGameDialog({ gameId, onClose }: { gameId: string; onClose: () => void }) {
  const navigation = useAppNavigation();
  const discard = useAction(discardGame);
  return (
    <ConfirmDialog
      destructive
      title={t`Discard this game?`}
      message={t`No money moves, and it cannot be resumed. Its rounds stay in History.`}
      confirmLabel={t`Discard`}
      busy={discard.busy}
      error={useRefusalText()(discard.failure)}
      onCancel={onClose}
      onConfirm={async () => (await discard.run({ gameId }))?.ok && navigation.popToTop()}
    />
  );
}
