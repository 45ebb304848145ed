import { addRound, endGame } from '../../src/actions/play';
import { settleGame } from '../../src/actions/settleGame';
import { startGame } from '../../src/actions/startGame';
import { readBook, replaceBook } from '../../src/db/bulk';
import { generateSeason } from '../../src/domain/sample/season';
import { LEADER_TAKES_ALL } from '../../src/domain/settlement/outcome';
import { openTestDatabase } from '../database';
import { entries, rulesOf, valueOf } from '../play';

/** All that the stock holds is dated before this, and all that the browser adds is dated after. */
export const STOCKED_AT = Date.UTC(2024, 0, 1);

/** The book after some real actions, run here and not in the browser. */
export async function bookAfter(book, work, { newId, now }) {
  const context = { db: await openTestDatabase(), now, newId };
  await replaceBook(context.db, book);
  await work(async (action, input) => valueOf(await action(context, input)));
  const after = await readBook(context.db);
  await context.db.close();
  return after;
}

const STATES = ['active', ...Array(6).fill('ended'), ...Array(6).fill('settled')];

/** A season, with a game to play on, some to settle and some that no payment stops being deleted. */
export function stockedBook(roll) {
  const [seed, games] = [roll.between(0, 1e9), roll.between(10, 80)];
  const season = generateSeason({ seed, games, players: 6, endsAt: STOCKED_AT });
  const playerIds = season.players.slice(0, 3).map(({ id }) => id);
  const stake = { pointValue: 12_345, welfareMode: 'percent', welfareValue: 5_00 };
  const setup = { type: 'points', rules: rulesOf('points', stake), playerIds, groupId: null };

  async function addGames(run) {
    for (const state of STATES) {
      const gameId = roll.id();
      const scores = playerIds.map((id, seat) => [id, seat * roll.between(1, 40)]);
      await run(startGame, { ...setup, id: gameId, firstDealerId: playerIds[0] });
      await run(addRound, {
        gameId,
        roundId: roll.id(),
        entries: entries(Object.fromEntries(scores)),
      });
      if (state !== 'active') await run(endGame, { gameId });
      if (state !== 'settled') continue;
      const confirmation = { settlementId: roll.id(), split: LEADER_TAKES_ALL, paidNow: {} };
      await run(settleGame, { gameId, ...confirmation });
    }
  }
  return bookAfter(season, addGames, { newId: roll.id, now: () => STOCKED_AT });
}
