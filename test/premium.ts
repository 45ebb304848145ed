import type { Db } from '../src/db/database';
import { create } from '../src/domain/records/changes';
import type { Entitlement } from '../src/domain/records/device';

/** Caches premium as an earlier run would have. Call it before `renderApp`. */
export function cachePremium(db: Db, fields: Partial<Entitlement> = {}): Promise<void> {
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
  return db.write((commit) => commit([create('entitlements', entitlement)]));
}
