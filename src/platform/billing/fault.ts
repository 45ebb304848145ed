import type { BillingFault } from '../../domain/premium/service';

export class BillingError extends Error {
  constructor(readonly fault: BillingFault) {
    super(`Billing failed: ${fault}`);
  }
}
