import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { serve } from '../../bin/serve';
import { Device } from '../../e2e/support/device';
import { ensureBrowser } from '../../scripts/browser';
import { main } from '../../scripts/tools';
import { buildWebIfChanged } from '../../scripts/web-build';
import { fuzzBackups } from '../fuzz/backups';
import { fuzzSheets } from '../fuzz/sheets';
import { simulate } from '../simulation/simulate';
import { Tally } from '../simulation/tally';
import { soakFirefox } from './firefox';
import { killRepeatedly } from './kills';
import { soakLanguages } from './languages';
import { soakScreens } from './screens';

const IN_FULL = {
  'firefox-rounds': 12,
  actions: 1_000_000,
  backups: 50_000,
  sheets: 10_000,
  kills: 200,
  tours: 1,
  steps: 50_000,
  'ios-steps': 10_000,
  'android-steps': 10_000,
};

/** Each seed begins with an empty book, so that audits and restarts stay quick. */
const ACTIONS_A_SEED = 2000;
const FILES_A_SEED = 500;
const SEEDS_A_LINE = 25;

/** Naming any count leaves out the parts that are not named. */
function readOptions() {
  const names = ['seed', 'jobs', ...Object.keys(IN_FULL)];
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' }]));
  const given = Object.entries(parseArgs({ options }).values).map(([name, text]) => {
    if (!/^\d{1,9}$/.test(text)) throw new Error(`--${name} takes a whole number, not "${text}".`);
    return [name, Number(text)];
  });
  const {
    seed = Date.now() % 1e9,
    jobs = availableParallelism(),
    ...counts
  } = Object.fromEntries(given);
  return { seed, jobs, ...(Object.keys(counts).length > 0 ? counts : IN_FULL) };
}

const seconds = (since) => `${Math.round((Date.now() - since) / 1000)} s`;

/** Gives `run` one seed after another, and how much is left to do, until it has done `count`. */
async function overSeeds(what, first, count, run) {
  const started = Date.now();
  for (let done = 0, seed = first; done < count; seed += 1) {
    done += await run(seed, count - done);
    if ((seed - first + 1) % SEEDS_A_LINE === 0 || done >= count) {
      console.log(`${done} ${what}, seeds ${first} to ${seed}, ${seconds(started)}`);
    }
  }
}

async function soakActions({ seed: first, actions }) {
  const tally = new Tally();
  await overSeeds('actions', first, actions, async (seed, left) => {
    const { actionsRun } = await simulate(seed, Math.min(ACTIONS_A_SEED, left), tally);
    return actionsRun;
  });
  console.table(tally.actions);
  console.table(tally.events);
}

async function soakFiles(what, fuzz, { seed: first, [what]: count }) {
  const tally = new Tally();
  await overSeeds(what, first, count, (seed, left) =>
    fuzz(seed, Math.min(FILES_A_SEED, left), tally),
  );
  console.table(tally.events);
}

async function soakKills({ seed, kills }) {
  await buildWebIfChanged();
  const server = await serve('dist', 0);
  const options = {
    executablePath: ensureBrowser(),
    baseURL: `http://localhost:${server.address().port}`,
    viewport: { width: 360, height: 640 },
    serviceWorkers: 'block',
  };
  const pageErrors = [];
  const device = new Device(options, (error) => pageErrors.push(error));
  const started = Date.now();
  function onKill(done) {
    if (pageErrors.length > 0) throw pageErrors[0];
    if (done % 10 === 0 || done === kills) console.log(`${done} kills, ${seconds(started)}`);
  }
  try {
    console.table(await killRepeatedly(device, { seed, kills, onKill }));
  } finally {
    await device.dispose();
    server.close();
  }
}

main(async () => {
  const options = readOptions();
  console.log(`Seed ${options.seed}`);
  if (options['firefox-rounds'] > 0) await soakFirefox(options.seed, options['firefox-rounds']);
  if (options.actions > 0) await soakActions(options);
  if (options.backups > 0) await soakFiles('backups', fuzzBackups, options);
  if (options.sheets > 0) await soakFiles('sheets', fuzzSheets, options);
  if (options.kills > 0) await soakKills(options);
  if (options.tours > 0) await soakLanguages(options);
  await soakScreens(options);
  console.log('No fault was found.');
});
