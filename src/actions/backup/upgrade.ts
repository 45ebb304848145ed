import type { Connection } from '../../db/connection';
import { upgradeDatabase } from '../../db/upgrade';
import type { Progress } from '../../domain/backup/format';
import { now } from '../../platform/clock';
import { storeCopy } from './safetyCopies';

export const upgradeBook = (connection: Connection, version: number, progress: Progress) =>
  upgradeDatabase(connection, version, {
    now: now(),
    keep: (copy) => storeCopy(copy, 'upgrade'),
    progress,
  });
