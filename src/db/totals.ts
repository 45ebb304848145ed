/**
 * Figures that would otherwise take a pass over the whole history. SQLite's triggers keep them, in
 * the transaction that changes their source, so no action can forget one. Backups leave them out.
 */
interface Total {
  columns: string;
  /** Fills the empty table from its sources. */
  recount: string;
  /** For each source table: what adding the row `new` does, and what taking away `old` does. */
  sources: Record<string, { add: string; take: string; change?: string }>;
}

/** Sets rows of `balances` from their player's whole ledger. */
const RECOUNT_BALANCE = `
  update balances set
    balance = (select coalesce(sum(amount), 0) from ledgerEntries where playerId = balances.playerId),
    (openSeq, openSince) = (
      select seq, date from ledgerEntries
      where playerId = balances.playerId and seq > (
        select coalesce(max(seq), 0) from (
          select seq, sum(amount) over (order by seq) as running
          from ledgerEntries where playerId = balances.playerId
        ) where running = 0
      ) order by seq limit 1
    )`;

const OPEN_BALANCE = 'insert or ignore into balances (playerId) values (new.playerId);';

const balances: Total = {
  columns: '(playerId primary key, balance default 0, openSeq, openSince) without rowid',
  recount: `insert into balances (playerId) select distinct playerId from ledgerEntries;
    ${RECOUNT_BALANCE};`,
  sources: {
    ledgerEntries: {
      // An entry that is its player's latest, as a newly recorded one is, needs no recount.
      add: `${OPEN_BALANCE}
        update balances set
          balance = balance + new.amount,
          openSeq = iif(balance + new.amount = 0, null, coalesce(openSeq, new.seq)),
          openSince = iif(balance + new.amount = 0, null, coalesce(openSince, new.date))
        where playerId = new.playerId;
        ${RECOUNT_BALANCE} where playerId = new.playerId and 1 < (
          select count(*) from ledgerEntries where playerId = new.playerId and seq >= new.seq
        );`,
      take: `${RECOUNT_BALANCE} where playerId = old.playerId;`,
      change: `${OPEN_BALANCE} ${RECOUNT_BALANCE} where playerId in (old.playerId, new.playerId);`,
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

/** An index into the `againstGameIds` of a table, which SQLite cannot build on a JSON list. */
const against = (collection: string): Total => ({
  columns: '(gameId, sourceId, primary key (gameId, sourceId)) without rowid',
  recount: `insert or ignore into ${collection}Against
    select value, ${collection}.id from ${collection}, json_each(againstGameIds) order by 1, 2;`,
  sources: {
    [collection]: {
      add: `insert or ignore into ${collection}Against
        select value, new.id from json_each(new.againstGameIds);`,
      take: `delete from ${collection}Against
        where gameId in (select value from json_each(old.againstGameIds)) and sourceId = old.id;`,
    },
  },
});

const TOTALS = Object.entries({
  balances,
  gameCounts,
  fund,
  paymentsAgainst: against('payments'),
  adjustmentsAgainst: against('adjustments'),
});

export const SOURCES_OF_TOTALS = new Map(
  TOTALS.map(([total, { sources }]) => [total, Object.keys(sources)]),
);

const TRIGGERS = TOTALS.flatMap(([total, { sources }]) =>
  Object.entries(sources).flatMap(([source, { add, take, change = take + add }]) =>
    Object.entries({ insert: add, delete: take, update: change }).map(([event, body]) => ({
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
