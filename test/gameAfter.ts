import { addRound } from '../src/actions/play';
import { entries } from './play';
import { renderApp } from './renderApp';
import { scorekeeper } from './scorekeeper';

/** Renders the Scoreboard of a game between A, B and C, after these rounds. */
export async function gameAfter(type, rules, ...rounds) {
  const keeper = await scorekeeper();
  const gameId = await keeper.start(type, rules);
  for (const scores of rounds) {
    await keeper.run(addRound, { gameId, roundId: keeper.newId(), entries: entries(scores) });
  }
  return { ...keeper, gameId, ...(await renderApp(`/game/${gameId}`, keeper.db)) };
}
