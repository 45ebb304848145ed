import type { Entitlement } from '../records/device';
import type { ListedPlan } from './api';

export interface Plan extends ListedPlan {
  /** As the store writes it, in the buyer's currency. */
  price: string;
  /** The price as a number, only for comparing plans. */
  amount: number;
}

export type Status = Pick<Entitlement, 'isPremium' | 'expiresAt' | 'receipt'>;

export type PurchaseOutcome =
  | 'purchased'
  | 'cancelled'
  | 'refused'
  /** The store is waiting for the money or for a parent's approval. */
  | 'pending'
  /** The store has sold it, but the backend has not yet said so. A later check will. */
  | 'unconfirmed';

/** Why the service gave no answer. None of these says anything about a purchase. */
export type BillingFault = 'unreachable' | 'slow' | 'noStore' | 'rejected' | 'cancelled';

export type SimulatedResult = 'success' | 'cancel' | 'error';

export interface Simulation {
  endPurchasesIn(result: SimulatedResult): void;
  /** Loses the cached status, as a new phone would. The store still has the purchase. */
  forget(): Promise<void>;
  refund(): Promise<void>;
}

/** A call that gets no answer rejects with a BillingError, and changes nothing. */
export interface EntitlementService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Status>;
  getEntitlement(): Promise<Status>;
  /** Hears each answer, asked for or not. The call that got it waits for the listener. */
  onChange(listener: (status: Status) => unknown): () => void;
  /** Only the local service has one. */
  simulation?: Simulation;
}

export interface ServiceOptions {
  installId: string;
  /** The cached status, from an earlier run. */
  known: Status;
}
