import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp, type Log } from './app';
import { createAppleVerifier } from './apple';
import type { Config } from './config';
import { createGoogleVerifier } from './google';
import { type StoreFetch, withDeadline } from './verifier';

const TIMEOUTS = {
  requestTimeout: 10_000,
  connectionsCheckingInterval: 2000,
  // Longer than the minute for which load balancers commonly keep an idle connection.
  keepAliveTimeout: 65_000,
};

/** Stops listening, and gives the requests in flight `limitMs` to finish. */
async function drain(server: Server, limitMs: number) {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => server.closeAllConnections(), limitMs);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(cutOff);
}

export async function startServer(config: Config, storeFetch: StoreFetch, log: Log) {
  const { apple, google, storeTimeoutMs } = config;
  // A call is dropped just after its verification's deadline has answered for it.
  const send: StoreFetch = (url, init) =>
    storeFetch(url, { ...init, signal: AbortSignal.timeout(storeTimeoutMs + 100) });
  const app = createApp(
    config,
    {
      apple: apple && withDeadline(createAppleVerifier(apple, send), storeTimeoutMs),
      google: google && withDeadline(createGoogleVerifier(google, send, log), storeTimeoutMs),
    },
    log,
  );

  const listener = getRequestListener(app.fetch);
  const server = createServer(TIMEOUTS, (request, response) => void listener(request, response));
  await once(server.listen(config.port, config.host), 'listening');
  const { address, family, port } = server.address() as AddressInfo;
  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
    close: () => drain(server, storeTimeoutMs + 1000),
  };
}
