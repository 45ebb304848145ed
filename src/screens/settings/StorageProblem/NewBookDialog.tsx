import { useState } from 'react';

import { beginNewBook } from '../../../state/session/opening';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { showToast } from '../../../ui/toast';

/** Asks before a damaged file makes way for empty books, into which a backup can be imported. */
export function NewBookDialog({ onClose }: { onClose: () => void }) {
  const [state, setState] = useState<'asking' | 'working' | 'failed'>('asking');

  async function begin() {
    setState('working');
    try {
      await beginNewBook();
      showToast('New books begun. Import your backup here.');
    } catch {
      setState('failed');
    }
  }

  return (
    <ConfirmDialog
      title="Set the damaged file aside?"
      message="Part of the file that holds your books cannot be read. It will be kept on this device, but the app will stop using it and begin empty books. Then import your latest backup."
      confirmLabel="Set aside"
      cancelLabel="Not now"
      destructive
      busy={state === 'working'}
      error={
        state === 'failed'
          ? 'The file could not be moved, and nothing was erased. Free some space, then try again.'
          : null
      }
      onConfirm={begin}
      onCancel={onClose}
    />
  );
}
