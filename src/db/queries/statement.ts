import { FIRST_DAY, LAST_DAY, type Day } from '../../domain/days';
import type {
  EntryLine,
  StatementLine,
  WelfareLine,
  WelfareMonth,
} from '../../domain/ledger/statement';
import { paise } from '../../domain/money/paise';
import type { Db } from '../database';
import { selectNumber, selectRecords, selectRows } from '../read';
import { readAgainst } from './against';
import { readBooked } from './booked';
import { readDatedAccounts } from './ledger';

/** How SQLite spells "no limit". */
const ALL = -1;

/** A quote in a typed name is escaped, so only an alteration itself can match these. */
const GAME_OF_LINE = `games.type as gameType, games.name as gameName, games.kind as gameKind,
  case when instr(c.alterations, '"what":"voided"') then 'voided'
    when instr(c.alterations, '"what":"restored"') then 'restored' end as turn`;

const JOIN_GAME = `left join games on games.id = e.gameId
  left join corrections c on e.kind = 'correction' and c.id = e.sourceId`;

/** An EntryLine, from `ledgerEntries e` and JOIN_SOURCES. */
export const ENTRY_LINE = `
  e.id, e.seq, e.playerId, e.kind, e.sourceId, e.gameId, e.amount, e.day, e.note,
  ${GAME_OF_LINE}, p.method, coalesce(p.advance, 0) as advance,
  case when e.kind = 'settlement' then 'game' when e.kind <> 'adjustment' then e.kind
    when a.playerId = e.playerId then a.kind
    when a.kind = 'reversal' then 'bearingReversal' else 'bearing' end as event,
  coalesce(nullif(p.fromId, e.playerId), nullif(p.toId, e.playerId),
    nullif(a.playerId, e.playerId), nullif(a.bearerId, e.playerId)) as otherId`;

export const JOIN_SOURCES = `${JOIN_GAME}
  left join payments p on e.kind = 'payment' and p.id = e.sourceId
  left join adjustments a on e.kind = 'adjustment' and a.id = e.sourceId`;

export const LATEST_FIRST = 'order by e.day desc, e.isOpening, e.seq desc, e.rowid desc';

/** Takes the player's id as a parameter either way, and leaves SQLite free to use their index. */
const seenOf = (playerId: string | null) =>
  `e.amount <> 0 and ${playerId === null ? '? is null' : 'e.playerId = ?'}`;

/** Where a list goes on: at the day of its last line, past the lines that it has of that day. */
export function placeAfter(shown: readonly { day: Day }[], start: Day): [day: Day, offset: number] {
  const day = shown.at(-1)?.day ?? start;
  let offset = 0;
  while (shown.at(-1 - offset)?.day === day) offset += 1;
  return [day, offset];
}

export const countLines = (db: Db, playerId: string | null) =>
  selectNumber(db, `select count(*) from ledgerEntries e where ${seenOf(playerId)}`, [playerId]);

/** A slice of a player's entries, or with null of everyone's, the earliest first. */
export const readLinesAfter = (
  db: Db,
  playerId: string | null,
  read: readonly { day: Day }[],
  limit: number,
) =>
  selectRows<EntryLine>(
    db,
    `select ${ENTRY_LINE} from ledgerEntries e ${JOIN_SOURCES}
     where ${seenOf(playerId)} and e.day >= ?
     order by e.day, e.isOpening desc, e.seq, e.rowid limit ?, ?`,
    [playerId, ...placeAfter(read, FIRST_DAY), limit],
  );

/** A player's entries, the latest first, after those `shown`. */
export async function readStatement(
  db: Db,
  playerId: string,
  count: number,
  shown: readonly StatementLine[] = [],
) {
  const lines = await selectRows<StatementLine>(
    db,
    `select ${ENTRY_LINE}, balances.balance from ledgerEntries e ${JOIN_SOURCES}
     left join balances on balances.playerId = e.playerId
     where ${seenOf(playerId)} and e.day <= ? ${LATEST_FIRST} limit ?, ?`,
    [playerId, ...placeAfter(shown, LAST_DAY), count],
  );
  // Every line arrives with today's balance, which is wound back by the lines above it.
  let above = shown.at(-1);
  for (const line of lines) {
    if (above) line.balance = paise(above.balance - above.amount);
    above = line;
  }
  return lines;
}

/** How many of a player's latest entries it takes to show every one that is open. */
export async function countOpenEntries(db: Db, playerId: string) {
  const [{ openSince = null } = {}] = await readDatedAccounts(db, playerId);
  if (openSince === null) return 0;
  return selectNumber(
    db,
    `select count(*) from ledgerEntries where playerId = ? and amount <> 0 and day >= ?`,
    [playerId, openSince],
  );
}

/** A ledger record, with the latest of the games that it counts against or corrects. */
export async function readSource(db: Db, id: string, limit: number) {
  const booked = await readBooked(db, id);
  if (!booked) return null;
  const gameIds =
    booked.kind === 'correction' ? [booked.record.gameId] : await readAgainst(db, booked);
  const games = await selectRecords(
    db,
    'games',
    `select * from games where id in (select value from json_each(?))
     order by day desc, seq desc limit ?`,
    [JSON.stringify(gameIds), limit],
  );
  return { ...booked, games, count: gameIds.length };
}

/** The fund's entries, the latest first, after those `shown`. */
export const readWelfareLines = (db: Db, count = ALL, shown: readonly WelfareLine[] = []) =>
  selectRows<WelfareLine>(
    db,
    `select e.id, e.seq, e.kind, e.gameId, e.sourceId, e.amount, e.reason, e.day,
       ${GAME_OF_LINE}
     from welfareEntries e ${JOIN_GAME}
     where e.day <= ? order by e.day desc, e.seq desc limit ?, ?`,
    [...placeAfter(shown, LAST_DAY), count],
  );

/** Totals by month, the latest first. */
export const readWelfareMonths = (db: Db) =>
  selectRows<WelfareMonth>(
    db,
    `select min(day) as day, sum(max(amount, 0)) as added, sum(max(-amount, 0)) as taken
     from welfareEntries group by substr(day, 1, 7) order by 1 desc`,
  );
