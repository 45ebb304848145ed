import { addMonths } from 'date-fns/addMonths';

import type {
  EntitlementService,
  Plan,
  ServiceOptions,
  SimulatedResult,
  Simulation,
  Status,
} from '../../domain/premium/service';
import { now } from '../clock';
import { isOnline } from '../network';
import { BillingError } from './fault';
import { readPaidUntil, writePaidUntil } from './localAccount';
import { FREE, holdStatus } from './status';

const PLANS: Plan[] = [
  { id: 'simulated_yearly', period: 'year', price: '₹399', amount: 399 },
  { id: 'simulated_monthly', period: 'month', price: '₹49', amount: 49 },
];

/** It calls nobody, but needs a network as a store does, so that being offline can be tried. */
async function connect() {
  if (!(await isOnline())) throw new BillingError('unreachable');
}

function owned(): Status | undefined {
  const expiresAt = readPaidUntil();
  return expiresAt > now() ? { isPremium: true, expiresAt, receipt: null } : undefined;
}

/** Simulates a store. Nothing is charged, and nothing renews. */
export function createLocalService({ known }: ServiceOptions): EntitlementService {
  const status = holdStatus(known);
  let result: SimulatedResult = 'success';
  const simulation: Simulation = {
    endPurchasesIn: (next) => void (result = next),
    forget: async () => void (await status.publish(FREE)),
    async refund() {
      writePaidUntil(0);
      await status.publish(FREE);
    },
  };
  const publishOwned = () => status.publish(owned() ?? status.current);

  return {
    simulation,
    onChange: status.onChange,
    // It leaves a forgotten purchase alone, or there would be no time to try Restore.
    getEntitlement: () => connect().then(() => status.publish(status.current)),
    restore: () => connect().then(publishOwned),
    getPlans: () => connect().then(() => PLANS),
    async purchase(planId) {
      await connect();
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan || result === 'error') return 'refused';
      if (result === 'cancel') return 'cancelled';
      if (!owned()) writePaidUntil(addMonths(now(), plan.period === 'year' ? 12 : 1).getTime());
      return (await publishOwned()).isPremium ? 'purchased' : 'refused';
    },
  };
}
