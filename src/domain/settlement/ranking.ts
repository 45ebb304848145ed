import type { GameLog } from '../game/log';
import { forOneRupee, type Outcome } from '../game/pay/payout';
import { playOf } from '../game/replay';
import { isFriendly } from '../game/rules';
import { variantOf } from '../game/variants';
import { splitOf } from './outcome';
import { resultsOf } from './results';

interface OfPlayer {
  playerId: string;
}

/** Compares the players of a settled game, the best first. With no settlement all are equal. */
export function byRankIn(log: GameLog, settlement: Outcome | undefined) {
  const results = settlement ? resultsOf(log, splitOf(log.game, settlement), settlement) : [];
  const rankOf = (id: string) => results.find(({ playerId }) => playerId === id)?.rank ?? 0;
  return (a: OfPlayer, b: OfPlayer) => rankOf(a.playerId) - rankOf(b.playerId);
}

/** By seat, the points won or lost, where they decide a friendly game, which has no nets to show. */
export function friendlyMargins(log: GameLog): number[] {
  const variant = variantOf(log.game.type);
  if (variant.totalsExplainRank || !isFriendly(log.game)) return [];
  const lines = variant.runningOutcome?.(forOneRupee(playOf(log)))?.lines ?? [];
  return lines.map(({ net }) => net / 100);
}
