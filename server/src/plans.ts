import { type ListedPlan, NOT_PREMIUM, type Verdict } from '../../src/domain/premium/api';

/** Each is a subscription of the same id in App Store Connect and the Play Console. */
export const PLANS: ListedPlan[] = [
  { id: 'premium_yearly', period: 'year' },
  { id: 'premium_monthly', period: 'month' },
];

export const isOurProduct = (id: string | null | undefined) => PLANS.some((plan) => plan.id === id);

/** Premium lasts until the latest of the paid periods that have not ended. */
export function verdictFrom(periodEnds: number[]): Verdict {
  const running = periodEnds.filter((end) => end > Date.now());
  return running.length > 0 ? { isPremium: true, expiresAt: Math.max(...running) } : NOT_PREMIUM;
}
