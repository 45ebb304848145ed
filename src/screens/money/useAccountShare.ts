import { t } from '@lingui/core/macro';

import { dayOf } from '../../domain/days';
import { EVERY_DAY } from '../../domain/periods';
import type { Subject } from '../../domain/statement/figures';
import { now } from '../../state/clock';
import { useNameOf } from '../../state/queries/players';
import { useStatementExport } from '../../state/queries/statement';
import { shareCsv } from '../../state/shareCsv';
import { statementText } from '../../text/statement/chat';
import type { Voice } from '../../text/voice';
import { useLongShare } from '../shared/useLongShare';

const CSV_NAMES = { book: 'rummy-ledger', player: 'rummy-statement', fund: 'rummy-welfare' };

/** Shares a statement with no period to choose. Show `progress` in place of the footer. */
export function useAccountShare(subject: Subject) {
  const book = useStatementExport();
  const nameOf = useNameOf();
  const { run, progress } = useLongShare(t`Gathering the entries`);
  return {
    recentText: async (voice: Voice) =>
      statementText(await book.recent(subject, dayOf(now())), voice),
    everyEntry: () =>
      run(async (onProgress) => {
        const request = { subject, days: EVERY_DAY, today: dayOf(now()) };
        await shareCsv(CSV_NAMES[subject.of], await book.entriesCsv(request, nameOf, onProgress));
      }),
    progress,
  };
}
