import { useEffect, useRef, useState } from 'react';

import { rangeText } from '../../domain/reports/games';
import { useGamesExport, type GameFilter, type OnProgress } from '../../state/history';
import { useNameOf } from '../../state/players';
import { useMoney } from '../../state/settings';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useShare } from './useShare';

/** The bar moves in this many steps, since each one renders the screen. */
const STEPS = 25;

/** Shares any number of games, one job at a time. Show `progress`: it is set during a long one. */
export function useShareGames() {
  const games = useGamesExport();
  const share = useShare();
  const voice = { nameOf: useNameOf(), currency: useMoney().currency };
  const [fraction, setFraction] = useState<number | null>(null);
  const running = useRef<{ isCancelled: boolean }>(null);

  function cancel() {
    if (running.current) running.current.isCancelled = true;
  }
  useEffect(() => cancel, []);

  async function run(work: (onProgress: OnProgress) => Promise<void>) {
    if (running.current) return;
    const job = (running.current = { isCancelled: false });
    await work((done) => {
      if (job.isCancelled) throw new Error('Cancelled');
      setFraction(done < 1 ? Math.floor(done * STEPS) / STEPS : null);
    }).catch(() => job.isCancelled || showToast('That could not be shared. Try again.'));
    running.current = null;
    setFraction(null);
  }

  return {
    text: (range: string, filter: GameFilter) =>
      run(async (onProgress) => {
        const played = await games.played(await games.idsOf(filter), onProgress);
        await share.text((words) => rangeText(range, played, words));
      }),
    csv: (name: string, chosen: GameFilter | string[]) =>
      run(async (onProgress) => {
        const ids = Array.isArray(chosen) ? chosen : await games.idsOf(chosen);
        await games.shareCsv(name, ids, voice, onProgress);
      }),
    progress: fraction !== null && (
      <Inline>
        <Stack fill gap="xs">
          <Text variant="label">Gathering the games</Text>
          <ProgressBar label="Gathering the games" value={fraction} testID="export-progress" />
        </Stack>
        <Button small variant="quiet" label="Cancel" testID="cancel" onPress={cancel} />
      </Inline>
    ),
  };
}
