import type { GameLog } from '../game/log';
import type { AnyGame, Draft, Reseating, Round } from '../records/game';

/** Gives the player who takes this one's place. */
export type Rename = (playerId: string) => string;

export const renameBy =
  (moves: readonly Reseating[]): Rename =>
  (playerId) =>
    moves.find(({ fromId }) => fromId === playerId)?.toId ?? playerId;

export const renameKeys = <T>(byPlayer: Record<string, T>, rename: Rename): Record<string, T> =>
  Object.fromEntries(
    Object.entries(byPlayer).map(([playerId, value]) => [rename(playerId), value]),
  );

export const renameEach = <T extends { playerId: string }>(
  records: readonly T[],
  rename: Rename,
): T[] => records.map((record) => ({ ...record, playerId: rename(record.playerId) }));

export const renameParties = <T extends Record<'fromId' | 'toId', string | null>>(
  record: T,
  rename: Rename,
): T => ({
  ...record,
  fromId: record.fromId && rename(record.fromId),
  toId: record.toId && rename(record.toId),
});

export const renameInGame = <G extends AnyGame>(game: G, rename: Rename): G => ({
  ...game,
  playerIds: game.playerIds.map(rename),
  winnerIds: game.winnerIds.map(rename),
  firstDealerId: game.firstDealerId && rename(game.firstDealerId),
  chosenDealer: game.chosenDealer && {
    ...game.chosenDealer,
    playerId: rename(game.chosenDealer.playerId),
  },
});

export const renameInRound = (round: Round, rename: Rename): Round => ({
  ...round,
  scores: renameKeys(round.scores, rename),
  kinds: renameKeys(round.kinds, rename),
});

export const renameInDraft = (draft: Draft, rename: Rename): Draft => ({
  ...draft,
  entries: renameKeys(draft.entries, rename),
});

export const renameInLog = ({ game, rounds, seatEvents }: GameLog, rename: Rename): GameLog => ({
  game: renameInGame(game, rename),
  rounds: rounds.map((round) => renameInRound(round, rename)),
  seatEvents: renameEach(seatEvents, rename),
});

export const hasTwoParties = ({
  fromId,
  toId,
}: Record<'fromId' | 'toId', string | null>): boolean => fromId !== toId;
