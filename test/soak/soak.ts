import { parseArgs } from 'node:util';

import { serve } from '../../bin/serve';
import { Device } from '../../e2e/support/device';
import { ensureBrowser } from '../../scripts/browser';
import { main } from '../../scripts/tools';
import { buildWebIfChanged } from '../../scripts/web-build';
import { simulate } from '../simulation/simulate';
import { Tally } from '../simulation/tally';
import { killRepeatedly } from './kills';

/** Each seed begins with empty books, so that audits and restarts stay quick. */
const ACTIONS_A_SEED = 2000;

function readOptions() {
  const defaults = { actions: 1_000_000, kills: 200, seed: Date.now() % 1e9 };
  const options = Object.fromEntries(
    Object.keys(defaults).map((name) => [name, { type: 'string' }]),
  );
  const given = Object.entries(parseArgs({ options }).values).map(([name, text]) => {
    if (!/^\d{1,9}$/.test(text)) throw new Error(`--${name} takes a whole number, not "${text}".`);
    return [name, Number(text)];
  });
  return { ...defaults, ...Object.fromEntries(given) };
}

const seconds = (since) => `${Math.round((Date.now() - since) / 1000)} s`;

async function soakActions({ seed, actions }) {
  const [started, tally] = [Date.now(), new Tally()];
  for (let done = 0, next = seed; done < actions; next += 1) {
    done += await simulate(next, Math.min(ACTIONS_A_SEED, actions - done), tally);
    if ((next - seed) % 25 === 24 || done >= actions) {
      console.log(`${done} actions, seeds ${seed} to ${next}, ${seconds(started)}`);
    }
  }
  console.table(tally.actions);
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
  console.log(`Seed ${options.seed}: ${options.actions} actions, then ${options.kills} kills`);
  if (options.actions > 0) await soakActions(options);
  if (options.kills > 0) await soakKills(options);
  console.log('Nothing was lost, and nothing was half written.');
});
