import type { Entitlement } from '../../domain/records/device';

/** Which service this build has. It stands apart so that start-up loads neither. */
export const BILLING_SOURCE: Entitlement['source'] = process.env.EXPO_PUBLIC_BACKEND_URL
  ? 'store'
  : 'local';
