import type { Db } from '../db/database';
import { findRecord } from '../db/read';
import { StorageError } from '../db/storageError';
import type { BillingFault, Status } from '../domain/premium/service';
import { put } from '../domain/records/changes';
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

async function save(db: Db, entitlement: Entitlement) {
  try {
    await db.write(async (commit) => {
      const stored = await findRecord(db, 'entitlements', entitlement.id);
      // Most checks find that a free user is still free, which is not worth a write.
      if (stored?.source === entitlement.source && !stored.isPremium && !entitlement.isPremium) {
        return;
      }
      await commit([put('entitlements', entitlement, stored)]);
    });
  } catch (error) {
    // A full disk must not withhold what was paid for. The store remembers, and is asked again.
    if (!(error instanceof StorageError)) throw error;
  }
}

/** Starts this build's service from the cached status, and keeps the cache in step with it. */
export function openBilling(
  db: Db,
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
    await save(db, entitlement);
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
