import { t } from '@lingui/core/macro';
import { useState } from 'react';

import type { SafetyCopy } from '../../../domain/safetyCopies/copy';
import {
  checkBackup,
  declineBackup,
  importBackup,
  pickBackup,
  type Chosen,
  type Incoming,
} from '../../../state/backup/jobs';
import { hideToast, showToast } from '../../../ui/toast';
import { ImportPreview } from './ImportPreview';

export async function replaceBookWith(backup: Chosen): Promise<void> {
  const done = await importBackup(backup);
  if (done?.ok) showToast(backup.isSafetyCopy ? t`Safety copy restored` : t`Backup restored`);
}

/** Checks a file or a safety copy, and restores it once its `preview` has been confirmed. */
export function useRestore() {
  const [incoming, setIncoming] = useState<Incoming | null>(null);

  async function offer(checking: ReturnType<typeof checkBackup>) {
    hideToast();
    const backup = await checking;
    if (backup?.ok) setIncoming(backup.value);
  }

  return {
    fromFile: () => offer(pickBackup()),
    fromCopy: (copy: SafetyCopy) => offer(checkBackup(copy)),
    preview: incoming && (
      <ImportPreview
        backup={incoming}
        onConfirm={(chosen) => {
          setIncoming(null);
          void replaceBookWith(chosen);
        }}
        onCancel={() => {
          setIncoming(null);
          void declineBackup();
        }}
      />
    ),
  };
}
