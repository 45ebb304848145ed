import { NEW_MARK } from '../../domain/backup/reminder';
import type { BackupMark } from '../../domain/records/device';
import type { Driver } from '../connection';
import type { Db } from '../database';
import { findRecord, selectRows } from '../read';

export const readBackupMark = async (db: Db): Promise<BackupMark> =>
  (await findRecord(db, 'backupMarks', 'backup')) ?? NEW_MARK;

/** When the book got its first player or fund entry. Every other record needs a player. */
export async function readFirstUse(db: Db): Promise<number | null> {
  const [row] = await selectRows<{ time: number | null }>(
    db,
    `select coalesce(min(createdAt), (select unixepoch(min(day)) * 1000 from fundMovements)) as time
     from players`,
  );
  return row?.time ?? null;
}

const DATED_IN_RELEASE_1 = [
  'players where createdAt',
  'games where startedAt',
  'rounds where createdAt',
  'seatEvents where createdAt',
  'settlements where settledAt',
  'payments where date',
  'adjustments where date',
  `welfareEntries where kind in ('deposit', 'withdrawal') and date`,
];

/**
 * Reads a database that has yet to be upgraded. Its mark held a time and a count of settled games,
 * which was 0 if the book had no backup. Each entry made after that time becomes one change.
 */
export async function readMarkOfRelease1(reader: Pick<Driver, 'all'>): Promise<BackupMark> {
  const since = DATED_IN_RELEASE_1.map(
    (dated) => `(select count(*) from ${dated} > coalesce(mark.at, -1))`,
  );
  const [row] = await reader.all(
    `select at, max(${since.join('+')}, (select count(*) from settlements) - games) as changes
     from (
       select max(at) as at, coalesce(max(settledGames), 0) as games
       from backupMarks where settledGames > 0
     ) as mark`,
    [],
  );
  return { ...NEW_MARK, ...row, hasOwnWork: true };
}
