import { atom, useAtomValue } from 'jotai';

import type { Billing } from '../../actions/premium';
import type { DeviceDb } from '../../db/device';
import { type Standing, standingAt } from '../../domain/premium/grace';
import type { BillingFault } from '../../domain/premium/service';
import type { Entitlement } from '../../domain/records/device';
import { refuse, type Result } from '../../domain/result';
import { patiently } from '../../platform/billing/patience';
import { BILLING_SOURCE } from '../../platform/billing/source';
import { now } from '../../platform/clock';
import { store } from '../session/book';

export const entitlementAtom = atom<Entitlement | null>(null);

/** When the cache was last held against the clock. */
export const judgedAtAtom = atom(0);

const standingAtom = atom((get): Standing => {
  const entitlement = get(entitlementAtom);
  return entitlement ? standingAt(entitlement, get(judgedAtAtom)) : { kind: 'free' };
});
const isPremiumAtom = atom((get) => get(standingAtom).kind !== 'free');

export const usePremium = (): boolean => useAtomValue(isPremiumAtom);
export const usePremiumStanding = (): Standing => useAtomValue(standingAtom);

function hold(entitlement: Entitlement | null) {
  store.set(judgedAtAtom, now());
  store.set(entitlementAtom, entitlement);
}

let attached: { device: DeviceDb; billing?: Billing } | undefined;

/** Takes the cached status from the device database, before the first screen. */
export function attachPremium(device: DeviceDb): void {
  if (attached?.device === device) return;
  const cached = device.get().entitlement;
  attached = { device };
  hold(cached?.source === BILLING_SOURCE ? cached : null);
}

type Answer<T> = Result<T, BillingFault>;

/** The billing code loads on first use, and in a browser that may itself need the network. */
export async function withBilling<T>(
  call: (billing: Billing) => Promise<Answer<T>>,
): Promise<Answer<T>> {
  const code = await import('../../actions/premium').catch(() => undefined);
  if (!code || !attached) return refuse('unreachable');
  attached.billing ??= code.openBilling(attached.device, store.get(entitlementAtom), hold);
  return call(attached.billing);
}

/** As `withBilling`, for a call that nobody should wait more than ten seconds for. */
export const withBillingInTime = <T>(call: (billing: Billing) => Promise<Answer<T>>) =>
  patiently<Answer<T>>(withBilling(call), () => refuse('slow'));
