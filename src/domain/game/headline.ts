import type { Game } from '../records/game';
import { listOf } from '../words';

const WITHOUT_WINNER: Record<Game['state'], string> = {
  active: 'In play',
  ended: 'Not settled yet',
  settled: 'Settled',
  abandoned: 'Discarded',
};

/** "Asha won", "Asha and Ravi won", or why nobody has. */
export const headlineOf = (game: Game, nameOf: (playerId: string) => string): string =>
  game.winnerIds.length > 0
    ? `${listOf(game.winnerIds.map(nameOf))} won`
    : WITHOUT_WINNER[game.state];
