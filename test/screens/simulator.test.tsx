import { rmSync, writeFileSync } from 'node:fs';

import { ROOT } from '../setup/expo-file-system';
import { describeCoverage, neverReached } from './coverage';
import { phoneDriver } from './phone';
import { SHORT_RUN, simulateScreens } from './simulate';
import { startWatchdog } from './watchdog';

/** The soak runs this file for each of its seeds, and judges what they reach together. */
const soak = process.env.SOAK_RUN && JSON.parse(process.env.SOAK_RUN);
/** Each step has a limit of its own. */
const NO_LIMIT = 2 ** 31 - 1;

const watchdog = startWatchdog();

afterAll(async () => {
  await watchdog.stop();
  rmSync(ROOT, { recursive: true });
});

test(
  'a simulated scorekeeper reaches every screen and action, and meets no fault',
  async () => {
    const run = { ...(soak || SHORT_RUN), onStep: watchdog.feed };
    const coverage = await simulateScreens(phoneDriver(run.seed), run);
    if (soak) return writeFileSync(soak.coverageFile, JSON.stringify(coverage));
    console.log(`Reached: ${describeCoverage(coverage)}`);
    expect(neverReached(coverage)).toEqual([]);
  },
  NO_LIMIT,
);
