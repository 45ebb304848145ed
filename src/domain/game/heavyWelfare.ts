import { costOfPoints, paise, type Paise } from '../money/paise';
import type { Game } from '../records/game';
import { isFriendly } from './rules';
import { variantOf } from './variants';

interface HeavyWelfare {
  /** The pot of the buy-ins, all of it but the winner's own, or the most that one round can pay. */
  takes: 'pot' | 'winnings' | 'round';
  pot: Paise;
}

/** What a fixed welfare would swallow at a table of this size. Null if it leaves something to win. */
export function heavyWelfare(
  game: Pick<Game, 'type' | 'rules'>,
  players: number,
): HeavyWelfare | null {
  const { buyIn, pointValue, maxCount, welfareMode, welfareValue } = game.rules;
  if (welfareMode !== 'fixed' || players < 2 || isFriendly(game)) return null;
  if (variantOf(game.type).stake === 'pointValue') {
    const pot = paise(costOfPoints(maxCount, pointValue) * (players - 1));
    return welfareValue >= pot ? { takes: 'round', pot } : null;
  }
  const pot = paise(buyIn * players);
  if (welfareValue < pot - buyIn) return null;
  return { takes: welfareValue >= pot ? 'pot' : 'winnings', pot };
}
