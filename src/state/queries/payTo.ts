import { isRupee } from '../../domain/money/currency';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/records/ledger';
import { usePlayers } from './players';
import { useSettings } from './settings';

/** UPI moves only rupees. */
export const useTakesUpi = (): boolean => isRupee(useSettings().currency);

/** Those to choose from. A payment that was recorded by UPI keeps that choice in any currency. */
export function usePaymentMethods(recorded?: PaymentMethod): PaymentMethod[] {
  const takesUpi = useTakesUpi() || recorded === 'upi';
  return PAYMENT_METHODS.filter((method) => takesUpi || method !== 'upi');
}

/** Where a player, or with null the cash box, is paid: a UPI id, or else their "pay to" line. */
export function usePayTo(): (party: string | null) => string | null {
  const players = usePlayers();
  const { cashBoxUpiId, cashBoxPayTo } = useSettings();
  const takesUpi = useTakesUpi();
  return (party) => {
    if (party === null) return takesUpi ? cashBoxUpiId : cashBoxPayTo;
    return players.find(({ id }) => id === party)?.[takesUpi ? 'upiId' : 'payTo'] ?? null;
  };
}
