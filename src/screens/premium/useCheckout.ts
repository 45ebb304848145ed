import { useState } from 'react';

import { type ShopOutcome, useShop } from '../../state/premium/shop';
import { showToast } from '../../ui/toast';

const TOASTS: Partial<Record<ShopOutcome, string>> = {
  purchased: 'Premium is on. Thank you!',
  restored: 'Premium is active.',
  nothingFound: 'No active subscription was found.',
  cancelled: 'Cancelled. You were not charged.',
  refused: 'The purchase did not go through. Try again.',
};

/** What stays on screen, because there is something left to do. */
const NOTICES: Partial<Record<ShopOutcome, string>> = {
  pending: 'Your payment is pending. Premium starts as soon as the store confirms it.',
  unconfirmed:
    'The store has your purchase, but we could not confirm it yet. You will not be charged again.',
  unreachable: 'The store could not be reached. Check your connection and try again.',
  slow: 'The store is taking too long to answer. Try again.',
  noStore: 'This device has no store to ask. Sign in to Google Play or the App Store.',
  rejected: 'That purchase could not be verified. Try again later.',
};

/** Buying and restoring, with the words for each way that they can end. */
export function useCheckout() {
  const [last, setLast] = useState<ShopOutcome>();
  const shop = useShop((outcome, job) => {
    if (job === 'recheck' && outcome !== 'restored') {
      // The purchase is still as it was, so its notice stays.
      showToast('Not confirmed yet. The app will keep checking.');
      return;
    }
    setLast(outcome);
    const toast = TOASTS[outcome];
    if (toast) showToast(toast);
  });

  return {
    ...shop,
    notice: last && NOTICES[last],
    /** The store has a purchase already, so the main action checks on it instead of buying. */
    isWaiting: last === 'pending' || last === 'unconfirmed',
  };
}
