import { matchesSearch } from '../../domain/input/text';
import { LEDGER_COLLECTIONS } from '../../domain/ledger/postings';
import type { EntryLine } from '../../domain/ledger/statement';
import type { DayRange } from '../../domain/periods';
import type { Db } from '../database';
import { ANY_OF, selectRecords, selectRows } from '../read';
import { ENTRY_LINE, JOIN_SOURCES, LATEST_FIRST, placeAfter } from './statement';

export interface EntryFilter extends DayRange {
  kind: EntryLine['kind'] | null;
  /** Part of a player's name, a game's name, a note or a reason. */
  search: string;
}

/** On `ledgerEntries e`, and written so that indexes can find all that meet it. */
interface Condition {
  sql: string;
  params: string[];
}

const SOURCES = { ...LEDGER_COLLECTIONS, settlement: 'settlements' };

/** The texts that are searched, by the field of an entry that leads to them. */
const TEXTS = {
  playerId: 'select id, name as text from players',
  gameId: 'select id, name as text from games where name is not null',
  sourceId: `select id, note as text from payments where note <> ''
    union all select id, reason from expenses union all select id, reason from adjustments`,
};

/** Fewer entries than this are sooner fetched and sorted than met by walking back through the days. */
const FEW = 1000;

/** SQLite knows no accents, so it cannot do the matching. */
async function readIdsFound(db: Db, texts: string, search: string): Promise<string> {
  const rows = await selectRows<{ text: string; ids: string }>(
    db,
    `select text, json_group_array(id) as ids from (${texts}) group by text`,
  );
  const found = rows.filter(({ text }) => matchesSearch(text, search));
  return JSON.stringify(found.flatMap(({ ids }) => JSON.parse(ids) as string[]));
}

async function conditionsOf(db: Db, { kind, search }: EntryFilter): Promise<Condition[]> {
  const conditions: Condition[] = [];
  if (kind) conditions.push({ sql: `e.sourceId in (select id from ${SOURCES[kind]})`, params: [] });
  if (search) {
    const anyFound = Object.keys(TEXTS).map((field) => `e.${field} ${ANY_OF}`);
    const ids = Object.values(TEXTS).map((texts) => readIdsFound(db, texts, search));
    conditions.push({ sql: `(${anyFound.join(' or ')})`, params: await Promise.all(ids) });
  }
  return conditions;
}

/** The rows of the first condition that few entries meet, if there is one. */
async function readFewRows(db: Db, conditions: Condition[]): Promise<Condition | undefined> {
  for (const { sql, params } of conditions) {
    const [met] = await selectRows<{ count: number; rowids: string }>(
      db,
      `select count(*) as count, json_group_array(place) as rowids
       from (select e.rowid as place from ledgerEntries e where ${sql} limit ${FEW})`,
      params,
    );
    if (met && met.count < FEW) return { sql: `e.rowid ${ANY_OF}`, params: [met.rowids] };
  }
  return undefined;
}

/** Everyone's entries that pass the filter, the latest first, after those `shown`. */
export async function readEntries(
  db: Db,
  filter: EntryFilter,
  count: number,
  shown: readonly EntryLine[] = [],
): Promise<EntryLine[]> {
  const conditions = await conditionsOf(db, filter);
  const few = await readFewRows(db, conditions);
  if (few) conditions.push(few);
  const [to, offset] = placeAfter(shown, filter.to);
  return selectRows<EntryLine>(
    db,
    `select ${ENTRY_LINE} from ledgerEntries e ${JOIN_SOURCES} where e.rowid in (
       select e.rowid from ledgerEntries e ${few ? 'not indexed' : 'indexed by ledgerByDay'}
       where e.amount <> 0 and e.day between ? and ?
       ${conditions.map(({ sql }) => `and ${sql}`).join(' ')} ${LATEST_FIRST} limit ?, ?
     ) ${LATEST_FIRST}`,
    [filter.from, to, ...conditions.flatMap(({ params }) => params), offset, count],
  );
}

export const readExpenses = (db: Db, { from, to }: DayRange) =>
  selectRecords(db, 'expenses', 'select * from expenses where day between ? and ? order by rowid', [
    from,
    to,
  ]);
