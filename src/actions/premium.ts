import type { DeviceDb } from '../db/device';
import type { BillingFault, Status } from '../domain/premium/service';
import type { Entitlement } from '../domain/records/device';
import { accept, refuse, type Result } from '../domain/result';
import { BillingError } from '../platform/billing/fault';
import { createService, newInstallId } from '../platform/billing/service';
import { BILLING_SOURCE } from '../platform/billing/source';
import { FREE } from '../platform/billing/status';
import { now } from '../platform/clock';

const attempt = <T>(call: Promise<T>): Promise<Result<T, BillingFault>> =>
  call.then(accept, (error: unknown) => {
    if (error instanceof BillingError) return refuse(error.fault);
    // Whatever else a native module throws, a screen must not be left spinning.
    console.error(error);
    return refuse('unreachable');
  });

/** A full disk must not withhold what was paid for. The store remembers, and is asked again. */
const save = (device: DeviceDb, entitlement: Entitlement) =>
  device.note(({ entitlement: stored }) => {
    // Most checks find that a free user is still free, which is not worth a write.
    const isStillFree =
      stored?.source === entitlement.source && !stored.isPremium && !entitlement.isPremium;
    return isStillFree ? {} : { entitlement };
  });

/** Starts this build's service from the cached status, and keeps the cache in step with it. */
export function openBilling(
  device: DeviceDb,
  cached: Entitlement | null,
  onChange: (entitlement: Entitlement) => void,
) {
  const installId = cached?.installId ?? newInstallId();
  const service = createService({ installId, known: cached ?? FREE });

  service.onChange(async ({ isPremium, expiresAt, receipt }: Status) => {
    const entitlement: Entitlement = {
      id: 'entitlement',
      installId,
      source: BILLING_SOURCE,
      isPremium,
      expiresAt,
      receipt,
      checkedAt: now(),
    };
    await save(device, entitlement);
    onChange(entitlement);
  });

  return {
    getPlans: () => attempt(service.getPlans()),
    purchase: (planId: string) => attempt(service.purchase(planId)),
    restore: () => attempt(service.restore()),
    recheck: () => attempt(service.getEntitlement()),
    simulation: service.simulation,
  };
}

export type Billing = ReturnType<typeof openBilling>;
