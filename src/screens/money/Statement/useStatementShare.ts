import { msg, t } from '@lingui/core/macro';

import { useNameOf } from '../../../state/queries/players';
import { useSharedVoice } from '../../../state/queries/sharedVoice';
import { useStatementExport, type StatementRequest } from '../../../state/queries/statement';
import { useIsSample } from '../../../state/session/sample';
import { shareCsv } from '../../../state/shareCsv';
import { sharePdf, shareWorkbook } from '../../../state/shareDocument';
import { statementRows } from '../../../text/reports/statementCsv';
import { statementText } from '../../../text/statement/chat';
import { statementPage } from '../../../text/statement/page';
import { statementSheets } from '../../../text/statement/workbook';
import type { Voice } from '../../../text/voice';
import { themes } from '../../../ui/theme';
import { useLongShare } from '../../shared/useLongShare';
import { useShare, useShareText } from '../../shared/useShare';

/** Whose and when, in what any file system takes. */
function fileTag({ subject, days }: StatementRequest, nameOf: Voice['nameOf']): string {
  const whose = subject.of === 'player' ? nameOf(subject.playerId) : subject.of;
  return [...(whose.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []), days.from, 'to', days.to].join('-');
}

/** The forms in which a statement leaves. Show `progress` in place of the button. */
export function useStatementShare(request: StatementRequest) {
  const book = useStatementExport();
  const nameOf = useNameOf();
  const sharedVoice = useSharedVoice();
  const isSample = useIsSample();
  const share = useShare();
  const { run, progress } = useLongShare(t`Gathering the entries`);
  const text = useShareText(async (latest) => statementText(await book.itemised(request), latest));

  const tag = fileTag(request, nameOf);
  const name = `rummy-statement-${tag}`;
  const letterhead = (voice: Voice) => ({
    source: isSample
      ? voice.i18n._(msg`Sample · These players and amounts are made up.`)
      : voice.bookName,
    colors: themes.light.colors,
  });
  const shareAs = {
    text,
    csv: () => share.csv(name, async () => statementRows(await book.figures(request), nameOf)),
    entries: () =>
      run(async (onProgress) =>
        shareCsv(`rummy-entries-${tag}`, await book.entriesCsv(request, nameOf, onProgress)),
      ),
    pdf: () =>
      run(async (onProgress) => {
        const statement = await book.itemised(request, { onProgress });
        const voice = await sharedVoice();
        await sharePdf(name, statementPage(statement, letterhead(voice), voice));
      }),
    excel: () =>
      run(async (onProgress) => {
        const statement = await book.itemised(request, { onProgress, listsEveryone: true });
        const voice = await sharedVoice();
        await shareWorkbook(name, statementSheets(statement, letterhead(voice), voice));
      }),
  };
  return { shareAs, progress };
}
