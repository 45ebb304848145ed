import { format } from 'date-fns/format';
import { Platform } from 'react-native';

import type { Standing } from '../../domain/premium/grace';

export const STORE =
  Platform.OS === 'ios'
    ? { name: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' }
    : {
        name: Platform.OS === 'web' ? 'your phone’s app store' : 'Google Play',
        manageUrl: 'https://play.google.com/store/account/subscriptions',
      };

export const PERIOD_NAMES = { year: 'Yearly', month: 'Monthly' };

export function standingText(standing: Standing): string {
  if (standing.kind === 'free') return 'Add trends, head to head and streaks, and remove the ad';
  const day = format(standing.until, 'd MMM yyyy');
  return standing.kind === 'active'
    ? `Active until ${day}`
    : `Renewal not confirmed. Go online by ${day} to keep it.`;
}
