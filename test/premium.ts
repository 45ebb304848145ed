import type { Db } from '../src/db/database';
import type { Entitlement } from '../src/domain/records/device';
import { shelfOf } from './shelf';

/** Caches premium as an earlier run would have. Call it before `renderApp`. */
export async function cachePremium(db: Db, fields: Partial<Entitlement> = {}): Promise<void> {
  const entitlement: Entitlement = {
    id: 'entitlement',
    installId: crypto.randomUUID(),
    source: 'local',
    isPremium: true,
    expiresAt: Date.now() + 30 * 86_400_000,
    receipt: null,
    checkedAt: Date.now(),
    ...fields,
  };
  await (await shelfOf(db)).device.change(() => ({ entitlement }));
}

export const cachedPremium = async (db: Db) => (await shelfOf(db)).device.get().entitlement;
