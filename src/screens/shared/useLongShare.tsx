import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';

import type { OnProgress } from '../../actions/exportGames';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';

/** The bar moves in this many steps, since each one renders the screen. */
const STEPS = 25;

/** Runs one job of sharing at a time. Show `progress`: it is set during a long one. */
export function useLongShare(label: string) {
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
    }).catch(() => job.isCancelled || showToast(t`That could not be shared. Try again.`));
    running.current = null;
    setFraction(null);
  }

  return {
    run,
    progress: fraction !== null && (
      <Inline>
        <Stack fill gap="xs">
          <Text variant="label">{label}</Text>
          <ProgressBar label={label} value={fraction} testID="export-progress" />
        </Stack>
        <Button small variant="quiet" label={t`Cancel`} testID="cancel" onPress={cancel} />
      </Inline>
    ),
  };
}
