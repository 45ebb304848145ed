import type { Log } from './app';
import { readConfig } from './config';
import { startServer } from './server';

const log: Log = (entry) =>
  process.stdout.write(`${JSON.stringify({ time: new Date().toISOString(), ...entry })}\n`);

async function main() {
  const config = readConfig(process.env);
  const server = await startServer(config, fetch, log);
  // npm passes on a Ctrl-C that the terminal has sent already, so a second signal is expected.
  await new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    log({ event: 'listening', url: server.url, apple: !!config.apple, google: !!config.google });
  });
  await server.close();
  log({ event: 'stopped' });
}

main().catch((error: Error) => {
  process.stderr.write(`The server cannot start.\n${error.message}\n`);
  process.exitCode = 1;
});
