import { addRound, endGame } from '../src/actions/play';
import { savePlayer } from '../src/actions/players';
import { settleGame } from '../src/actions/settleGame';
import { startGame } from '../src/actions/startGame';
import { readBalance } from '../src/db/queries/ledger';
import { LEADER_TAKES_ALL } from '../src/domain/settlement/outcome';
import { openTestDatabase } from './database';
import { entries, rulesOf, valueOf } from './play';

/** Real actions on a real database that holds players whose ids and names are these letters. */
export async function scorekeeper(players = 'ABC') {
  let made = 0;
  const newId = () => `id${(made += 1)}`;
  const clock = { time: 1_000_000 };
  const context = { db: await openTestDatabase(), now: () => clock.time + made, newId };
  const attempt = (action, input) => action(context, input);
  const run = async (action, input) => valueOf(await attempt(action, input));
  for (const id of players) await run(savePlayer, { id, name: id });

  async function start(type, rules = {}, setup = {}) {
    const id = newId();
    const seating = { playerIds: [...players], firstDealerId: players[0], groupId: null };
    await run(startGame, { id, type, rules: rulesOf(type, rules), ...seating, ...setup });
    return id;
  }

  /** A settled Points game of one round, at ₹1 a point unless the rules say otherwise. */
  async function settled(scores, rules = {}, paidNow = {}) {
    const gameId = await start('points', { pointValue: 10_000, ...rules });
    await run(addRound, { gameId, roundId: newId(), entries: entries(scores) });
    await run(endGame, { gameId });
    await run(settleGame, { gameId, settlementId: newId(), split: LEADER_TAKES_ALL, paidNow });
    return gameId;
  }

  return {
    db: context.db,
    context,
    newId,
    /** Sets the clock to a local time, such as '2027-03-01T00:30'. */
    at: (time) => void (clock.time = new Date(time).getTime()),
    run,
    refusal: async (action, input) => (await attempt(action, input)).refusal,
    start,
    settled,
    /** In rupees, in the order of the players. */
    balances: () =>
      Promise.all([...players].map(async (id) => (await readBalance(context.db, id)) / 100)),
  };
}
