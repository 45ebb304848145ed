import { useEffect, useRef, useState } from 'react';

import { standingAt } from '../../domain/premium/grace';
import type { BillingFault, Plan, PurchaseOutcome } from '../../domain/premium/service';
import type { Result } from '../../domain/result';
import { now } from '../../platform/clock';
import { whenOnline } from '../../platform/network';
import { withBilling, withBillingInTime } from './entitlement';

export type PlansAnswer = Result<Plan[], BillingFault>;

/** The plans on sale, undefined while they load. A failed load is retried once back online. */
export function usePlans() {
  const [answer, setAnswer] = useState<PlansAnswer>();
  useEffect(() => {
    if (answer) return undefined;
    let isCurrent = true;
    void withBillingInTime((billing) => billing.getPlans()).then(
      (plans) => isCurrent && setAnswer(plans),
    );
    return () => void (isCurrent = false);
  }, [answer]);

  const retry = () => setAnswer(undefined);
  useEffect(() => whenOnline(() => setAnswer((last) => (last?.ok ? last : undefined))), []);
  return { answer, retry };
}

export type ShopOutcome = PurchaseOutcome | BillingFault | 'restored' | 'nothingFound';

async function buy(planId: string): Promise<ShopOutcome> {
  const result = await withBilling((billing) => billing.purchase(planId));
  return result.ok ? result.value : result.refusal;
}

async function look(how: 'restore' | 'recheck'): Promise<ShopOutcome> {
  const result = await withBilling((billing) => billing[how]());
  if (!result.ok) return result.refusal;
  return standingAt(result.value, now()).kind === 'active' ? 'restored' : 'nothingFound';
}

type Job = 'buy' | 'restore' | 'recheck';

/** Runs one job at a time, and reports how it ended. A tap during a job is ignored. */
export function useShop(report: (outcome: ShopOutcome, job: Job) => void) {
  const [busy, setBusy] = useState<Job | null>(null);
  const running = useRef(false);

  async function run(job: Job, work: () => Promise<ShopOutcome>) {
    if (running.current) return;
    running.current = true;
    setBusy(job);
    try {
      report(await work(), job);
    } finally {
      running.current = false;
      setBusy(null);
    }
  }

  return {
    busy,
    buy: (planId: string) => run('buy', () => buy(planId)),
    restore: () => run('restore', () => look('restore')),
    recheck: () => run('recheck', () => look('recheck')),
  };
}
