import { checkDay, gameDayOf, type Day } from '../days';
import { parseGameName } from '../input/text';
import type { Game } from '../records/game';
import type { Rules } from '../records/rules';
import type { Refusal } from '../refusal';
import { accept, refuse, type Result } from '../result';
import { lateJoiners, type GameLog } from './log';
import { replay } from './replay';
import { isUnfinished, withGame, wrongState } from './revise';
import { checkRules, tableSize } from './rules';
import { nextDealerAmong, seatsHeld } from './table';

export type Seating = Pick<Game, 'playerIds' | 'firstDealerId'>;

/** What may be said of any game. The name is as typed. Left out, each has its default or stays. */
export interface GameLabel {
  name?: string;
  day?: Day;
}

export type GameSetup = Seating & GameLabel & Pick<Game, 'id' | 'type' | 'groupId' | 'rules'>;

export function checkPlayers(playerIds: readonly string[], max: number): Refusal | null {
  if (playerIds.length < 2 || playerIds.length > max) return { code: 'playerCount', max };
  const twice = playerIds.find((playerId, seat) => playerIds.indexOf(playerId) !== seat);
  return twice ? { code: 'alreadySeated', playerId: twice } : null;
}

/** Checks those who sit down for the first round. */
export function checkStarters(rules: Rules, { playerIds, firstDealerId }: Seating): Refusal | null {
  const refusal = checkPlayers(playerIds, tableSize(rules));
  if (refusal) return refusal;
  return playerIds.includes(firstDealerId) ? null : { code: 'notSeated', playerId: firstDealerId };
}

export function startersOf(log: GameLog): string[] {
  const late = lateJoiners(log);
  return log.game.playerIds.filter((playerId) => !late.includes(playerId));
}

export function newGame(setup: GameSetup, now: number, seq: number): Result<Game> {
  const tonight = gameDayOf(now);
  const { id, type, playerIds, firstDealerId, groupId, rules, day = tonight } = setup;
  const refusal =
    checkRules(type, rules) ?? checkStarters(rules, setup) ?? checkDay(day, now, tonight);
  if (refusal) return refuse(refusal);
  const name = parseGameName(setup.name ?? '');
  if (!name.ok) return name;
  return accept({
    id,
    kind: 'scored',
    seq,
    day,
    name: name.value,
    type,
    state: 'active',
    playerIds,
    firstDealerId,
    groupId,
    rules,
    reopened: false,
    backdated: day < tonight,
    alreadyPaid: false,
    voided: false,
    correctsId: null,
    reseated: [],
    chosenDealer: null,
    winnerIds: [],
    startedAt: now,
    endedAt: null,
    updatedAt: now,
  });
}

/** Changes the name or the day of an unfinished game, or of a correction's copy. */
export function relabelGame(log: GameLog, label: GameLabel, now: number): Result<GameLog> {
  const { game } = log;
  if (!isUnfinished(game)) return wrongState(game);
  const { day = game.day } = label;
  const refusal = checkDay(day, now, game.day);
  if (refusal) return refuse(refusal);
  const name = parseGameName(label.name ?? game.name ?? '');
  const backdated = day === game.day ? game.backdated : day < gameDayOf(game.startedAt);
  return name.ok ? accept(withGame(log, { name: name.value, day, backdated }, now)) : name;
}

/** The same seats and rules, less anyone who left, with the deal moved on by one. */
export function rematchSetup(log: GameLog, id: string): GameSetup {
  const { game } = log;
  const { table } = replay(log);
  const playerIds = seatsHeld(table).map((seat) => seat.playerId);
  const firstDealerId = nextDealerAmong(game, table, playerIds) ?? game.firstDealerId;
  return {
    id,
    type: game.type,
    playerIds,
    firstDealerId,
    groupId: game.groupId,
    rules: game.rules,
  };
}

/** Sets the seats and the first dealer. Once play has begun, the same players must remain. */
export function arrangeTable(log: GameLog, seating: Seating, now: number): Result<GameLog> {
  const { game } = log;
  const { playerIds, firstDealerId } = seating;
  if (game.state !== 'active') return wrongState(game);
  const samePlayers =
    playerIds.length === game.playerIds.length &&
    game.playerIds.every((playerId) => playerIds.includes(playerId));
  if (log.rounds.length > 0 && !samePlayers) return refuse({ code: 'gameChanged' });

  const next = withGame(log, { playerIds, firstDealerId }, now);
  const refusal = checkStarters(game.rules, { playerIds: startersOf(next), firstDealerId });
  return refusal ? refuse(refusal) : accept(next);
}

export function discardGame(log: GameLog, now: number): Result<GameLog> {
  if (log.game.state === 'abandoned') return accept(log);
  if (!isUnfinished(log.game)) return wrongState(log.game);
  return accept(withGame(log, { state: 'abandoned', endedAt: log.game.endedAt ?? now }, now));
}

export function endGame(log: GameLog, now: number): Result<GameLog> {
  if (log.rounds.length === 0) return discardGame(log, now);
  if (log.game.state === 'ended') return accept(log);
  if (log.game.state !== 'active') return wrongState(log.game);
  return accept(withGame(log, { state: 'ended', endedAt: now }, now));
}

/** Makes an ended game active again, and unlocks the earlier rounds of either. */
export function reopenGame(log: GameLog, now: number): Result<GameLog> {
  if (!isUnfinished(log.game)) return wrongState(log.game);
  return accept(withGame(log, { state: 'active', endedAt: null, reopened: true }, now));
}
