import { LIMITS } from '../limits';
import { paise, type Paise } from '../money/paise';
import type { Refusal } from '../refusal';

export const checkPositive = (amount: Paise): Refusal | null =>
  amount > 0 ? null : { code: 'amountNotPositive' };

/** For amounts that no balance bounds. */
export const checkWithinLimit = (amount: Paise): Refusal | null =>
  Math.abs(amount) > LIMITS.amount ? { code: 'numberTooLarge', max: LIMITS.amount / 100 } : null;

/** Nothing new may take more than the fund has. Only a change to the past can overspend it. */
export const checkFund = (fund: Paise, change: number): Refusal | null =>
  change < 0 && fund + change < 0
    ? { code: 'fundShort', shortfall: paise(-(fund + change)) }
    : null;
