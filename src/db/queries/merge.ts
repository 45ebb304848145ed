import type { Db } from '../database';
import { selectRows } from '../read';

/** The latest game in which both sat. An id holds no quote, so it can be found in the list's text. */
export async function readSharedGameId(
  db: Db,
  playerIds: [string, string],
): Promise<string | undefined> {
  const [game] = await selectRows<{ id: string }>(
    db,
    'select id from games where instr(playerIds, ?) and instr(playerIds, ?) order by rowid desc limit 1',
    playerIds.map((playerId) => JSON.stringify(playerId)),
  );
  return game?.id;
}
