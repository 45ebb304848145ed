import { t } from '@lingui/core/macro';
import { useState } from 'react';

import type { SafetyCopy } from '../../../domain/safetyCopies/copy';
import { checkBackup } from '../../../state/backup/jobs';
import { beginNewBook } from '../../../state/session/opening';
import { momentText } from '../../../text/dates';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { showToast } from '../../../ui/toast';
import { replaceBookWith } from '../Backup/useRestore';

interface Props {
  /** What the new book starts from. Without it the book is empty, and waits for a backup. */
  copy?: SafetyCopy;
  onClose: () => void;
}

/** Asks before a damaged file makes way for a new book. */
export function NewBookDialog({ copy, onClose }: Props) {
  const [state, setState] = useState<'asking' | 'working' | 'failed'>('asking');

  async function begin() {
    setState('working');
    try {
      await beginNewBook();
    } catch {
      return setState('failed');
    }
    if (!copy) return showToast(t`An empty book is open. Import your backup here.`);
    const checked = await checkBackup(copy);
    if (checked?.ok) await replaceBookWith(checked.value);
  }

  return (
    <ConfirmDialog
      title={t`Set the damaged file aside?`}
      message={
        copy
          ? t`It will be kept on this device, but the app will stop using it. This book goes back to the safety copy of ${{ moment: momentText(copy.createdAt) }}, without whatever was entered after that.`
          : t`Part of the file that holds this book cannot be read. It will be kept on this device, but the app will stop using it and begin an empty book in its place. Then import your latest backup, or restore a safety copy.`
      }
      confirmLabel={copy ? t({ message: 'Restore', context: 'a safety copy' }) : t`Set aside`}
      cancelLabel={t`Not now`}
      destructive
      busy={state === 'working'}
      error={
        state === 'failed'
          ? t`The file could not be moved, and nothing was erased. Free some space, then try again.`
          : null
      }
      onConfirm={begin}
      onCancel={onClose}
    />
  );
}
