import { DEFAULT_SETTINGS, type Settings } from '../../domain/records/settings';
import type { Db } from '../database';
import { findRecord } from '../read';

export const readSettings = async (db: Db): Promise<Settings> =>
  (await findRecord(db, 'settings', DEFAULT_SETTINGS.id)) ?? DEFAULT_SETTINGS;
