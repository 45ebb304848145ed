import type { Db } from '../db/database';
import { readBalance } from '../db/queries/ledger';
import { readSharedGameId } from '../db/queries/merge';
import { findRecord } from '../db/read';
import type { Merge } from '../domain/correction/merge';
import { sumPaise, type Paise } from '../domain/money/paise';
import { accept, refuse, type Result } from '../domain/result';
import { NOT_FOUND } from './context';

/** Gives the balance that the kept player would have, or why the two cannot be merged. */
export async function checkMerge(
  db: Db,
  { keepId, mergedId }: Merge,
): Promise<Result<{ balance: Paise }>> {
  if (keepId === mergedId) return refuse({ code: 'samePartyTwice' });
  const [kept, merged, gameId, ...balances] = await Promise.all([
    findRecord(db, 'players', keepId),
    findRecord(db, 'players', mergedId),
    readSharedGameId(db, [keepId, mergedId]),
    readBalance(db, keepId),
    readBalance(db, mergedId),
  ]);
  if (!kept || !merged) return NOT_FOUND;
  if (gameId) return refuse({ code: 'satTogether', playerIds: [keepId, mergedId], gameId });
  if (kept.archived) return refuse({ code: 'playerArchived', playerId: keepId });
  return accept({ balance: sumPaise(balances) });
}
