import { t } from '@lingui/core/macro';
import { useRef } from 'react';

import { shareCsv, shareText } from '../../actions/share';
import type { Rows } from '../../text/reports/csv';
import type { Voice } from '../../text/voice';
import { useWhenFresh } from '../../state/queries/useWhenFresh';
import { useVoice } from '../../state/queries/voice';
import { showToast } from '../../ui/toast';

export type Report<T> = (voice: Voice) => T | Promise<T>;

/** Writes a report and hands it to the share sheet, saying so if it was copied or failed. */
export function useShare() {
  const voice = useVoice();
  const isSharing = useRef(false);
  async function attempt(share: () => Promise<void>) {
    if (isSharing.current) return;
    isSharing.current = true;
    await share().catch(() => showToast(t`That could not be shared. Try again.`));
    isSharing.current = false;
  }
  return {
    text: (report: Report<string>) =>
      attempt(async () => {
        if ((await shareText(await report(voice))) === 'copied')
          showToast(t`Copied, ready to paste`);
      }),
    csv: (name: string, report: Report<Rows>) =>
      attempt(async () => shareCsv(name, await report(voice))),
  };
}

/** Shares a report of what is on the screen. A save that is still under way gets into it. */
export function useShareText(report: Report<string>): () => void {
  const share = useShare();
  return useWhenFresh(() => share.text(report));
}
