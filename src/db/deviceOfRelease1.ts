import * as v from 'valibot';

import { DeviceSchema, type Device } from '../domain/books/device';
import type { Connection } from './connection';

export const RELEASE_1_SCHEMA = 2;

/** What release 1 kept in the book's database, where the upgrade leaves no room for it. */
export async function readDeviceOfRelease1(old: Connection): Promise<Partial<Device>> {
  const [settings] = await old.all('select theme from settings', []);
  const [cached] = await old.all('select * from entitlements', []);
  const entitlement = cached && { ...cached, isPremium: cached.isPremium === 1 };
  const theme = settings?.theme;
  return Object.fromEntries(
    Object.entries({ theme, entitlement }).filter(
      ([field, value]) => value && v.is(DeviceSchema, { [field]: value }),
    ),
  );
}
