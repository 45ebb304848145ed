import type { GameLog } from '../game/log';
import type { Outcome } from '../game/pay/payout';
import type { Prize, Split } from '../game/pay/prize';
import { playOf } from '../game/replay';
import { hasHouseRule, variantOf } from '../game/variants';
import type { Game } from '../records/game';
import type { Result } from '../result';

export const LEADER_TAKES_ALL: Split = { method: 'winner', winnerId: null };

/** What there is to win and who can claim it, in a game that is played for a prize. */
export const prizeOf = (log: GameLog): Prize | null =>
  variantOf(log.game.type).prize?.(playOf(log)) ?? null;

/** What the game would pay if it ended now, where each round moves money. */
export const runningOutcomeOf = (log: GameLog): Outcome | null =>
  variantOf(log.game.type).runningOutcome?.(playOf(log)) ?? null;

/** Who pays and gets what. The split matters only where there is a prize. */
export const outcomeOf = (log: GameLog, split: Split): Result<Outcome> =>
  variantOf(log.game.type).settle(playOf(log), split);

/** Whether the game could have been paid another way, so that its method is worth naming. */
export const hasChoiceOfMethod = ({ type }: Game): boolean =>
  hasHouseRule(type, 'pointsMethod') || variantOf(type).prize !== null;

/** The split by which a settled game was paid. */
export function splitOf(game: Game, { method, lines }: Outcome): Split {
  if (method === 'winner') return { method, winnerId: game.winnerIds[0] ?? null };
  if (method === 'manual') {
    return { method, amounts: Object.fromEntries(lines.map((l) => [l.playerId, l.payout])) };
  }
  return method === 'equal' || method === 'drops' ? { method } : LEADER_TAKES_ALL;
}
