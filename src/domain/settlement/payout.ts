export type { Outcome } from '../game/pay/payout';
