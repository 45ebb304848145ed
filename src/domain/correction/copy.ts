import type { GameLog } from '../game/log';
import { leaderOf, type Split } from '../game/pay/prize';
import { withGame } from '../game/revise';
import type { Game, Reseating, Settlement } from '../records/game';
import { LEADER_TAKES_ALL, prizeOf, splitOf } from '../settlement/outcome';
import { hasTwoParties, renameBy, renameInLog, renameKeys, type Rename } from './rename';

/** This play, as new records of that game. */
export const replayedAs = (
  game: Game,
  { rounds, seatEvents }: GameLog,
  newId: () => string,
): GameLog => ({
  game,
  rounds: rounds.map((round) => ({ ...round, id: newId(), gameId: game.id })),
  seatEvents: seatEvents.map((event) => ({ ...event, id: newId(), gameId: game.id })),
});

/** A settled game as an unfinished one, on which every move of play works as it does on any other. */
export function copyToCorrect(settled: GameLog, newId: () => string, now: number): GameLog {
  const game: Game = {
    ...settled.game,
    id: newId(),
    correctsId: settled.game.id,
    state: 'active',
    reopened: true,
    voided: false,
    // A stake that is mended in an old game must not become the group's.
    groupId: null,
    winnerIds: [],
    endedAt: null,
    updatedAt: now,
  };
  return replayedAs(game, settled, newId);
}

/** Gives a copy's seats, with all that was played in them, to other players. */
export function reseated(copy: GameLog, rename: Rename, now: number): GameLog {
  const { playerIds, reseated: earlier } = copy.game;
  const moves = playerIds.map((playerId) => ({
    fromId: earlier.find(({ toId }) => toId === playerId)?.fromId ?? playerId,
    toId: rename(playerId),
  }));
  return withGame(renameInLog(copy, rename), { reseated: moves.filter(hasTwoParties) }, now);
}

/** The settled game's seats that have another player in its copy. */
export const seatsMoved = (settled: Pick<Game, 'playerIds'>, copy: Game): Reseating[] =>
  copy.reseated.filter(
    ({ fromId, toId }) => settled.playerIds.includes(fromId) && copy.playerIds.includes(toId),
  );

/** The settled game's split, as it applies to the copy. A winner stays only if chosen over the leader. */
export function splitToKeep(settled: GameLog, settlement: Settlement, copy: GameLog): Split {
  const [was, is] = [prizeOf(settled), prizeOf(copy)];
  if (!was || !is || is.contenders.length < 2) return LEADER_TAKES_ALL;
  const split = splitOf(settled.game, settlement);
  const rename = renameBy(seatsMoved(settled.game, copy.game));
  if (split.method === 'manual') return { ...split, amounts: renameKeys(split.amounts, rename) };
  if (split.method !== 'winner') return split;
  const { winnerId } = split;
  return winnerId && winnerId !== leaderOf(was)
    ? { ...split, winnerId: rename(winnerId) }
    : LEADER_TAKES_ALL;
}
