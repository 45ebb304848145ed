import type { GameLog } from '../game/log';
import { replay } from '../game/replay';
import { isFriendly } from '../game/rules';
import { seatsIn } from '../game/table';
import { paise, RUPEE_A_POINT } from '../money/paise';
import type { Game } from '../records/game';
import { isPool } from '../records/rules';
import { accept, refuse, type Result } from '../result';
import type { Outcome } from './payout';
import { settlePoints } from './points';
import { dropsWorking, poolPrize, settlePool, type Split } from './pool';

export const LEADER_TAKES_ALL: Split = { method: 'winner', winnerId: null };

/** The same play for ₹1 and no welfare, which is how a game with nothing to win is ranked. */
export function forOneRupee(log: GameLog): GameLog {
  const stake = { buyIn: paise(100), pointValue: RUPEE_A_POINT, welfareMode: 'none' } as const;
  return { ...log, game: { ...log.game, rules: { ...log.game.rules, ...stake } } };
}

/** The ways in which this pool's prize can be paid. */
export function offeredSplits(log: GameLog): Split['method'][] {
  if (seatsIn(replay(log).table).length < 2) return ['winner'];
  const byDrops = dropsWorking(isFriendly(log.game) ? forOneRupee(log) : log).isOffered;
  const manual = poolPrize(log) > 0;
  return (['winner', 'equal', 'drops', 'manual'] as const).filter(
    (method) => (method !== 'drops' || byDrops) && (method !== 'manual' || manual),
  );
}

/** Who pays and gets what. The split matters only in a pool. */
export function outcomeOf(log: GameLog, split: Split): Result<Outcome> {
  if (!isPool(log.game.type)) return accept(settlePoints(log));
  if (!offeredSplits(log).includes(split.method)) return refuse({ code: 'splitNotOffered' });
  return settlePool(log, split);
}

/** The split by which a settled game was paid. */
export function splitOf(game: Game, { method, lines }: Outcome): Split {
  if (method === 'winner') return { method, winnerId: game.winnerIds[0] ?? null };
  if (method === 'manual') {
    return { method, amounts: Object.fromEntries(lines.map((l) => [l.playerId, l.payout])) };
  }
  return method === 'equal' || method === 'drops' ? { method } : LEADER_TAKES_ALL;
}
