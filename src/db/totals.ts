import { COUNTED_COLLECTIONS } from './changeCount';

/**
 * Figures that would otherwise take a pass over the whole history. SQLite's triggers keep them, in
 * the transaction that changes their source, so no action can forget one. Backups leave them out.
 */
interface Total {
  columns: string;
  /** Fills the empty table from its sources. */
  recount: string;
  /** For each collection: what adding the row `new` does, and what taking away `old` does. */
  sources: Record<string, { add: string; take: string }>;
}

const balances: Total = {
  columns: '(playerId primary key, balance) without rowid',
  recount:
    'insert into balances select playerId, sum(amount) from ledgerEntries group by playerId;',
  sources: {
    ledgerEntries: {
      add: `insert into balances values (new.playerId, new.amount)
        on conflict (playerId) do update set balance = balance + new.amount;`,
      take: 'update balances set balance = balance - old.amount where playerId = old.playerId;',
    },
  },
};

const gameCounts: Total = {
  columns: '(playerId primary key, settledGames) without rowid',
  recount: 'insert into gameCounts select playerId, count(*) from results group by playerId;',
  sources: {
    results: {
      add: `insert into gameCounts values (new.playerId, 1)
        on conflict (playerId) do update set settledGames = settledGames + 1;`,
      take: 'update gameCounts set settledGames = settledGames - 1 where playerId = old.playerId;',
    },
  },
};

const fund: Total = {
  columns: '(balance)',
  recount: 'insert into fund select coalesce(sum(amount), 0) from welfareEntries;',
  sources: {
    welfareEntries: {
      add: 'update fund set balance = balance + new.amount;',
      take: 'update fund set balance = balance - old.amount;',
    },
  },
};

const TOTALS = Object.entries({ balances, gameCounts, fund });

export const SOURCES_OF_TOTALS = new Map(
  TOTALS.map(([total, { sources }]) => [total, Object.keys(sources)]),
).set('backupMarks', ['backupMarks', ...COUNTED_COLLECTIONS]);

const TRIGGERS = TOTALS.flatMap(([total, { sources }]) =>
  Object.entries(sources).flatMap(([source, { add, take }]) =>
    Object.entries({ insert: add, delete: take, update: take + add }).map(([event, body]) => ({
      name: `${total}_${source}_${event}`,
      definition: `after ${event} on ${source} begin ${body} end`,
    })),
  ),
);

export const CREATE_TOTALS = [
  ...TOTALS.map(([name, { columns, recount }]) => `create table ${name} ${columns}; ${recount}`),
  ...TRIGGERS.map(({ name, definition }) => `create trigger ${name} ${definition};`),
].join('');

export const DROP_TOTALS = [
  ...TRIGGERS.map(({ name }) => `drop trigger if exists ${name};`),
  ...TOTALS.map(([name]) => `drop table if exists ${name};`),
].join('');
