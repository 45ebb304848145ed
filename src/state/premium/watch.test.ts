// The production build's whole path: cache on SQLite, store service, HTTP, backend, mocked Play.
import { DAY, startBackend } from '../../../server/test/backend';
import { openTestDatabase } from '../../../test/database';
import { addPurchase, phone, resetPhone } from '../../../test/fakeIap';
import { cachePremium } from '../../../test/premium';
import { memoryFiles, shelfOf, startShelf } from '../../../test/shelf';
import { attachPremium, entitlementAtom, usePremium, withBilling } from './entitlement';
import { watchPremium } from './watch';
import { store } from '../session/book';

const mockDevice = {};
jest.mock('expo-iap', () => jest.requireActual('../../../test/fakeIap'));
jest.mock('../../platform/billing/source', () => ({ BILLING_SOURCE: 'store' }));
jest.mock('../../platform/network', () => ({
  whenOnline: (listener) => ((mockDevice.reconnect = listener), () => {}),
}));
jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: {
    addEventListener: (_event, listener) => ((mockDevice.appState = listener), { remove() {} }),
  },
}));
jest.mock('jotai', () => {
  const jotai = jest.requireActual('jotai');
  return { ...jotai, useAtomValue: (atom) => jotai.getDefaultStore().get(atom) };
});
const isPremium = usePremium;

const MINUTE = 60_000;
let backend, db, files, stop;
beforeAll(async () => {
  backend = await startBackend();
  process.env.EXPO_PUBLIC_BACKEND_URL = backend.url;
});
afterAll(() => backend.close());
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'] });
  Object.assign(backend.stores, { calls: [], interfere: undefined });
  resetPhone('android', backend.google.sell);
  db = await openTestDatabase();
  await shelfOf(db, (files = memoryFiles(db)));
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

async function launch() {
  stop?.();
  attachPremium((await startShelf(files)).device);
  stop = watchPremium();
}
const buy = () => withBilling((billing) => billing.purchase('premium_yearly'));
const recheck = () => withBilling((billing) => billing.recheck());
const cached = async () =>
  JSON.parse((await files.drivers.get('device.db').all('select record from device', []))[0].record)
    .entitlement;

/** Resolves once the check that `trigger` sets off has been heard. */
const checkAfter = (trigger) =>
  new Promise((resolve) => {
    const leave = store.sub(entitlementAtom, () => resolve(leave()));
    trigger();
  });

it('checks soon after launch, and caches what it finds under a lasting UUID', async () => {
  const { purchaseToken } = addPurchase('premium_yearly');
  await launch();
  expect(isPremium()).toBe(false);
  await checkAfter(() => jest.advanceTimersByTime(3000));
  const first = await cached();
  expect(first).toMatchObject({ source: 'store', isPremium: true, receipt: purchaseToken });

  await launch();
  expect(isPremium()).toBe(true);
  await recheck();
  expect((await cached()).installId).toBe(first.installId);
});

it('does not count premium that a local build simulated', async () => {
  await cachePremium(db, { source: 'local' });
  await launch();
  expect(isPremium()).toBe(false);
  await recheck();
  expect(await cached()).toMatchObject({ source: 'store', isPremium: false });
});

it('lasts through a store outage to the end of the grace, and no longer', async () => {
  await launch();
  await buy();
  // Not the sign-in, whose retries would wait on the stopped clock.
  backend.stores.interfere = (path) =>
    path.endsWith('/token') ? undefined : new Response('', { status: 503 });
  for (const [late, expected] of [
    [0, true],
    [1, false],
  ]) {
    jest.setSystemTime(backend.expiresAt + 3 * DAY + late);
    await launch();
    expect(await recheck()).toEqual({ ok: false, refusal: 'unreachable' });
    expect(isPremium()).toBe(expected);
  }
});

it('lapses while the app stays open', async () => {
  await cachePremium(db, { source: 'store', expiresAt: Date.now() - 3 * DAY + 1000 });
  phone.failure = 'network-error';
  await launch();
  expect(isPremium()).toBe(true);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(isPremium()).toBe(false);
});

it.each([
  ['back online', () => mockDevice.reconnect()],
  ['back in the foreground', () => mockDevice.appState('active')],
])('learns of a refund when %s, unless it has only just asked', async (_name, comeBack) => {
  const { subscription } = addPurchase('premium_yearly');
  await launch();
  await checkAfter(() => jest.advanceTimersByTime(3000));
  backend.stores.calls = [];
  comeBack();
  await recheck();
  expect(backend.stores.calls).toHaveLength(1);

  subscription.state = 'EXPIRED';
  jest.setSystemTime(Date.now() + 16 * MINUTE);
  await checkAfter(comeBack);
  expect([isPremium(), (await cached()).isPremium]).toEqual([false, false]);
});

it('gives what was paid for even when the disk is full', async () => {
  await launch();
  files.cutAfter(0);
  expect(await buy()).toEqual({ ok: true, value: 'purchased' });
  expect([isPremium(), await cached()]).toEqual([true, null]);
  files.cutAfter(Infinity);
  await recheck();
  expect((await cached()).isPremium).toBe(true);
});
