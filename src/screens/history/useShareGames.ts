import { t } from '@lingui/core/macro';

import { rangeText } from '../../text/reports/games';
import type { Voice } from '../../text/voice';
import { useGamesExport, type GameFilter } from '../../state/queries/history';
import { useVoice } from '../../state/queries/voice';
import { useLongShare } from '../shared/useLongShare';
import { useShare } from '../shared/useShare';

/** Shares any number of games. Show `progress`: it is set during a long job. */
export function useShareGames() {
  const games = useGamesExport();
  const share = useShare();
  const voice = useVoice();
  const { run, progress } = useLongShare(t`Gathering the games`);
  return {
    text: (range: (voice: Voice) => string, filter: GameFilter) =>
      run(async (onProgress) => {
        const summary = await games.summary(await games.idsOf(filter), onProgress);
        await share.text((words) => rangeText(range(words), summary, words));
      }),
    csv: (name: string, chosen: GameFilter | string[]) =>
      run(async (onProgress) => {
        const ids = Array.isArray(chosen) ? chosen : await games.idsOf(chosen);
        await games.shareCsv(name, ids, voice, onProgress);
      }),
    progress,
  };
}
