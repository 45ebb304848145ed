import { addMonths } from 'date-fns/addMonths';

import type {
  EntitlementService,
  Plan,
  ServiceOptions,
  SimulatedResult,
  Simulation,
} from '../../domain/premium/service';
import { now } from '../clock';
import { isOnline } from '../network';
import { BillingError } from './fault';
import { FREE, holdStatus } from './status';

const PLANS: Plan[] = [
  { id: 'simulated_yearly', period: 'year', price: '₹399', amount: 399 },
  { id: 'simulated_monthly', period: 'month', price: '₹49', amount: 49 },
];

/** It calls nobody, but needs a network as a store does, so that being offline can be tried. */
async function connect() {
  if (!(await isOnline())) throw new BillingError('unreachable');
}

/** Simulates a store. Nothing is charged, nothing renews, and the cache is its only memory. */
export function createLocalService({ known }: ServiceOptions): EntitlementService {
  const status = holdStatus(known);
  let result: SimulatedResult = 'success';
  const simulation: Simulation = {
    endPurchasesIn: (next) => void (result = next),
    refund: async () => void (await status.publish(FREE)),
  };

  async function getEntitlement() {
    await connect();
    return status.publish(status.current);
  }

  return {
    simulation,
    onChange: status.onChange,
    getEntitlement,
    restore: getEntitlement,
    async getPlans() {
      await connect();
      return PLANS;
    },
    async purchase(planId) {
      await connect();
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan || result === 'error') return 'refused';
      if (result === 'cancel') return 'cancelled';
      const expiresAt = addMonths(now(), plan.period === 'year' ? 12 : 1).getTime();
      await status.publish({ isPremium: true, expiresAt, receipt: null });
      return 'purchased';
    },
  };
}
