import { msg, t } from '@lingui/core/macro';

import { voidGame } from '../../../actions/correctGame';
import type { AnyGame } from '../../../domain/records/game';
import { usePreview } from '../../../state/queries/preview';
import { useAction } from '../../../state/useAction';
import { gameAndDay } from '../../../text/headline';
import { BalancePreview } from '../../shared/BalancePreview';
import { useRefusalText } from '../../shared/useRefusalText';

export function VoidSheet({ game, onClose }: { game: AnyGame; onClose: () => void }) {
  const input = { gameId: game.id };
  const preview = usePreview(voidGame, input);
  const makeVoid = useAction(voidGame);
  const describe = useRefusalText();
  if (!preview) return null;
  return (
    <BalancePreview
      destructive
      title={t`Void this game?`}
      subtitle={t`It stays in History, and its payments stand. Correct can bring it back.`}
      preview={preview.ok ? preview.value : undefined}
      heading={({ i18n }) => i18n._(msg`Voiding ${{ game: gameAndDay(game, i18n) }}`)}
      confirmLabel={t`Void game`}
      busy={makeVoid.busy}
      error={describe(preview.ok ? makeVoid.failure : preview.refusal)}
      onConfirm={async () => (await makeVoid.run(input))?.ok && onClose()}
      onClose={onClose}
    />
  );
}
