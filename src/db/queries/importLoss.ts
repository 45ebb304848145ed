import { OTHER_COLLECTIONS, type Contents } from '../../domain/backup/contents';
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

const OTHER_ENTRIES = `(${OTHER_COLLECTIONS.map((name) => `select id, day from ${name}`).join(' union all ')})`;

/** What would be lost, and what would move, if a file with these contents replaced the book. */
export async function readImportLoss(db: Db, incoming: Contents): Promise<Loss> {
  const [games, payments, others, players, accounts, fund] = await Promise.all([
    selectLists<Held['games']>(db, 'id, day, updatedAt', 'games'),
    selectLists<Held['payments']>(db, 'id, day', 'payments'),
    selectLists<Held['others']>(db, 'id, day', OTHER_ENTRIES),
    readPlayers(db),
    readAccounts(db),
    readFund(db),
  ]);
  return lossFrom({ games, payments, others, players, accounts, fund }, incoming);
}
