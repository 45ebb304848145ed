import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { type ShopOutcome, useShop } from '../../state/premium/shop';
import { appI18n } from '../../text/i18n';
import { showToast } from '../../ui/toast';
import { noStoreText } from './words';

const TOASTS: Partial<Record<ShopOutcome, MessageDescriptor>> = {
  purchased: msg`Premium is on. Thank you!`,
  restored: msg`Premium is active.`,
  nothingFound: msg`No active subscription was found.`,
  cancelled: msg`Cancelled. You were not charged.`,
  refused: msg`The purchase did not go through. Try again.`,
};

/** What stays on screen, because there is something left to do. */
const NOTICES: Partial<Record<ShopOutcome, MessageDescriptor>> = {
  pending: msg`Your payment is pending. Premium starts as soon as the store confirms it.`,
  unconfirmed: msg`The store has your purchase, but we could not confirm it yet. You will not be charged again.`,
  unreachable: msg`The store could not be reached. Check your connection and try again.`,
  slow: msg`The store is taking too long to answer. Try again.`,
  rejected: msg`That purchase could not be verified. Try again later.`,
};

/** Buying and restoring, with the words for each way that they can end. */
export function useCheckout() {
  const [last, setLast] = useState<ShopOutcome>();
  const shop = useShop((outcome, job) => {
    if (job === 'recheck' && outcome !== 'restored') {
      // The purchase is still as it was, so its notice stays.
      showToast(t`Not confirmed yet. The app will keep checking.`);
      return;
    }
    setLast(outcome);
    const toast = TOASTS[outcome];
    if (toast) showToast(appI18n._(toast));
  });

  const notice = last && NOTICES[last];
  return {
    ...shop,
    notice: last === 'noStore' ? noStoreText() : notice && appI18n._(notice),
    /** The store has a purchase already, so the main action checks on it instead of buying. */
    isWaiting: last === 'pending' || last === 'unconfirmed',
  };
}
