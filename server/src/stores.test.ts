import { DAY, startBackend } from '../test/backend';
import { createChain, newSigningKey } from '../test/certificates';

let backend;
beforeAll(async () => (backend = await startBackend()));
afterAll(() => backend.close());
beforeEach(() => Object.assign(backend.stores, { calls: [], interfere: undefined }));

const PAST = Date.now() - DAY;
const SOON = Date.now() + 5 * DAY;
const until = (expiresAt) => ({ status: 200, body: { isPremium: true, expiresAt } });
const FREE = { status: 200, body: { isPremium: false, expiresAt: null } };
const REJECTED = { status: 422, body: { error: 'token-rejected' } };
const FAULT = { status: 502, body: { error: 'store-fault' } };

describe('Apple', () => {
  it.each([
    ['renewed', { expiresDate: SOON }, until(SOON)],
    ['moved to the other plan', { productId: 'premium_monthly', expiresDate: SOON }, until(SOON)],
    ['in grace', { status: 4, expiresDate: PAST, gracePeriodExpiresDate: SOON }, until(SOON)],
    ['past its grace', { status: 4, expiresDate: PAST, gracePeriodExpiresDate: PAST }, FREE],
    ['active but past its date', { expiresDate: PAST }, FREE],
    ['expired', { status: 2, expiresDate: PAST }, FREE],
    ['in billing retry', { status: 3 }, FREE],
    ['revoked', { status: 5, revocationDate: PAST }, FREE],
    ['refunded but still listed as active', { revocationDate: PAST }, FREE],
    ['moved to a product that is not premium', { productId: 'other' }, FREE],
  ])('judges a subscription that is now %s', async (_name, change, expected) => {
    const { token, subscription } = backend.apple.sell();
    Object.assign(subscription, change);
    expect(await backend.verify('apple', token)).toEqual(expected);
  });

  it('asks only the sandbox about a purchase by App Review', async () => {
    const { token } = backend.apple.sell({ environment: 'Sandbox' });
    expect(await backend.verify('apple', token)).toEqual(until(backend.expiresAt));
    expect(backend.stores.calls).toEqual([expect.stringContaining('storekit-sandbox')]);
  });

  const sold = (fields?, key?) => backend.apple.sell(fields, key).token;
  const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const decode = (part) => JSON.parse(Buffer.from(part, 'base64url').toString());
  const edited = (edit) => edit(...sold().split('.')).join('.');

  it.each([
    ['not a JWS', () => 'nonsense'],
    ['signed with another key', () => sold({}, newSigningKey().privateKey)],
    ['signed by another chain', () => createChain().sign(decode(sold().split('.')[1]))],
    [
      'edited after signing',
      () => edited((head, body, mark) => [head, encode({ ...decode(body), expiresDate: 1 }), mark]),
    ],
    [
      'unsigned',
      () => edited((head, body) => [encode({ ...decode(head), alg: 'none' }), body, '']),
    ],
    ['from Xcode', () => sold({ environment: 'Xcode' })],
    ['from local testing', () => sold({ environment: 'LocalTesting' })],
    ['for another app', () => sold({ bundleId: 'com.example.other' })],
    ['for another product', () => sold({ productId: 'other' })],
  ])('rejects a token that is %s, without asking Apple', async (_name, token) => {
    expect(await backend.verify('apple', token())).toMatchObject(REJECTED);
    expect(backend.stores.calls).toEqual([]);
  });

  it('rejects a transaction that Apple does not know', async () => {
    const { token, subscription } = backend.apple.sell();
    subscription.environment = 'Sandbox';
    expect(await backend.verify('apple', token)).toMatchObject(REJECTED);
  });

  it('does not believe an answer with a bad signature', async () => {
    const token = sold({ answerKey: newSigningKey().privateKey });
    expect(await backend.verify('apple', token)).toMatchObject(FAULT);
  });
});

describe('Google', () => {
  it.each([
    ['ACTIVE', SOON, until(SOON)],
    ['IN_GRACE_PERIOD', SOON, until(SOON)],
    ['CANCELED', SOON, until(SOON)],
    ['ACTIVE', PAST, FREE],
    ['CANCELED', PAST, FREE],
    ['PENDING', SOON, FREE],
    ['PENDING_PURCHASE_CANCELED', SOON, FREE],
    ['ON_HOLD', SOON, FREE],
    ['PAUSED', SOON, FREE],
    ['EXPIRED', SOON, FREE],
    ['UNSPECIFIED', SOON, FAULT],
  ])('judges the state %s (case %#)', async (state, expiresAt, expected) => {
    const { token } = backend.google.sell({ state, expiresAt });
    expect(await backend.verify('google', token)).toMatchObject(expected);
  });

  it('takes a token that Play has forgotten as ended', async () => {
    const { token } = backend.google.sell({ lapsed: true });
    expect(await backend.verify('google', token)).toEqual(FREE);
  });

  it.each([
    ['made up', () => 'nonsense'],
    ['for another app', () => backend.google.sell({ packageName: 'com.example.other' }).token],
    ['for another product', () => backend.google.sell({ productId: 'other' }).token],
    ['from the other store', () => backend.apple.sell().token],
    ['only dots', () => '..'],
    ['a path to a real one', () => `x/../${backend.google.sell().token}`],
    ['broken text', () => '\ud800'],
  ])('rejects a token that is %s', async (_name, token) => {
    expect(await backend.verify('google', token())).toMatchObject(REJECTED);
  });

  it('takes a refused service account for a fault, not a bad token', async () => {
    const fresh = await startBackend();
    fresh.stores.interfere = () => Response.json({ error: 'invalid_grant' }, { status: 400 });
    const answer = await fresh.verify('google', fresh.google.sell().token);
    await fresh.close();
    expect(answer).toMatchObject(FAULT);
  });
});

describe('acknowledging to Play', () => {
  const isAcknowledgement = (path) => path.endsWith(':acknowledge');
  async function eventually(isSo) {
    while (!isSo()) await new Promise((resolve) => setTimeout(resolve, 5).unref());
  }

  it('is done once, and only for what gives premium', async () => {
    for (const fields of [
      { state: 'PENDING' },
      { expiresAt: PAST },
      { productId: 'other' },
      { isAcknowledged: true },
    ]) {
      await backend.verify('google', backend.google.sell(fields).token);
    }
    const { token, subscription } = backend.google.sell({ productId: 'premium_monthly' });
    await backend.verify('google', token);
    await eventually(() => subscription.isAcknowledged);
    expect(backend.stores.calls.filter(isAcknowledgement)).toHaveLength(1);
  });

  it('withholds nothing when it hangs or fails, and is tried again at the next check', async () => {
    const { token, subscription } = backend.google.sell();
    let answer;
    backend.stores.interfere = (path) =>
      isAcknowledgement(path) ? new Promise((resolve) => (answer = resolve)) : undefined;
    expect(await backend.verify('google', token)).toEqual(until(backend.expiresAt));

    await eventually(() => answer);
    answer(Response.json({ error: { message: token } }, { status: 403 }));
    await eventually(() => backend.logs.at(-1).cause);
    expect(backend.logs.at(-1)).toEqual({ store: 'google', cause: 'not acknowledged, status 403' });

    backend.stores.interfere = undefined;
    await backend.verify('google', token);
    await eventually(() => subscription.isAcknowledged);
  });
});

describe.each(['apple', 'google'] as const)('when %s is in trouble', (store) => {
  it.each([
    ['refuses our key', () => Response.json({}, { status: 401 })],
    ['is over quota', () => Response.json({}, { status: 429 })],
    ['is down', () => new Response('Unavailable', { status: 503 })],
    ['answers with a web page', () => new Response('<html></html>')],
    ['answers with nothing', () => Response.json({})],
  ])('gives no verdict if it %s, and recovers', async (_name, response) => {
    const { token } = backend[store].sell();
    backend.stores.interfere = (path) => (path.endsWith('/token') ? undefined : response());
    expect(await backend.verify(store, token)).toMatchObject(FAULT);
    backend.stores.interfere = undefined;
    expect(await backend.verify(store, token)).toEqual(until(backend.expiresAt));
  });

  it('stops waiting for it', async () => {
    const impatient = await startBackend({ storeTimeoutMs: 200 });
    impatient.stores.interfere = () => new Promise(() => {});
    const answer = await impatient.verify(store, impatient[store].sell().token);
    await impatient.close();
    expect(answer).toMatchObject({ status: 504, body: { error: 'store-timeout' } });
  });
});
