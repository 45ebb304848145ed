import { msg, t } from '@lingui/core/macro';

import { correctResult } from '../../../actions/results';
import type { TypedResult } from '../../../domain/settlement/resultGame';
import { usePreview } from '../../../state/queries/preview';
import { dateText } from '../../../text/dates';
import { gameTypeName } from '../../../text/gameTypes';
import { factLine } from '../../../text/lists';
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
  return (
    <BalancePreview
      {...sheet}
      title={t`Save this correction?`}
      preview={preview?.ok ? preview.value : undefined}
      heading={({ i18n }) =>
        factLine(
          i18n._(msg`*Correction*`),
          result.name.trim() || gameTypeName(result.type, i18n),
          dateText(result.day, i18n),
        )
      }
      confirmLabel={t`Save correction`}
      error={preview?.ok === false ? describe(preview.refusal) : error}
    />
  );
}
