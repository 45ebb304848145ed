import type { Day } from '../../domain/days';
import type { StatementLine, WelfareLine, WelfareMonth } from '../../domain/ledger/statement';
import { negate, paise } from '../../domain/money/paise';
import { EVERY_DAY, type DayRange } from '../../domain/periods';
import type { PlayerFigures } from '../../domain/statement/figures';
import type { Db } from '../database';
import { selectNumber, selectRecords, selectRows } from '../read';
import { readAgainst } from './against';
import { readBooked } from './booked';

/** How SQLite spells "no limit". */
const ALL = -1;
/** The screen has its turn while SQLite reads, so each slice must be a few frames' work at most. */
const LINES_A_SLICE = 500;

interface LineFilter extends DayRange {
  /** Null is everyone. */
  playerId: string | null;
}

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

export const countLines = (db: Db, { playerId, from, to }: LineFilter) =>
  selectNumber(
    db,
    `select count(*) from ledgerEntries e where ${seenOf(playerId)} and e.day between ? and ?`,
    [playerId, from, to],
  );

/** Gives the entries a slice at a time, the earliest first, with balances that run from `openings`. */
export async function walkLines(
  db: Db,
  { playerId, from, to }: LineFilter,
  openings: readonly PlayerFigures[],
  onSlice: (lines: StatementLine[]) => void,
) {
  const balances = new Map(openings.map((player) => [player.playerId, negate(player.opening)]));
  const read: { day: Day }[] = [];
  for (;;) {
    const lines = await selectRows<StatementLine>(
      db,
      `select ${ENTRY_LINE} from ledgerEntries e ${JOIN_SOURCES}
       where ${seenOf(playerId)} and e.day <= ? and e.day >= ?
       order by e.day, e.isOpening desc, e.seq, e.rowid limit ?, ?`,
      [playerId, to, ...placeAfter(read, from), LINES_A_SLICE],
    );
    for (const line of lines) {
      line.balance = paise((balances.get(line.playerId) ?? 0) + line.amount);
      balances.set(line.playerId, line.balance);
      read.push({ day: line.day });
    }
    if (lines.length > 0) onSlice(lines);
    if (lines.length < LINES_A_SLICE) return;
  }
}

/** A player's entries, the latest first, after those `shown`. */
export async function readStatement(
  db: Db,
  playerId: string,
  count: number,
  shown: readonly StatementLine[] = [],
  { from, to } = EVERY_DAY,
) {
  const lines = await selectRows<StatementLine>(
    db,
    `select ${ENTRY_LINE}, balances.balance - (
       select total(amount) from ledgerEntries where amount <> 0 and playerId = ? and day > ?
     ) as balance from ledgerEntries e ${JOIN_SOURCES}
     left join balances on balances.playerId = e.playerId
     where ${seenOf(playerId)} and e.day between ? and ? ${LATEST_FIRST} limit ?, ?`,
    [playerId, to, playerId, from, ...placeAfter(shown, to), count],
  );
  // Every line arrives with the closing balance, which is wound back by the lines above it.
  let above = shown.at(-1);
  for (const line of lines) {
    if (above) line.balance = paise(above.balance - above.amount);
    above = line;
  }
  return lines;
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
export const readWelfareLines = (
  db: Db,
  count = ALL,
  shown: readonly WelfareLine[] = [],
  { from, to } = EVERY_DAY,
) =>
  selectRows<WelfareLine>(
    db,
    `select e.id, e.seq, e.kind, e.gameId, e.sourceId, e.amount, e.reason, e.day,
       ${GAME_OF_LINE}
     from welfareEntries e ${JOIN_GAME}
     where e.day between ? and ? order by e.day desc, e.seq desc limit ?, ?`,
    [from, ...placeAfter(shown, to), count],
  );

/** Totals by month, the latest first. */
export const readWelfareMonths = (db: Db) =>
  selectRows<WelfareMonth>(
    db,
    `select min(day) as day, sum(max(amount, 0)) as added, sum(max(-amount, 0)) as taken
     from welfareEntries group by substr(day, 1, 7) order by 1 desc`,
  );
