// The two transactions of an import of results, which are too large for models.
import type { Progress, Stream } from '../domain/backup/format';
import type { Change } from '../domain/records/changes';
import { BOOK_COLLECTIONS, emptyBook, type BookCollection } from '../domain/records/collections';
import { OWNER_FIELDS, type RawPart } from '../domain/records/parts';
import { fillBook, inBulk } from './bulk';
import { countChange } from './changeCount';
import type { Db } from './database';
import { DROP_INDEXES } from './indexes';
import { addedBy } from './queries/sheetImports';
import { DROP_TOTALS } from './totals';
import { validated } from './watermelon/models';
import { changesScript } from './watermelon/scripts';

/** Runs in the writer queue, so what it reads still holds at the commit. Null writes nothing. */
type Prepare<T> = () => Promise<T | null>;

interface Addition {
  /** Only creations. */
  batches: Stream<Change[]>;
  /** Asked for once the batches are in. */
  last: () => Change[];
}

function partFrom(changes: Change[]): RawPart {
  const part: RawPart = emptyBook();
  for (const change of changes.map(validated))
    if (change.op === 'create') part[change.collection as BookCollection].push(change.record);
  return part;
}

export const addToBook = (db: Db, prepare: Prepare<Addition>, progress: Progress): Promise<void> =>
  db.rewrite(async () => {
    const addition = await prepare();
    if (!addition) return;
    const { batches, last } = addition;
    async function* parts(filling: Progress) {
      for await (const changes of batches(filling)) yield partFrom(changes);
    }
    await inBulk(db.connection, async (driver) => {
      await driver.exec(DROP_TOTALS + DROP_INDEXES);
      await fillBook(driver, parts, progress);
      await driver.exec(changesScript(last()) + countChange(BOOK_COLLECTIONS));
    });
  });

const DELETE_UNDONE = BOOK_COLLECTIONS.flatMap((collection) =>
  OWNER_FIELDS[collection].map((field) => `delete from "${collection}" where ${field} in undone;`),
).join('');

/** Everyone whom some record names. Payments and adjustments do so through their entries. */
const NAMED = `
  select value from games, json_each(playerIds) union select value from groups, json_each(playerIds)
  union select value from corrections, json_tree(alterations) union select playerId from ledgerEntries
  union select value ->> 'playerId' from expenses, json_each(shares)
  union select mergedIntoId from players`;

const deleteNewPlayers = (rowid: number) => `
  create temp table unneeded as
    select value ->> 'playerId' as playerId from sheetImports, json_each(people)
    where sheetImports.rowid = ${rowid} and value ->> 'isNew'
    except select * from (${NAMED});
  delete from players where id in unneeded;
  delete from settleUpPlans where exists (select 1 from unneeded where instr(playerIds || transfers, playerId));
  drop table unneeded;`;

/** Removes an import's records with all that hangs on them, and its new players if nothing else names them. */
export const removeFromBook = (db: Db, prepare: Prepare<{ rowid: number; alongside: Change[] }>) =>
  db.rewrite(async () => {
    const removal = await prepare();
    if (!removal) return;
    const { rowid, alongside } = removal;
    await inBulk(db.connection, (driver) =>
      driver.exec(`
        create temp table undone as ${addedBy(rowid)};
        insert into undone select id from games where correctsId in undone;
        ${DELETE_UNDONE} drop table undone; ${deleteNewPlayers(rowid)}
        ${changesScript(alongside)}${countChange(BOOK_COLLECTIONS)}`),
    );
  });
