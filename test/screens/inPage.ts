// Bundled by chromium.ts, and run in each page before the app's own build.
import { install } from '@sinonjs/fake-timers';

import { ROUTE_NAMES, stackAt } from '../../src/screens/linking';
import { FIRST_MOMENT, type Pause, Probe, seededBytes } from './probe';
import { readTree } from './view';

declare const SEED: number;
declare const ACTION_MODULES: { exports: string[]; actions: string[] }[];

/** Has `listener` told of each call of a method, with what it gave. */
function afterEachCall(owner: object, method: string, listener) {
  const original = owner[method];
  owner[method] = function (...input) {
    const output = original.apply(this, input);
    listener(output, ...input);
    return output;
  };
}

const nextEvent = (target: EventTarget, ...types: string[]) =>
  new Promise((heard) => types.forEach((t) => target.addEventListener(t, heard, { once: true })));

const requestFrame = requestAnimationFrame.bind(window);
const nextFrame = () => new Promise(requestFrame);
const { port1, port2 } = new MessageChannel();
const postTask = port2.postMessage.bind(port2, null);
port1.start();

const { now = FIRST_MOMENT, loads = 0 } = JSON.parse(sessionStorage.simulator ?? '{}');
const clock = install({
  now,
  toFake: [
    'Date',
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'requestAnimationFrame',
    'cancelAnimationFrame',
  ],
});
performance.now = () => clock.now - now;
crypto.getRandomValues = seededBytes(SEED * 10_000 + loads);
addEventListener('pagehide', () => {
  sessionStorage.simulator = JSON.stringify({ now: clock.now, loads: loads + 1 });
});

const probe = new Probe({
  async turn(work) {
    work();
    postTask();
    await nextEvent(port1, 'message');
  },
  // Hours pass as on a sleeping device, where an interval fires once.
  advanceClock: (ms) => (ms > 60_000 ? clock.jump(ms) : clock.tick(ms)),
  countTimers: clock.countTimers,
});

function watchErrors() {
  const threw = (...causes) =>
    probe.note({ kind: 'threw', text: causes.map((cause) => cause?.stack ?? cause).join(' ') });
  console.error = threw;
  addEventListener('error', ({ error, message }) => threw(error ?? message));
  addEventListener('unhandledrejection', ({ reason }) => threw(reason));
}

/** Follows expo-sqlite's messages to its worker. */
function watchSqlite() {
  const connections = new Map<number, { file: string; isNew: boolean }>();
  const calls = new Map<number, (answer: MessageEvent) => void>();

  function follow({ type, data }) {
    const { nativeDatabaseId: id, databasePath: file, source: script } = data;
    if (type === 'open') connections.set(id, { file: file.replace('./', ''), isNew: true });
    // That is the spare copy, which no screen reads.
    if (type === 'backupDatabase') connections.delete(data.destNativeDatabaseId);
    const connection = connections.get(id);
    if (type !== 'exec' || !connection) return;
    if (connection.isNew) probe.note({ kind: 'opened', file: connection.file });
    connection.isNew = false;
    probe.note({ kind: 'executed', file: connection.file, script });
  }

  window.Worker = class extends Worker {
    addEventListener(type, listener, options) {
      if (options?.once) return super.addEventListener(type, listener, options);
      (this.listeners ??= []).push(listener);
      super.addEventListener(type, (answer) => calls.get(answer.data.id)(answer));
    }

    postMessage(call) {
      super.postMessage(call);
      // Any other worker is an action's, which is waited for as a whole.
      if (!this.listeners) return;
      let answer;
      probe.waitFor(new Promise((heard) => calls.set(call.id, heard)).then((it) => (answer = it)));
      probe.holdAnswer(() => {
        calls.delete(call.id);
        const sql = call.data.source?.slice(0, 200);
        if (!answer.data.error) follow(call);
        // A browser's file has no log, so the app does not mind if a read holds that up.
        else if (!sql?.startsWith('pragma wal_checkpoint')) console.error(answer.data.error, sql);
        for (const listener of this.listeners) listener(answer);
      });
    }
  };
}

/** The build has no paths, so a module of actions is known by the names that it exports. */
function watchActions() {
  const byExports = new Map(ACTION_MODULES.map((one) => [one.exports.sort().join(), one.actions]));
  const watched =
    (factory) =>
    (global, require, importDefault, importAll, module, ...rest) => {
      factory(global, require, importDefault, importAll, module, ...rest);
      const actions = byExports.get(
        Object.keys(module.exports ?? {})
          .sort()
          .join(),
      );
      if (actions) module.exports = probe.watchActions(module.exports, actions);
    };
  let define;
  // Metro's runtime sets this, and every module is defined through it.
  Object.defineProperty(window, '__d', {
    get: () => define,
    set: (metro) => (define = (factory, ...rest) => metro(watched(factory), ...rest)),
  });
}

function watchRealTime() {
  afterEachCall(MessagePort.prototype, 'postMessage', probe.stir);
  afterEachCall(window, 'postMessage', probe.stir);
  afterEachCall(history, 'go', (_, steps) => {
    if (entryAt(steps)?.sameDocument) probe.waitFor(nextEvent(window, 'popstate'));
  });
  afterEachCall(HTMLHeadElement.prototype, 'appendChild', (node) => {
    if (node.src) probe.waitFor(nextEvent(node, 'load', 'error'));
  });

  function follow(output) {
    if (output instanceof Promise) probe.waitFor(output);
    else if (output?.next) afterEachCall(output, 'next', follow);
  }
  const files = [FileSystemDirectoryHandle, FileSystemFileHandle, FileSystemWritableFileStream];
  for (const { prototype } of [...files, StorageManager, Blob]) {
    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
      if (value && name !== 'constructor') afterEachCall(prototype, name, follow);
    }
  }
}

/** Stands in for the share sheet, and offers the last backup that was saved to the file picker. */
function watchSharing() {
  navigator.share = async ({ text }) => probe.note({ kind: 'shared', text });
  HTMLAnchorElement.prototype.click = () => undefined;
  const picked = new DataTransfer();
  afterEachCall(URL, 'createObjectURL', (_, blob) => {
    if (blob.type !== 'application/zip' || blob instanceof File) return;
    picked.items.clear();
    picked.items.add(new File([blob], 'backup.zip', blob));
  });
  function pick({ target }) {
    if (target.type !== 'file') return;
    target.files = picked.files;
    target.dispatchEvent(new Event(picked.files.length > 0 ? 'change' : 'cancel'));
  }
  addEventListener('click', pick, { capture: true });
}

const entryAt = (steps: number) => navigation.entries()[navigation.currentEntry.index + steps];

const isDrawn = (element: Element) =>
  element.checkVisibility() || getComputedStyle(element).display === 'contents';

const DOM = {
  childrenOf: (element: Element) =>
    Array.from(element.childNodes, (node) => (node instanceof Element ? node : node.textContent)),
  describe(element: HTMLElement) {
    const attribute = (name: string) => element.getAttribute(name) ?? undefined;
    const is = (state: string) => attribute(`aria-${state}`) === 'true';
    const isField = element.matches('input, textarea');
    return {
      testID: attribute('data-testid'),
      role: isField ? 'textbox' : attribute('role'),
      label: attribute('aria-label'),
      ...(isField && { value: element.value, inputMode: element.inputMode || element.type }),
      isChecked: is('checked'),
      isDisabled: is('disabled'),
      isOverlay: is('modal'),
      isHidden: is('hidden') || element.inert || !isDrawn(element),
    };
  },
};

const STARTING = { ms: 1, answers: Infinity };

let shown: HTMLElement[] = [];

const simulator = {
  routes: () => ROUTE_NAMES,

  async lookAfter(pause: Pause) {
    // The app's clock must not move by how long SQLite takes to load.
    await window.earlyWorker;
    await probe.run(pause);
    // Opening also waits for things that are not watched, such as the last page's lock.
    while (!document.querySelector('[role=main]'))
      await nextFrame().then(() => probe.run(STARTING));
    const { nodes, ...tree } = readTree(document.body, DOM);
    shown = nodes;
    const address = location.pathname + location.search;
    const { name: route, params = {} } = stackAt(address).routes.at(-1);
    return { ...tree, ...probe.report(), address, route, params };
  },

  /** Brings an item into view, and gives its middle. */
  async aimAt(index: number) {
    const box = () => shown[index].getBoundingClientRect();
    const before = box();
    shown[index].scrollIntoView({ block: 'nearest', inline: 'nearest', behavior: 'instant' });
    if (box().x !== before.x || box().y !== before.y) await nextFrame();
    const { x, y, width, height } = box();
    return { x: x + width / 2, y: y + height / 2 };
  },

  select(index: number) {
    shown[index].focus();
    shown[index].select();
  },

  /** A date field takes no inserted text. React has a setter of its own, which would hide the change. */
  pickDay({ index, text }) {
    Reflect.set(HTMLInputElement.prototype, 'value', text, shown[index]);
    shown[index].dispatchEvent(new Event('input', { bubbles: true }));
  },

  /** Moves through the history, unless that means loading a page, which is the driver's to do. */
  travel(steps: number) {
    const entry = entryAt(steps);
    if (entry?.sameDocument) history.go(steps);
    // A write whose answer is still held would be lost to the mirror.
    return { needsLoad: entry?.sameDocument === false && !probe.isWaiting() };
  },
};

watchErrors();
watchSqlite();
watchActions();
watchRealTime();
watchSharing();
Object.assign(window, { simulator });
