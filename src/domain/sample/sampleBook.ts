import type { Book } from '../records/collections';
import { dice } from './dice';
import { morningAfter } from './morningAfter';
import { playSampleRounds, ROUND_MS, sampleRules } from './sampleGame';
import { playSeason } from './season';

/** With this one, each player's chip has a colour of its own, and the last game is of Points. */
const SEASON_SEED = 1456;
const GAME_SEED = 12;
const ROUNDS_IN_PLAY = 5;

/** What a newcomer looks around in: a month of one group's games, and one still in play. */
export function sampleBook(now: number): Book {
  const evening = new Date(now).setHours(18, 30, 0, 0);
  const keeper = playSeason({ seed: SEASON_SEED, games: 45, players: 6, endsAt: evening });
  morningAfter(keeper, now);
  const { book } = keeper;
  const roll = dice(GAME_SEED);
  const playerIds = book.players.slice(0, 5).map(({ id }) => id);
  const setup = {
    id: roll.id(),
    type: 'pool201',
    rules: sampleRules('pool201', roll),
    playerIds,
    firstDealerId: roll.pick(playerIds),
    groupId: null,
  } as const;
  const log = playSampleRounds(setup, ROUNDS_IN_PLAY, now - ROUNDS_IN_PLAY * ROUND_MS, roll);
  book.games.push(log.game);
  book.rounds.push(...log.rounds);
  book.seatEvents.push(...log.seatEvents);
  return book;
}
