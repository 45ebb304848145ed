import { msg, t } from '@lingui/core/macro';
import { useRef } from 'react';

import { shareText } from '../../actions/share';
import type { Rows } from '../../text/reports/csv';
import { message } from '../../text/reports/message';
import type { Voice } from '../../text/voice';
import { useSharedVoice } from '../../state/queries/sharedVoice';
import { useWhenFresh } from '../../state/queries/useWhenFresh';
import { useIsSample } from '../../state/session/sample';
import { shareCsv } from '../../state/shareCsv';
import { showToast } from '../../ui/toast';

export type Report<T> = (voice: Voice) => T | Promise<T>;

/** Writes a report and hands it to the share sheet, saying so if it was copied or failed. */
export function useShare() {
  const sharedVoice = useSharedVoice();
  const isSample = useIsSample();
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
        const voice = await sharedVoice();
        const mark =
          isSample && voice.i18n._(msg`*Sample* · These players and amounts are made up.`);
        const book = voice.bookName ? voice.i18n._(msg`Book: ${{ name: voice.bookName }}`) : false;
        if ((await shareText(message([mark, book], [await report(voice)]))) === 'copied')
          showToast(t`Copied, ready to paste`);
      }),
    csv: (name: string, report: Report<Rows>) =>
      attempt(async () => {
        const { toCsv } = await import('../../text/reports/csv');
        await shareCsv(name, toCsv(await report(await sharedVoice())));
      }),
  };
}

/** Shares a report of what is on the screen. A save that is still under way gets into it. */
export function useShareText(report: Report<string>): () => void {
  const share = useShare();
  return useWhenFresh(() => share.text(report));
}
