import { DAY, INSTALL_ID, startBackend } from '../../../server/test/backend';
import { addPurchase, phone, resetPhone, restartApp } from '../../../test/fakeIap';
import { isOnline } from '../network';
import { BillingError } from './fault';
import { writePaidUntil } from './localAccount';
import { createLocalService } from './localService';
import { FREE } from './status';
import { createStoreService } from './storeService';

jest.mock('expo-iap', () => jest.requireActual('../../../test/fakeIap'));
jest.mock('../network', () => ({ isOnline: jest.fn() }));
jest.mock('./localAccount', () => {
  let paidUntil;
  return { readPaidUntil: () => paidUntil, writePaidUntil: (time) => (paidUntil = time) };
});

let backend;
beforeAll(async () => (backend = await startBackend()));
afterAll(() => backend.close());
beforeEach(() => Object.assign(backend.stores, { calls: [], interfere: undefined }));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function listenTo(service) {
  const heard = [];
  const stop = service.onChange((status) => heard.push(status));
  return { service, heard, stop };
}
const nextChange = (service) => new Promise((resolve) => service.onChange(resolve));

function local() {
  isOnline.mockResolvedValue(true);
  writePaidUntil(0);
  let service;
  return {
    launch: (known = FREE) =>
      listenTo((service = createLocalService({ installId: INSTALL_ID, known }))),
    endIn: (result) => service.simulation.endPurchasesIn(result),
    goOffline: () => isOnline.mockResolvedValue(false),
    refund: () => service.simulation.refund(),
  };
}

/** The production client, over HTTP to the real backend, which asks its mocked stores. */
function production(store) {
  resetPhone(store === 'apple' ? 'ios' : 'android', backend[store].sell);
  return {
    launch(known = FREE, installId = INSTALL_ID) {
      restartApp();
      const backendUrl = `${backend.url}/`;
      return listenTo(createStoreService({ installId, known, store, backendUrl }));
    },
    endIn: (result) => (phone.sheet = { cancel: 'cancel', error: 'decline' }[result]),
    goOffline: () => jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline')),
    refund: () => Object.assign(phone.owned.pop().subscription, { status: 5, state: 'EXPIRED' }),
  };
}

describe.each([
  ['local', local],
  ['production with Apple', () => production('apple')],
  ['production with Google', () => production('google')],
])('the EntitlementService contract: %s', (_name, setUp) => {
  let world, service, heard, stop, plans;
  beforeEach(async () => {
    world = setUp();
    ({ service, heard, stop } = world.launch());
    plans = await service.getPlans();
  });

  it('lists priced plans, and starts without premium', async () => {
    expect(plans).toMatchObject([
      { period: 'year', amount: 399, price: expect.stringContaining('₹399') },
      { period: 'month', amount: 49, price: expect.stringContaining('₹49') },
    ]);
    expect(await service.getEntitlement()).toEqual(FREE);
    expect(await service.restore()).toEqual(FREE);
  });

  it('tells the listener of a purchase before it resolves, and keeps it over a restart', async () => {
    expect(await service.purchase(plans[1].id)).toBe('purchased');
    const [status] = heard;
    expect(status.isPremium).toBe(true);
    expect(status.expiresAt).toBeGreaterThan(Date.now() + 27 * DAY);
    const restarted = world.launch(status).service;
    expect(await restarted.getEntitlement()).toEqual(status);
    expect(await restarted.restore()).toEqual(status);
  });

  it('restores after the cache and the install id are lost, and does not sell twice', async () => {
    await service.purchase(plans[1].id);
    const reinstall = () => world.launch(FREE, crypto.randomUUID());
    expect(await reinstall().service.restore()).toEqual(heard[0]);
    const again = reinstall();
    expect(await again.service.purchase(plans[0].id)).toBe('purchased');
    expect(again.heard).toEqual([heard[0]]);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['error', 'refused'],
  ])('changes nothing after a %s', async (result, outcome) => {
    world.endIn(result);
    expect(await service.purchase(plans[0].id)).toBe(outcome);
    expect(heard).toEqual([]);
    expect(await service.getEntitlement()).toEqual(FREE);
  });

  it('refuses a plan that it does not sell', async () => {
    expect(await service.purchase('lifetime')).toBe('refused');
  });

  it('gives no answer offline, and takes nothing away', async () => {
    await service.purchase(plans[0].id);
    world.goOffline();
    for (const method of ['getPlans', 'getEntitlement', 'restore', 'purchase']) {
      await expect(service[method](plans[0].id)).rejects.toMatchObject({ fault: 'unreachable' });
    }
    expect(heard).toHaveLength(1);
  });

  it('ends premium after a refund', async () => {
    await service.purchase(plans[0].id);
    await world.refund();
    expect(await service.getEntitlement()).toEqual(FREE);
    expect(heard.at(-1)).toEqual(FREE);
    expect(await service.restore()).toEqual(FREE);
  });

  it('lets a listener leave', async () => {
    stop();
    await service.purchase(plans[0].id);
    expect(heard).toEqual([]);
  });
});

describe.each(['apple', 'google'])('production with %s', (store) => {
  let world, service, heard;
  beforeEach(() => {
    world = production(store);
    ({ service, heard } = world.launch());
  });
  const buy = (plan = 'premium_yearly') => service.purchase(plan);
  const premium = (expiresAt = backend.expiresAt) => ({ isPremium: true, expiresAt });
  const failStores = () => (backend.stores.interfere = () => new Response('', { status: 500 }));

  it('buys the base plan under the install id, and finishes only once it is cached', async () => {
    let finishedWhenHeard;
    service.onChange(() => (finishedWhenHeard = phone.finished.length));
    await buy();
    expect([finishedWhenHeard, phone.finished.length]).toEqual([0, 1]);
    expect(phone.requests[0][store]).toEqual(
      store === 'apple'
        ? { sku: 'premium_yearly', appAccountToken: INSTALL_ID }
        : {
            skus: ['premium_yearly'],
            subscriptionOffers: [{ sku: 'premium_yearly', offerToken: 'base' }],
            obfuscatedAccountId: INSTALL_ID,
          },
    );
  });

  it('never contacts the backend for someone who has bought nothing', async () => {
    const fetches = jest.spyOn(globalThis, 'fetch');
    await service.getEntitlement();
    expect(fetches).not.toHaveBeenCalled();
  });

  it('takes a rejected request for a refusal', async () => {
    phone.sheet = 'throw';
    expect(await buy()).toBe('refused');
  });

  it('grants nothing while a payment is pending, and premium when it clears', async () => {
    phone.sheet = 'defer';
    expect(await buy()).toBe('pending');
    expect(await service.getEntitlement()).toEqual(FREE);
    expect(phone.finished).toEqual([]);

    phone.owned = [];
    const change = nextChange(service);
    phone.onPurchase(addPurchase('premium_yearly'));
    expect(await change).toMatchObject(premium());
    await service.getEntitlement();
    expect(phone.finished).toContain(phone.owned[0]);
  });

  it('picks up a purchase that completed while the app was closed', async () => {
    const purchase = addPurchase('premium_monthly');
    expect(await world.launch().service.getEntitlement()).toMatchObject(premium());
    expect(phone.finished).toEqual([purchase]);
  });

  it('leaves a purchase unfinished until it can be verified, and does not sell twice', async () => {
    failStores();
    expect(await buy()).toBe('unconfirmed');
    expect(await buy('premium_monthly')).toBe('unconfirmed');
    expect([heard, phone.finished]).toEqual([[], []]);
    backend.stores.interfere = undefined;
    expect(await buy('premium_monthly')).toBe('purchased');
    expect([phone.requests.length, phone.finished.length]).toEqual([1, 1]);
  });

  it('neither grants nor finishes a forged purchase', async () => {
    addPurchase('premium_yearly').purchaseToken = 'forged';
    await expect(service.restore()).rejects.toMatchObject({ fault: 'rejected' });
    expect([heard, phone.finished]).toEqual([[], []]);
  });

  it('says that a phone has no store', async () => {
    phone.hasStore = false;
    for (const call of [service.getPlans, service.restore, buy]) {
      await expect(call()).rejects.toMatchObject({ fault: 'noStore' });
    }
  });

  it('learns of a renewal', async () => {
    await buy();
    const later = backend.expiresAt + 365 * DAY;
    Object.assign(phone.owned[0].subscription, { expiresDate: later, expiresAt: later });
    expect(await service.getEntitlement()).toMatchObject(premium(later));
  });

  it.each([
    ['lists nothing', () => (phone.owned = [])],
    ['cannot be asked', () => (phone.failure = 'billing-unavailable')],
  ])('keeps premium by its receipt when the store %s', async (_name, trouble) => {
    await buy();
    trouble();
    expect(await service.getEntitlement()).toMatchObject(premium());
  });

  const answerWith = (body, status) => () =>
    jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response(body, { status }));

  it.each([
    ['a failing store', failStores],
    ['a rate limit', answerWith('{}', 429)],
    ['a backend set up for another app', answerWith('{}', 422)],
    ['an error shaped like a verdict', answerWith('{"isPremium":false,"expiresAt":null}', 500)],
    ['a Wi-Fi sign-in page', answerWith('<html></html>', 200)],
  ])('does not end premium because of %s', async (_name, trouble) => {
    await buy();
    trouble();
    await expect(service.getEntitlement()).rejects.toThrow(BillingError);
    expect(heard).toHaveLength(1);
  });

  it('does not let an old expired purchase end a newer one that cannot be checked', async () => {
    await buy();
    const [{ purchaseToken }] = phone.owned;
    Object.assign(addPurchase('premium_monthly').subscription, { status: 2, state: 'EXPIRED' });
    const realFetch = fetch;
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((url, init) =>
        String(init.body).includes(purchaseToken) ? Promise.reject() : realFetch(url, init),
      );
    expect(await service.getEntitlement()).toMatchObject(premium());
  });

  it('gives up on a silent backend after ten seconds', async () => {
    jest.useFakeTimers();
    const fetches = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    const failed = jest.fn();
    service.getPlans().catch(failed);
    await jest.advanceTimersByTimeAsync(9999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(failed.mock.calls[0][0].fault).toBe('slow');
    expect(fetches.mock.calls[0][1].signal.aborted).toBe(true);
  });
});
