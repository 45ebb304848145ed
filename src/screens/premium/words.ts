import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import type { Standing } from '../../domain/premium/grace';
import { dateText } from '../../text/dates';

/** As it reads within a sentence. App Review refuses an app that names another platform's store. */
export function storeName(): string {
  if (Platform.OS === 'ios') return t`the App Store`;
  return Platform.OS === 'web' ? t`your phone’s app store` : t`Google Play`;
}

export const noStoreText = () =>
  t`This device cannot make purchases. Sign in to ${{ store: storeName() }}, and check that purchases are allowed.`;

export function standingText(standing: Standing): string {
  if (standing.kind === 'free') return t`Add trends, head to head and streaks, and remove the ad`;
  const day = dateText(standing.until);
  return standing.kind === 'active'
    ? t`Active until ${day}`
    : t`Renewal not confirmed. Go online by ${day} to keep it.`;
}
