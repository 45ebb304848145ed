import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '../../../test/phoneFiles';

import { openTestDatabase } from '../../../test/database';
import { cachedPremium, cachePremium } from '../../../test/premium';
import { renderApp } from '../../../test/renderApp';
import { shelfOf } from '../../../test/shelf';
import { BillingError } from '../../platform/billing/fault';
import * as localService from '../../platform/billing/localService';
import { isOnline, whenOnline } from '../../platform/network';
import { attachPremium } from '../../state/premium/entitlement';
import { HouseBanner } from './HouseBanner';

jest.mock('../../platform/network', () => ({
  isOnline: jest.fn(),
  whenOnline: jest.fn(() => () => {}),
}));

const DAY = 86_400_000;
const tap = (element) => act(async () => fireEvent.press(element));
const press = async (testID) => tap(await screen.findByTestId(testID));

let spy;
beforeEach(() => isOnline.mockResolvedValue(true));
afterEach(() => {
  spy?.mockRestore();
  jest.useRealTimers();
});

/** For what only a real store does. */
function overrideService(methods) {
  const create = localService.createLocalService;
  spy = jest
    .spyOn(localService, 'createLocalService')
    .mockImplementation((options) => ({ ...create(options), ...methods }));
}

async function openPaywall() {
  const app = await renderApp('/premium');
  await screen.findByText('Buy for ₹399 a year');
  return app;
}

it('shows what the stores require, and that nothing is charged', async () => {
  await openPaywall();
  for (const words of ['₹49', 'Save 32%', /optional/, /renews .* until you cancel/, /^Simulated/]) {
    expect(screen.getByText(words)).toBeTruthy();
  }
  await tap(screen.getByText('Privacy policy'));
  expect(screen.getByText('No tracking')).toBeTruthy();
  await press('close-sheet');
  await tap(screen.getByText('Terms of use'));
  expect(screen.getByText('Cancelling')).toBeTruthy();
});

it('buys the chosen plan and caches it', async () => {
  const { db } = await openPaywall();
  await press('plan-month');
  await tap(screen.getByText('Buy for ₹49 a month'));
  await screen.findByText('Premium is on. Thank you!');
  expect(screen.getByText('You have Premium')).toBeTruthy();
  const { expiresAt } = await cachedPremium(db);
  expect((expiresAt - Date.now()) / DAY).toBeGreaterThan(27);
  expect((expiresAt - Date.now()) / DAY).toBeLessThan(32);
});

it.each([
  ['cancel', /^Cancelled/],
  ['error', /did not go through/],
])('answers a simulated %s with a toast and no change', async (result, toast) => {
  const { db } = await openPaywall();
  await press(`simulate-${result}`);
  await press('buy');
  await screen.findByText(toast);
  expect(await cachedPremium(db)).toBeNull();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();
  await press('restore');
  expect(await screen.findByText('No active subscription was found.')).toBeTruthy();
});

it('restores a purchase whose cached status is lost, but not a refunded one', async () => {
  await openPaywall();
  await press('buy');
  const until = (await screen.findByTestId('premium-until')).props.children;

  for (const loseCache of [openPaywall, () => press('simulate-forget')]) {
    await loseCache();
    await press('restore');
    expect(await screen.findByTestId('premium-until')).toHaveTextContent(until);
  }
  await press('simulate-refund');
  await press('restore');
  expect(await screen.findByText('No active subscription was found.')).toBeTruthy();
});

it('tells a phone that it has no store, and never names the other platform’s', async () => {
  const [own, other] = Platform.select({
    ios: [/Sign in to the App Store/, /Google|Android/],
    android: [/Sign in to Google Play/, /App Store|Apple|iPhone/],
  });
  const noStore = () => Promise.reject(new BillingError('noStore'));
  overrideService({ getPlans: noStore, restore: noStore });
  await renderApp('/premium');
  await press('restore');
  expect(await screen.findAllByText(own)).toHaveLength(2);
  for (const page of ['legal-0', 'legal-1']) {
    await press(page);
    expect(screen.queryAllByText(other)).toEqual([]);
    await press('close-sheet');
  }
});

it('says that plans are unavailable offline, and loads them once online', async () => {
  isOnline.mockResolvedValue(false);
  await renderApp('/premium');
  await screen.findByText('Plans unavailable offline');
  isOnline.mockResolvedValue(true);
  await act(async () => whenOnline.mock.lastCall[0]());
  expect(await screen.findByText('Buy for ₹399 a year')).toBeTruthy();
});

it('spins for ten seconds, then offers to try again', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  isOnline.mockReturnValue(new Promise(() => {}));
  await renderApp('/premium');
  await act(() => jest.advanceTimersByTimeAsync(9999));
  expect(screen.getByLabelText('Loading plans')).toBeTruthy();
  await act(() => jest.advanceTimersByTimeAsync(1));
  isOnline.mockResolvedValue(true);
  await tap(screen.getByText('Try again'));
  expect(await screen.findByText('Buy for ₹399 a year')).toBeTruthy();
});

it.each([
  ['pending', /payment is pending/],
  ['unconfirmed', /not be charged again/],
])('offers a check, not a second sale, while a purchase is %s', async (outcome, notice) => {
  const purchase = jest.fn(async () => outcome);
  overrideService({ purchase, getEntitlement: () => Promise.reject(new BillingError('slow')) });
  await openPaywall();
  const buy = screen.getByTestId('buy');
  await act(async () => [buy, buy].forEach((button) => fireEvent.press(button)));
  await press('try-again');
  await screen.findByText(/Not confirmed yet/);
  expect(screen.getByText(notice)).toBeTruthy();
  expect(purchase).toHaveBeenCalledTimes(1);
});

it('asks a subscriber in the grace period to go online', async () => {
  const db = await openTestDatabase();
  await cachePremium(db, { expiresAt: Date.now() - DAY });
  await renderApp('/premium', db);
  expect(screen.getByText(/Renewal not confirmed/)).toBeTruthy();
});

describe('the house banner', () => {
  async function show(element, { premium = false } = {}) {
    const db = await openTestDatabase();
    if (premium) await cachePremium(db);
    attachPremium((await shelfOf(db)).device);
    render(element);
    return screen.queryByTestId('house-banner');
  }
  const banner = (
    <NavigationContainer>
      <HouseBanner />
    </NavigationContainer>
  );

  it('shows to a free user', async () => expect(await show(banner)).toBeTruthy());

  it('never shows to a subscriber', async () => {
    expect(await show(banner, { premium: true })).toBeNull();
  });

  it('hides if it fails, as it does with no navigator', async () => {
    spy = jest.spyOn(console, 'error').mockImplementation(() => {});
    expect(await show(<HouseBanner />)).toBeNull();
  });
});
