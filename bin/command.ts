import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { serve } from './serve';

const DEFAULT_PORT = 4713;
const DIST = join(__dirname, '..', 'dist');

const HELP = `Usage: rummy-ledger [--port <number>]

Serves Rummy Score Ledger to a browser on this computer.

  -p, --port <number>  the port to listen on (default ${DEFAULT_PORT})
  -h, --help           show this help

The browser keeps your games under the address, so use the same port every time.`;

function readPort(text: string): number {
  const port = Number(text);
  if (/^\d+$/.test(text) && port >= 1 && port <= 65535) return port;
  throw new Error(`--port takes a whole number from 1 to 65535, not "${text}".`);
}

function explain(error: NodeJS.ErrnoException, port: number): string {
  if (error.code !== 'EADDRINUSE') return `Cannot listen on port ${port}: ${error.message}`;
  return `Port ${port} is already in use.
If Rummy Score Ledger is running, open http://localhost:${port}. Otherwise stop the program that holds the port.
No other port was tried: the browser keeps your games under the address, so the app would look empty there.`;
}

async function start(prepare?: () => Promise<void>): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', short: 'p', default: String(DEFAULT_PORT) },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(HELP);

  const port = readPort(values.port);
  const listen = () =>
    serve(DIST, port).catch((error: NodeJS.ErrnoException) => {
      throw new Error(explain(error, port));
    });
  if (prepare) {
    // A taken port is refused before the wait for a build, and before dist/ is replaced under it.
    (await listen()).close();
    await prepare();
  }
  if (!existsSync(join(DIST, 'index.html'))) {
    throw new Error(`There is no build in ${DIST}. Run "npm run build" first.`);
  }
  await listen();
  console.log(`Rummy Score Ledger is at http://localhost:${port} (Ctrl+C stops it)`);
}

/** Reads the command line and serves dist/, once `prepare` has brought it up to date. */
export const runCommand = (prepare?: () => Promise<void>): Promise<void> =>
  start(prepare).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
