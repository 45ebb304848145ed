import { t } from '@lingui/core/macro';

import { removeAdjustment } from '../../actions/adjustments';
import type { Context } from '../../actions/context';
import { removePayment } from '../../actions/payments';
import { removeWelfareEntry } from '../../actions/welfare';
import { useAction } from '../../state/useAction';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useRefusalText } from '../shared/useRefusalText';

export interface Removal {
  kind: 'payment' | 'adjustment' | 'entry';
  id: string;
  words: string;
}

function removeRecord(context: Context, { kind, id }: Removal) {
  if (kind === 'payment') return removePayment(context, { paymentId: id });
  return kind === 'adjustment'
    ? removeAdjustment(context, { adjustmentId: id })
    : removeWelfareEntry(context, { entryId: id });
}

interface Props {
  removal: Removal;
  onClose: () => void;
  /** Called in place of `onClose` once the record is gone. */
  onRemoved?: () => void;
}

export function RemoveDialog({ removal, onClose, onRemoved = onClose }: Props) {
  const remove = useAction(removeRecord);
  const record = removal.words;
  const titles = {
    payment: t`Remove this payment?`,
    adjustment: t`Remove this adjustment?`,
    entry: t`Remove this entry?`,
  };
  return (
    <ConfirmDialog
      destructive
      title={titles[removal.kind]}
      message={t`${record}. Every balance that it changed goes back.`}
      confirmLabel={t`Remove`}
      busy={remove.busy}
      error={useRefusalText()(remove.failure)}
      onConfirm={async () => (await remove.run(removal))?.ok && onRemoved()}
      onCancel={onClose}
    />
  );
}
