import type { Db } from '../../db/database';
import {
  countUnfinishedGames,
  readGameLog,
  readLastSettledOn,
  readPots,
  readRecentGames,
  readUnfinishedGames,
} from '../../db/queries/games';
import { readPlayedLogs } from '../../db/queries/history';
import { readAccounts } from '../../db/queries/ledger';
import { readFund } from '../../db/queries/welfare';
import { gameDayOf } from '../../domain/days';
import { isScored, type GameLog } from '../../domain/game/log';
import { outstanding } from '../../domain/ledger/account';
import type { AnyGame, Game } from '../../domain/records/game';
import { now } from '../../platform/clock';
import { forgetFailedReads, queryClient } from './client';
import { queryOf } from './read';
import { defineRead, usePages, useRead } from './useRead';

const RECENT_GAMES = 5;
const UNFINISHED_GAMES = 5;

const idsOf = (games: readonly AnyGame[]) => games.map((game) => game.id);

const readLogs = async (db: Db, games: readonly Game[]): Promise<GameLog[]> =>
  games.length > 0 ? (await readPlayedLogs(db, idsOf(games))).filter(isScored) : [];

async function readHome(db: Db) {
  const [unfinished, recent, accounts, fund, tonight] = await Promise.all([
    readUnfinishedGames(db, UNFINISHED_GAMES),
    readRecentGames(db, RECENT_GAMES),
    readAccounts(db),
    readFund(db),
    readLastSettledOn(db, gameDayOf(now())),
  ]);
  const [latest, ...others] = unfinished;
  const [latestLog, otherLogs, unfinishedCount, pots] = await Promise.all([
    // Read this way it stays in the game cache, ready for Resume.
    latest && readGameLog(db, latest.id),
    readLogs(db, others),
    unfinished.length < UNFINISHED_GAMES ? unfinished.length : countUnfinishedGames(db),
    readPots(db, idsOf(recent)),
  ]);
  return {
    unfinished: [latestLog, ...otherLogs].filter((log) => log !== undefined),
    olderUnfinished: unfinishedCount - unfinished.length,
    recent: recent.map((game) => ({ game, pot: pots.get(game.id) })),
    balances: { ...outstanding(accounts), fund },
    tonight,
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
export async function readHomeEarly(db: Db): Promise<void> {
  await queryClient.prefetchQuery(queryOf(db, homeRead));
  // Home's own read then meets the failure again, once there is someone to report damage to.
  forgetFailedReads();
}

const olderUnfinished = defineRead({
  run: async (db, skipped: number, count: number, shown: readonly GameLog[] = []) =>
    readLogs(db, await readUnfinishedGames(db, count, skipped + shown.length)),
});

/** The unfinished games that Home only counts. */
export const useOlderUnfinished = () => usePages(olderUnfinished, UNFINISHED_GAMES);
