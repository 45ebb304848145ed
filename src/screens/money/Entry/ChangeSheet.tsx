import { t } from '@lingui/core/macro';

import type { Previewable } from '../../../actions/context';
import type { LedgerRecord } from '../../../domain/ledger/postings';
import { usePreview } from '../../../state/queries/preview';
import { useVoice } from '../../../state/queries/voice';
import { useAction } from '../../../state/useAction';
import { changeHeading, recordText } from '../../../text/ledgerRecord';
import { BalancePreview } from '../../shared/BalancePreview';
import { useRefusalText } from '../../shared/useRefusalText';

function removalTitle({ kind }: LedgerRecord): string {
  if (kind === 'payment') return t`Remove this payment?`;
  if (kind === 'expense') return t`Remove this expense?`;
  return kind === 'adjustment' ? t`Remove this adjustment?` : t`Remove this entry?`;
}

interface Props<Input> {
  change: 'edit' | 'remove';
  old: LedgerRecord;
  action: Previewable<Input>;
  input: Input;
  onDone: () => void;
  onClose: () => void;
}

/** Asks before a record is edited or removed, with the balances that it would move. */
export function ChangeSheet<Input>({ change, old, action, input, onDone, onClose }: Props<Input>) {
  const foreseen = usePreview(action, input);
  const { run, busy, failure } = useAction(action);
  const voice = useVoice();
  const describe = useRefusalText();
  if (!foreseen) return null;
  const removes = change === 'remove';
  return (
    <BalancePreview
      title={removes ? removalTitle(old) : t`Save this change?`}
      subtitle={recordText(old, voice)}
      preview={foreseen.ok ? foreseen.value : undefined}
      heading={(sharedIn) => changeHeading(change, old, sharedIn)}
      confirmLabel={removes ? t`Remove` : t`Save`}
      destructive={removes}
      busy={busy}
      error={describe(foreseen.ok ? failure : foreseen.refusal)}
      onConfirm={async () => (await run(input))?.ok && onDone()}
      onClose={onClose}
    />
  );
}
