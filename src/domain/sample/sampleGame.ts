import { endGame, newGame, type GameSetup } from '../game/lifecycle';
import type { GameLog } from '../game/log';
import { addRound, addSeatEvent } from '../game/play';
import { replay } from '../game/replay';
import { standardRules } from '../game/rules';
import { idsIn } from '../game/table';
import { hasHouseRule, variantOf } from '../game/variants';
import { paise } from '../money/paise';
import type { Entries, Entry } from '../records/game';
import type { GameType, Rules } from '../records/rules';
import type { Result } from '../result';
import type { Dice } from './dice';

export const ROUND_MS = 3 * 60 * 1000;

/** The value of a move that the sample only makes when it is legal. */
export function legal<T>(result: Result<T>): T {
  if (!result.ok) throw new Error(`The sample broke a rule: ${result.refusal.code}`);
  return result.value;
}

export function sampleRules(type: GameType, roll: Dice): Rules {
  const stake =
    variantOf(type).stake === 'buyIn'
      ? { buyIn: paise(roll.pick([50_00, 100_00, 100_00, 200_00])) }
      : { pointValue: roll.pick([2500, 5000]) };
  const rules = standardRules(type);
  return { ...rules, ...stake, welfareMode: 'percent', welfareValue: 5_00 };
}

/** Now and then the table plays another way. */
export const sampleHouseRules = (type: GameType, roll: Dice): Partial<Rules> => ({
  ...(hasHouseRule(type, 'deals') && { deals: roll.pick([3, 6]) }),
  ...(hasHouseRule(type, 'pointsMethod') && roll.chance(30) && { pointsMethod: 'pairwise' }),
  ...(roll.chance(25) && { roundTo: roll.pick([1_00, 5_00, 10_00] as const) }),
});

function sampleEntries(playerIds: string[], roll: Dice): Entries {
  const winnerId = roll.pick(playerIds);
  function losing(): Entry {
    if (roll.chance(25)) return { kind: 'drop' };
    if (roll.chance(12)) return { kind: roll.pick(['middle', 'middle', 'full'] as const) };
    return { kind: 'count', score: roll.between(2, 46) };
  }
  return Object.fromEntries(
    playerIds.map((id): [string, Entry] => [id, id === winnerId ? { kind: 'win' } : losing()]),
  );
}

/** Plays until the rules end the game or `rounds` have been played. */
export function playSampleRounds(setup: GameSetup, rounds: number, start: number, roll: Dice) {
  let log: GameLog = { game: legal(newGame(setup, start, start)), rounds: [], seatEvents: [] };
  while (log.game.state === 'active' && log.rounds.length < rounds) {
    const now = start + (log.rounds.length + 1) * ROUND_MS;
    const entries = sampleEntries(idsIn(replay(log).table), roll);
    log = legal(addRound(log, { roundId: roll.id(), entries }, now));
    for (const { playerId, exit } of replay(log).table.seats) {
      if (exit !== log.rounds.length || !roll.chance(60)) continue;
      const reentered = addSeatEvent(log, { eventId: roll.id(), kind: 'reentry', playerId }, now);
      if (reentered.ok) log = reentered.value;
    }
  }
  return log;
}

/** As `playSampleRounds`, and the game is left ended. */
export function playSampleGame(...play: Parameters<typeof playSampleRounds>) {
  const log = playSampleRounds(...play);
  return legal(endGame(log, log.game.updatedAt));
}
