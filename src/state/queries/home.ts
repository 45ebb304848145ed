import type { Db } from '../../db/database';
import {
  readGameLog,
  readPots,
  readRecentGames,
  readUnfinishedGames,
} from '../../db/queries/games';
import { readAccounts } from '../../db/queries/ledger';
import { readFund } from '../../db/queries/welfare';
import { outstanding } from '../../domain/ledger/account';
import { settledTonight } from '../../domain/tonight';
import { now } from '../../platform/clock';
import { queryClient } from './client';
import { queryOf } from './read';
import { defineRead, useRead } from './useRead';

const RECENT_GAMES = 5;

async function readHome(db: Db) {
  const [unfinished, recent, accounts, fund] = await Promise.all([
    readUnfinishedGames(db),
    readRecentGames(db, RECENT_GAMES),
    readAccounts(db),
    readFund(db),
  ]);
  const [logs, pots] = await Promise.all([
    Promise.all(unfinished.map((game) => readGameLog(db, game.id))),
    readPots(
      db,
      recent.map((game) => game.id),
    ),
  ]);
  return {
    unfinished: logs.filter((log) => log !== undefined),
    recent: recent.map((game) => ({ game, pot: pots.get(game.id) })),
    balances: { ...outstanding(accounts), fund },
    tonight: settledTonight([...recent, ...unfinished], now()),
  };
}

export type Home = Awaited<ReturnType<typeof readHome>>;

const homeRead = defineRead({
  followsClock: true,
  run: readHome,
});

/** All of Home in one read, so that it appears at once and nothing shifts under a thumb. */
export const useHome = () => useRead(homeRead);

/** Before Home mounts, so that it is drawn once, with its data. */
export const readHomeEarly = (db: Db) => queryClient.prefetchQuery(queryOf(db, homeRead));
