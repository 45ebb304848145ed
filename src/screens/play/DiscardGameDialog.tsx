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
      title="Discard this game?"
      message="No money moves, and it cannot be resumed. Its rounds stay in History."
      confirmLabel="Discard"
      busy={discard.busy}
      error={useRefusalText()(discard.failure)}
      onCancel={onClose}
      onConfirm={async () => (await discard.run({ gameId }))?.ok && navigation.popToTop()}
    />
  );
}
