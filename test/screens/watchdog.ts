import { Worker } from 'node:worker_threads';

import { FROZEN_AFTER_MS } from './simulate';

const WATCHER = `
  let timer;
  require('node:worker_threads').parentPort.on('message', (report) => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      require('node:fs').writeSync(2, report + '\\n');
      process.kill(process.pid, 'SIGKILL');
    }, ${FROZEN_AFTER_MS});
  });`;

/**
 * Under Jest the app shares the test's thread, so no timeout there can end an endless loop. Another
 * thread prints the last report that it was given and ends the process, which fails the suite.
 */
export function startWatchdog() {
  const worker = new Worker(WATCHER, { eval: true });
  return { feed: (report: string) => worker.postMessage(report), stop: () => worker.terminate() };
}
