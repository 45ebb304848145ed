import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { StoreName } from '../../src/domain/premium/api';
import { type Config, readConfig } from '../src/config';
import { startServer } from '../src/server';
import type { StoreFetch } from '../src/verifier';
import { createMockApple } from './mockApple';
import { createMockGoogle } from './mockGoogle';

export const DAY = 86_400_000;
export const INSTALL_ID = '3f2b8c1e-7d4a-4e6b-9a55-0c1d2e3f4a5b';

/** Runs before a store answers. It may delay the answer, or give another in its place. */
type Interference = (path: string) => Promise<Response | void> | Response | void;

/** The real backend on a loopback port, with both stores mocked on another. */
export async function startBackend(overrides: Partial<Config> = {}) {
  const expiresAt = Date.now() + 30 * DAY;
  const apple = createMockApple(expiresAt);
  const google = createMockGoogle(expiresAt);
  const stores = { calls: [] as string[], interfere: undefined as Interference | undefined };

  const mocks = new Hono()
    .use(async (c, next) => {
      stores.calls.push(c.req.path);
      return (await stores.interfere?.(c.req.path)) ?? next();
    })
    .route('/', apple.routes)
    .route('/', google.routes)
    .onError((_error, c) => c.json({}, 401));
  const mockServer = serve({ fetch: mocks.fetch, hostname: '127.0.0.1', port: 0 }) as Server;
  await once(mockServer, 'listening');
  const { port } = mockServer.address() as AddressInfo;

  // Whatever host a library names becomes a path on the mock, so no request can leave loopback.
  const toMocks: StoreFetch = (url, init) => {
    const { host, pathname, search } = new URL(url);
    const local = `http://127.0.0.1:${port}/${host}${pathname}${search}`;
    return fetch(local, { ...init, redirect: 'error' });
  };

  const logs: Record<string, unknown>[] = [];
  const config = {
    ...readConfig({ PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000' }),
    apple: apple.config,
    google: google.config,
    ...overrides,
  };
  const server = await startServer(config, toMocks, (entry) => logs.push(entry));

  async function verify(store: StoreName, token: string) {
    const response = await fetch(`${server.url}/v1/entitlement`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ installId: INSTALL_ID, store, token }),
    });
    return { status: response.status, body: await response.json() };
  }

  async function close() {
    await server.close();
    mockServer.closeAllConnections();
    await new Promise((resolve) => mockServer.close(resolve));
  }

  return { url: server.url, expiresAt, apple, google, stores, logs, verify, close };
}
