import { t } from '@lingui/core/macro';

import { removeRecord } from '../../actions/ledgerRecords';
import { useAction } from '../../state/useAction';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useRefusalText } from '../shared/useRefusalText';

export interface Removal {
  kind: 'payment' | 'adjustment' | 'entry';
  id: string;
  words: string;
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
