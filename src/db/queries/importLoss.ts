import type { Contents } from '../../domain/backup/contents';
import { lossFrom, type Held, type Loss } from '../../domain/backup/loss';
import { parseStored } from '../columns';
import type { Db } from '../database';
import { selectRows } from '../read';
import { readAccounts } from './ledger';
import { readPlayers } from './people';
import { readFund } from './welfare';

/** As one text, which crosses to JavaScript far quicker than thousands of rows. */
async function selectLists<T>(db: Db, columns: string, from: string): Promise<T> {
  const [row] = await selectRows(
    db,
    `select json_group_array(json_array(${columns})) as json from ${from}`,
  );
  return parseStored(String(row?.json)) as T;
}

const IS_LISTED = `state != 'abandoned' or exists (select 1 from rounds where gameId = games.id)`;

/** A write-off's entry in the fund is counted with its adjustment. */
const OTHER_ENTRIES = `(select id, date from adjustments union all
  select id, date from welfareEntries where gameId is null and adjustmentId is null)`;

/** What would be lost, and what would move, if a file with these contents replaced the book. */
export async function readImportLoss(db: Db, incoming: Contents): Promise<Loss> {
  const [games, payments, others, players, accounts, fund] = await Promise.all([
    selectLists<Held['games']>(db, `id, startedAt, updatedAt, ${IS_LISTED}`, 'games'),
    selectLists<Held['payments']>(db, 'id, date', 'payments'),
    selectLists<Held['others']>(db, 'id, date', OTHER_ENTRIES),
    readPlayers(db),
    readAccounts(db),
    readFund(db),
  ]);
  return lossFrom({ games, payments, others, players, accounts, fund }, incoming);
}
