import { accept, refuse, type Result } from '../result';
import { arrangeTable, type Seating } from './lifecycle';
import type { GameLog } from './log';
import { replay } from './replay';
import { withGame, wrongState } from './revise';
import { dealerOf, idsIn } from './table';

const nextDealerOf = (log: GameLog) => dealerOf(log.game, replay(log).table);

/** Gives the coming round's deal to this player. It then moves on from them. */
export function chooseDealer(
  log: GameLog,
  { playerId }: { playerId: string },
  now: number,
): Result<GameLog> {
  if (log.game.state !== 'active') return wrongState(log.game);
  if (!idsIn(replay(log).table).includes(playerId)) return refuse({ code: 'notSeated', playerId });
  if (playerId === nextDealerOf(log)) return accept(log);
  const roundIndex = log.rounds.length;
  const choice =
    roundIndex === 0
      ? { firstDealerId: playerId, chosenDealer: null }
      : { chosenDealer: { playerId, roundIndex } };
  return accept(withGame(log, choice, now));
}

/** Sets the seats. Once play has begun, whoever was about to deal still does. */
export function arrangeSeats(log: GameLog, seating: Seating, now: number): Result<GameLog> {
  const arranged = arrangeTable(log, seating, now);
  const playerId = log.rounds.length > 0 && nextDealerOf(log);
  return arranged.ok && playerId ? chooseDealer(arranged.value, { playerId }, now) : arranged;
}
