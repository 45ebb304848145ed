import * as v from 'valibot';

import { PlansResponseSchema } from '../../src/domain/premium/api';
import { INSTALL_ID, startBackend } from '../test/backend';
import { parseNetwork } from './clientKey';

let backend;
afterEach(() => backend.close());

const get = (path, headers = {}) => fetch(backend.url + path, { headers });
const post = (body, init = {}) =>
  fetch(`${backend.url}/v1/entitlement`, { method: 'POST', body, ...init });

it('reports its health and lists the plans', async () => {
  backend = await startBackend();
  expect(await (await get('/healthz')).json()).toEqual({ ok: true });
  const { plans } = v.parse(PlansResponseSchema, await (await get('/v1/plans')).json());
  expect(plans.map((plan) => plan.period)).toEqual(['year', 'month']);
  expect((await get('/v1/games')).status).toBe(404);
});

it('names what is wrong with a request', async () => {
  backend = await startBackend();
  const good = { installId: INSTALL_ID, store: 'google', token: 'a' };
  for (const [body, message] of [
    ['', 'A JSON object is required.'],
    ['{', 'A JSON object is required.'],
    ['null', 'A JSON object is required.'],
    [JSON.stringify({ ...good, installId: 'me' }), 'installId must be a UUID.'],
    [JSON.stringify({ ...good, store: 'amazon' }), 'store must be "apple" or "google".'],
    [JSON.stringify({ ...good, token: undefined }), 'token is required.'],
    [JSON.stringify({ ...good, token: '' }), 'token must not be empty.'],
  ]) {
    const response = await post(body);
    expect([response.status, await response.json()]).toEqual([
      400,
      { error: 'bad-request', message },
    ]);
  }
  expect(backend.stores.calls).toEqual([]);
});

it('refuses a large body, whether or not it declares its length', async () => {
  backend = await startBackend();
  const large = 'x'.repeat(16 * 1024 + 1);
  const streamed = (text) => post(new Blob([text]).stream(), { duplex: 'half' });
  expect((await post(large)).status).toBe(413);
  expect((await streamed(large)).status).toBe(413);
  const { token } = backend.google.sell();
  const small = JSON.stringify({ installId: INSTALL_ID, store: 'google', token });
  expect((await streamed(small)).status).toBe(200);
});

it.each([
  ['apple', 'google'],
  ['google', 'apple'],
])('answers 503 for %s without credentials, and still serves %s', async (off, on) => {
  backend = await startBackend({ [off]: undefined });
  expect((await backend.verify(off, backend[off].sell().token)).status).toBe(503);
  expect(backend.stores.calls).toEqual([]);
  expect((await backend.verify(on, backend[on].sell().token)).status).toBe(200);
});

describe('the rate limit', () => {
  const statuses = async (...forwarded) => {
    const seen = [];
    for (const header of forwarded) {
      seen.push((await get('/v1/plans', { 'X-Forwarded-For': header })).status);
    }
    return seen;
  };

  it('ignores X-Forwarded-For by default, says when to return, and spares /healthz', async () => {
    backend = await startBackend({ requestsPerMinute: 2 });
    expect(await statuses('192.0.2.1', '192.0.2.2', '192.0.2.3')).toEqual([200, 200, 429]);
    const refused = await post('{}');
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await get('/healthz')).status).toBe(200);
  });

  it('counts each client of a trusted proxy apart, whatever they put before', async () => {
    const trustedProxies = [parseNetwork('127.0.0.1')];
    backend = await startBackend({ requestsPerMinute: 1, trustedProxies });
    expect(await statuses('192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1')).toEqual([
      200, 200, 429,
    ]);
  });
});

it('logs each outcome, and no token or install id', async () => {
  backend = await startBackend();
  const apple = backend.apple.sell().token;
  const google = backend.google.sell({ isAcknowledged: true }).token;
  await backend.verify('apple', apple);
  await backend.verify('google', google);
  await backend.verify('google', `${google}-unknown`);
  await post(`{"token": "${google}`);
  await get(`/v1/${google}`);
  backend.stores.interfere = () => new Response(`${apple} ${google}`, { status: 500 });
  await backend.verify('apple', apple);
  await backend.verify('google', google);

  expect(backend.logs.map((entry) => entry.status)).toEqual([200, 200, 422, 400, 404, 502, 502]);
  expect(backend.logs.at(-1)).toMatchObject({ route: '/v1/entitlement', cause: 'status 500' });
  for (const secret of [apple.slice(-30), google, INSTALL_ID]) {
    expect(JSON.stringify(backend.logs)).not.toContain(secret);
  }
});

it('finishes the verification in flight when it closes', async () => {
  backend = await startBackend();
  let closed;
  backend.stores.interfere = () => {
    closed = backend.close();
  };
  const { body } = await backend.verify('apple', backend.apple.sell().token);
  expect(body.isPremium).toBe(true);
  await closed;
});
