import { msg, t } from '@lingui/core/macro';

import { correctResult } from '../../../actions/results';
import type { TypedResult } from '../../../domain/settlement/resultGame';
import { usePreview } from '../../../state/queries/preview';
import { gameAndDay } from '../../../text/headline';
import { BalancePreview } from '../../shared/BalancePreview';
import { useRefusalText } from '../../shared/useRefusalText';

interface Props {
  result: TypedResult;
  busy: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ResultPreview({ result, error, ...sheet }: Props) {
  const preview = usePreview(correctResult, result);
  const describe = useRefusalText();
  const game = { ...result, name: result.name.trim() || null };
  return (
    <BalancePreview
      {...sheet}
      title={t`Save this correction?`}
      subtitle={gameAndDay(game)}
      preview={preview?.ok ? preview.value : undefined}
      heading={({ i18n }) => i18n._(msg`Correction to ${{ game: gameAndDay(game, i18n) }}`)}
      confirmLabel={t`Save`}
      error={preview?.ok === false ? describe(preview.refusal) : error}
    />
  );
}
