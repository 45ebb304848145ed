import type { PlayerAmount } from '../../domain/ledger/position';
import type { SheetImport } from '../../domain/records/device';
import type { Held } from '../../domain/sheets/plan';
import type { Db } from '../database';
import { selectRecords, selectRows } from '../read';

/** The oldest first, without the long lists of what they added. */
export const readSheetImports = (db: Db): Promise<Omit<SheetImport, 'recordIds'>[]> =>
  selectRecords(
    db,
    'sheetImports',
    `select id, at, firstDay, lastDay, counts, people, '[]' as recordIds from sheetImports order by rowid`,
  );

export async function readHeld(db: Db): Promise<Held> {
  const [row] = await selectRows<{ list: string }>(
    db,
    `select json_group_array(json_array(id, day)) as list from (
       select id, iif(state = 'settled' and not voided, day, null) as day from games
       union all select id, null from payments where gameId is null
       union all select id, null from expenses)`,
  );
  return new Map(JSON.parse(row!.list) as Held);
}

/** What the import in this row added, less any that was deleted and came again with a later one. */
export const addedBy = (rowid: number): string => `
  select value from sheetImports, json_each(recordIds) where sheetImports.rowid = ${rowid}
  except select value from sheetImports, json_each(recordIds) where sheetImports.rowid > ${rowid}`;

/** What an import's records have in the ledger and the fund as they now stand, corrections too. */
export async function readImported(db: Db, importId: string) {
  const sql = 'select rowid from sheetImports where id = ?';
  const [found] = await selectRows<{ rowid: number }>(db, sql, [importId]);
  if (!found) return undefined;
  const ofImport = `where coalesce(gameId, sourceId) in (${addedBy(found.rowid)})`;
  const [ledger, welfare] = await Promise.all([
    selectRows<PlayerAmount & { seq: number }>(
      db,
      `select playerId, sum(amount) as amount, min(seq) as seq from ledgerEntries ${ofImport} group by playerId`,
    ),
    selectRows<Pick<PlayerAmount, 'amount'>>(
      db,
      `select coalesce(sum(amount), 0) as amount from welfareEntries ${ofImport}`,
    ),
  ]);
  return { ...found, ledger, welfare };
}
