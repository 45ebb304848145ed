import { join } from 'node:path';

import type { Page } from '@playwright/test';
import { build } from 'esbuild';

import { auditedBook } from '../../e2e/support/book';
import { ACTION_MODULES } from './coverage';
import { type Driver, FROZEN, FROZEN_AFTER_MS } from './simulate';

async function bundleProbe(seed: number) {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'inPage.ts')],
    bundle: true,
    minify: true,
    write: false,
    // The same functions for addresses, without React Native.
    alias: { '@react-navigation/native': '@react-navigation/core' },
    external: ['timers', 'util'],
    define: {
      SEED: String(seed),
      ACTION_MODULES: JSON.stringify(ACTION_MODULES),
      'process.env.EXPO_BASE_URL': '""',
    },
  });
  return `if (window === top && location.host) { ${outputFiles[0].text} }`;
}

/** A page that is stuck in a loop answers nothing, not even a press. */
function unlessFrozen<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(FROZEN)), FROZEN_AFTER_MS);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Drives the browser build as it is shipped, with real presses and keys. */
export async function chromiumDriver(page: Page, seed: number): Promise<Driver> {
  await page.addInitScript(await bundleProbe(seed));
  page.on('dialog', (beforeUnload) => beforeUnload.accept());
  const session = await page.context().newCDPSession(page);
  const send = (method, params) => unlessFrozen(session.send(method, params));

  async function inPage(method: string, input?: unknown) {
    const call = `simulator.${method}(${JSON.stringify(input)})`;
    const { result, exceptionDetails } = await send('Runtime.evaluate', {
      expression: `Promise.resolve(${call}).then(JSON.stringify)`,
      awaitPromise: true,
    });
    if (exceptionDetails) throw new Error(result.description);
    return result.value && JSON.parse(result.value);
  }

  let spot: { x: number; y: number };
  async function press() {
    const mouse = (type) =>
      send('Input.dispatchMouseEvent', { type, ...spot, button: 'left', clickCount: 1 });
    await Promise.all([mouse('mousePressed'), mouse('mouseReleased')]);
  }

  return {
    option: 'steps',
    routes: () => inPage('routes'),
    open: (address) => (address ? page.goto(address) : page.reload()),
    async tap({ index }) {
      spot = await inPage('aimAt', index);
      await press();
    },
    tapAgain: press,
    async type({ index, inputMode }, text, submits) {
      if (inputMode === 'date') return inPage('pickDay', { index, text });
      await inPage('select', index);
      await send('Input.insertText', { text });
      if (submits) await unlessFrozen(page.keyboard.press('Enter'));
    },
    back: async () => (await inPage('travel', -1)).needsLoad && page.goBack(),
    forward: async () => (await inPage('travel', 1)).needsLoad && page.goForward(),
    lookAfter: (pause) => inPage('lookAfter', pause),
    readBook: () => auditedBook(page),
  };
}
