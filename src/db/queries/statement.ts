import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { StatementLine, WelfareLine, WelfareMonth } from '../../domain/ledger/statement';
import { paise } from '../../domain/money/paise';
import type { Db } from '../database';
import { findRecord, selectNumber, selectRecords, selectRows } from '../read';
import { readAgainst } from './against';
import { readDatedAccounts } from './ledger';

/** How SQLite spells "no limit". */
const ALL = -1;

const LINES = `
  select e.id, e.seq, e.playerId, e.kind, e.sourceId, e.gameId, e.amount, e.date, e.note,
    balances.balance, games.type as gameType, p.method,
    case when e.kind = 'settlement' then 'game' when e.kind = 'payment' then 'payment'
      when a.playerId = e.playerId then a.kind else 'bearing' end as event,
    coalesce(nullif(p.fromId, e.playerId), nullif(p.toId, e.playerId),
      nullif(a.playerId, e.playerId), nullif(a.bearerId, e.playerId)) as otherId
  from ledgerEntries e
  left join balances on balances.playerId = e.playerId
  left join games on games.id = e.gameId
  left join payments p on e.kind = 'payment' and p.id = e.sourceId
  left join adjustments a on e.kind = 'adjustment' and a.id = e.sourceId`;

/** Takes the player's id as a parameter either way, and leaves SQLite free to use their index. */
const ofPlayer = (playerId: string | null) => (playerId === null ? '? is null' : 'e.playerId = ?');

/** A slice of a player's entries, or with null of everyone's, in the order of recording. */
export const readLinesAfter = (db: Db, playerId: string | null, seq: number, limit: number) =>
  selectRows<Omit<StatementLine, 'balance'>>(
    db,
    `${LINES} where ${ofPlayer(playerId)} and e.seq > ? order by e.seq limit ?`,
    [playerId, seq, limit],
  );

const seqAbove = (shown: readonly { seq: number }[]) =>
  shown.at(-1)?.seq ?? Number.MAX_SAFE_INTEGER;

/** A player's entries, or with null everyone's, the latest recorded first, after those `shown`. */
export async function readStatement(
  db: Db,
  playerId: string | null,
  count: number,
  shown: readonly StatementLine[] = [],
) {
  const lines = await selectRows<StatementLine>(
    db,
    `${LINES} where ${ofPlayer(playerId)} and e.seq < ? order by e.seq desc limit ?`,
    [playerId, seqAbove(shown), count],
  );
  // Every line arrives with today's balance, which is wound back by the lines above it.
  const balanceBefore = (line: StatementLine) => paise(line.balance - line.amount);
  const before = new Map(shown.map((line) => [line.playerId, balanceBefore(line)]));
  for (const line of lines) {
    line.balance = before.get(line.playerId) ?? line.balance;
    before.set(line.playerId, balanceBefore(line));
  }
  return lines;
}

/** How many of a player's latest entries it takes to show every one that is open. */
export async function countOpenEntries(db: Db, playerId: string) {
  const [{ openSince = null } = {}] = await readDatedAccounts(db, playerId);
  if (openSince === null) return 0;
  return selectNumber(
    db,
    `select count(*) from ledgerEntries where playerId = ?
     and seq >= (select min(seq) from ledgerEntries where playerId = ? and date >= ?)`,
    [playerId, playerId, startOfDay(openSince).getTime()],
  );
}

/** A payment or an adjustment, with the latest of the games that it counts against. */
export async function readSource(
  db: Db,
  kind: 'payment' | 'adjustment',
  id: string,
  limit: number,
) {
  const record = await findRecord(db, `${kind}s`, id);
  if (!record) return null;
  const gameIds = await readAgainst(db, record);
  const games = await selectRecords(
    db,
    'games',
    `select * from games where id in (select value from json_each(?))
     order by startedAt desc limit ?`,
    [JSON.stringify(gameIds), limit],
  );
  return { record, games, count: gameIds.length };
}

/** The fund's entries, the latest recorded first, after those `shown`. */
export const readWelfareLines = (db: Db, count = ALL, shown: readonly WelfareLine[] = []) =>
  selectRows<WelfareLine>(
    db,
    `select e.id, e.seq, e.kind, e.gameId, e.adjustmentId, e.amount, e.reason, e.date,
       games.type as gameType
     from welfareEntries e left join games on games.id = e.gameId
     where e.seq < ? order by e.seq desc limit ?`,
    [seqAbove(shown), count],
  );

/** Totals by local month, the latest first. SQLite in a browser does not know the time zone. */
export async function readWelfareMonths(db: Db): Promise<WelfareMonth[]> {
  const entries = await selectRows<{ date: number; amount: number }>(
    db,
    'select date, amount from welfareEntries order by date',
  );
  const months: WelfareMonth[] = [];
  let ends = -Infinity;
  for (const { date, amount } of entries) {
    if (date >= ends) {
      months.push({ date, added: paise(0), taken: paise(0) });
      ends = addMonths(startOfMonth(date), 1).getTime();
    }
    const month = months.at(-1);
    const side = amount > 0 ? 'added' : 'taken';
    if (month) month[side] = paise(month[side] + Math.abs(amount));
  }
  return months.reverse();
}
