import { BillingError } from './fault';
import type * as Phone from './shop';

const noStore = () => Promise.reject(new BillingError('noStore'));

export const openShop: typeof Phone.openShop = () => ({
  offers: noStore,
  owned: noStore,
  restore: noStore,
  buy: noStore,
});
