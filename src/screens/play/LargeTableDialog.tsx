import { t } from '@lingui/core/macro';
import type { ComponentProps } from 'react';

import { LIMITS } from '../../domain/limits';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

type Props = Pick<
  ComponentProps<typeof ConfirmDialog>,
  'busy' | 'error' | 'onConfirm' | 'onCancel'
>;

/** Asked once, when a seventh is seated. */
export function LargeTableDialog(props: Props) {
  const { table: usual, largeTable: most } = LIMITS;
  return (
    <ConfirmDialog
      {...props}
      title={t`Make it a large table?`}
      message={t`A table seats ${usual}. A large one seats up to ${most}, and the rules stay the same.`}
      confirmLabel={t`Large table`}
      cancelLabel={t`Keep to ${usual}`}
    />
  );
}
