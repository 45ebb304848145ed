import { AppState } from 'react-native';

import { now } from '../../platform/clock';
import { whenOnline } from '../../platform/network';
import { store } from '../session/book';
import { entitlementAtom, judgedAtAtom, withBilling } from './entitlement';

const MINUTE = 60_000;
/** Home has painted by then. */
const FIRST_CHECK_MS = 3000;
/** A scorekeeper switches apps all evening, and each check of a purchase spends Play's quota. */
const FRESH_MS = 15 * MINUTE;

const judge = () => store.set(judgedAtAtom, now());

/** A check that fails changes nothing, and needs no word: another will follow. */
const recheck = () => void withBilling((billing) => billing.recheck());

function recheckUnlessFresh() {
  const cached = store.get(entitlementAtom);
  const isPaidUp = cached?.isPremium && now() < (cached.expiresAt ?? 0);
  if (!isPaidUp || Math.abs(now() - cached.checkedAt) > FRESH_MS) recheck();
}

/** Keeps the status true while the app runs. Returns a way to stop. */
export function watchPremium(): () => void {
  let stopListening = () => {};
  // Phones report their network as soon as they are asked to, so listening waits for Home too.
  const firstCheck = setTimeout(() => {
    recheck();
    stopListening = whenOnline(recheckUnlessFresh);
  }, FIRST_CHECK_MS);
  const clock = setInterval(judge, MINUTE);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    judge();
    recheckUnlessFresh();
  });
  return () => {
    clearTimeout(firstCheck);
    clearInterval(clock);
    stopListening();
    foreground.remove();
  };
}
