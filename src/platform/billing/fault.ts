import type { BillingFault } from '../../domain/premium/service';

export class BillingError extends Error {
  override readonly name = 'BillingError';

  constructor(readonly fault: BillingFault) {
    super(fault);
  }
}
