import type { GameLog } from '../game/log';
import { isFriendly } from '../game/rules';
import { plural } from '../words';
import { forOneRupee, splitOf } from './outcome';
import type { Outcome } from './payout';
import { settlePoints } from './points';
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

/** By seat, the points won or lost. They decide a friendly Points game, which has no nets to show. */
export function friendlyMargins(log: GameLog): string[] {
  if (log.game.type !== 'points' || !isFriendly(log.game)) return [];
  return settlePoints(forOneRupee(log)).lines.map(({ net }) =>
    net === 0
      ? 'even'
      : `${plural(Math.round(Math.abs(net) / 100), 'point')} ${net > 0 ? 'up' : 'down'}`,
  );
}
