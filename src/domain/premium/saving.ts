import type { Plan } from './service';

/** What a yearly plan saves on twelve months, rounded down so that it is never overstated. */
export function savingPercent(plan: Plan, plans: readonly Plan[]): number {
  const monthly = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthly || !(monthly.amount > 0 && plan.amount > 0)) return 0;
  return Math.max(0, Math.floor(100 - (100 * plan.amount) / (12 * monthly.amount)));
}
