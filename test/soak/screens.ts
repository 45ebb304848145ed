import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { chromium } from '@playwright/test';

import { serve } from '../../bin/serve';
import playwright from '../../playwright.config';
import { ensureBrowser } from '../../scripts/browser';
import { OFFLINE, ROOT } from '../../scripts/tools';
import { buildWebIfChanged } from '../../scripts/web-build';
import { chromiumDriver } from '../screens/chromium';
import { type Coverage, describeCoverage, neverReached } from '../screens/coverage';
import { type Run, simulateScreens } from '../screens/simulate';

/** Each seed begins with an empty book, so that a replay is short. */
const STEPS_A_SEED = 2000;

async function inChromium(run: Run): Promise<Coverage> {
  const server = await serve('dist', 0);
  const browser = await chromium.launch({ executablePath: ensureBrowser() });
  try {
    const baseURL = `http://localhost:${server.address().port}`;
    const page = await browser.newPage({ ...playwright.use, baseURL });
    return await simulateScreens(await chromiumDriver(page, run.seed), run);
  } finally {
    await browser.close();
    server.close();
  }
}

const underJest = (preset: string) => async (run: Run) => {
  const folder = mkdtempSync(join(tmpdir(), 'rummy-soak-'));
  const coverageFile = join(folder, 'coverage.json');
  const env = { ...process.env, ...OFFLINE, SOAK_RUN: JSON.stringify({ ...run, coverageFile }) };
  const args = ['--runInBand', '--selectProjects', preset, '--', 'test/screens/simulator'];
  try {
    const jest = require.resolve('jest/bin/jest');
    await promisify(execFile)(process.execPath, [jest, ...args], { cwd: ROOT, env });
    return JSON.parse(readFileSync(coverageFile, 'utf8'));
  } finally {
    rmSync(folder, { recursive: true });
  }
};

/** By the option that counts each one's steps. */
const DRIVERS = {
  'ios-steps': underJest('ios'),
  'android-steps': underJest('android'),
  steps: inChromium,
};

/** Runs `jobs` seeds at a time. It goes on after a fault, so that one run shows them all. */
export async function soakScreens(options) {
  if (options.steps > 0) await buildWebIfChanged();
  const runs = Object.keys(DRIVERS).flatMap((option) =>
    Array.from({ length: Math.ceil((options[option] ?? 0) / STEPS_A_SEED) }, (_, place) => ({
      option,
      seed: options.seed + place,
      steps: Math.min(STEPS_A_SEED, options[option] - place * STEPS_A_SEED),
    })),
  );
  const reached: Record<string, Coverage> = {};
  const faults: string[] = [];

  async function work() {
    while (runs.length > 0) {
      const { option, ...run } = runs.shift()!;
      const name = `--seed ${run.seed} --${option} ${run.steps}`;
      const started = Date.now();
      try {
        for (const [what, count] of Object.entries(await DRIVERS[option](run))) {
          (reached[option] ??= {})[what] = (reached[option][what] ?? 0) + count;
        }
        console.log(`${name}: ${Math.round((Date.now() - started) / 1000)} s`);
      } catch (error) {
        console.error(error.message);
        faults.push(`${name} met a fault.`);
      }
    }
  }
  await Promise.all(Array.from({ length: Math.max(1, options.jobs) }, work));

  for (const [option, coverage] of Object.entries(reached)) {
    console.log(`--${option} reached: ${describeCoverage(coverage)}`);
    const missed = neverReached(coverage);
    // A replay is too short to reach everything.
    if (missed.length > 0 && options[option] >= 2 * STEPS_A_SEED) {
      faults.push(`--${option} never reached ${missed.join(', ')}.`);
    }
  }
  if (faults.length > 0) throw new Error(faults.join('\n'));
}
