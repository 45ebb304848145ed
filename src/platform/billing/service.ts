/* eslint-disable @typescript-eslint/no-require-imports -- an import would bundle both services */
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { EntitlementService, ServiceOptions } from '../../domain/premium/service';
import type * as Local from './localService';
import type * as Store from './storeService';

/** A UUID, since the App Store takes nothing else as a buyer's token. */
export const newInstallId = (): string => randomUUID();

/** Metro drops the branch not taken, so long as the variable itself is the condition. */
export function createService(options: ServiceOptions): EntitlementService {
  if (process.env.EXPO_PUBLIC_BACKEND_URL) {
    return (require('./storeService') as typeof Store).createStoreService({
      ...options,
      backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL,
      store: Platform.OS === 'ios' ? 'apple' : 'google',
    });
  } else {
    return (require('./localService') as typeof Local).createLocalService(options);
  }
}
