import type { Game } from '../../domain/records/game';
import type { Db } from '../database';
import { selectRecords } from '../read';

/** The rules of its group's last other game of its type. One entered after its day is not that. */
export async function readOtherGroupRules(db: Db, { id, type, groupId }: Game) {
  const sql = `select * from games where type = ? and kind = 'scored' and correctsId is null
    and backdated = 0 and groupId = ? and id != ? order by seq desc limit 1`;
  return (await selectRecords(db, 'games', sql, [type, groupId, id]))[0]?.rules;
}
