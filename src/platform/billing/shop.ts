// The phone's store, through expo-iap.
import {
  type ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Product,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import type { ListedPlan } from '../../domain/premium/api';
import type { BillingFault, Plan } from '../../domain/premium/service';
import { BillingError } from './fault';
import { patiently } from './patience';

type Offer = Plan & { offerToken?: string };

export interface Sale {
  productId: string;
  /** Null until the store has been paid. */
  token: string | null;
  /** Tells the store that the buyer has what they paid for. */
  finish(): Promise<void>;
}

/** How the store's sheet closed without a sale. */
type NoSale = 'cancelled' | 'refused' | 'pending';

const NO_SALES: Partial<Record<`${ErrorCode}`, NoSale>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
};

const FAULTS: Partial<Record<`${ErrorCode}`, BillingFault>> = {
  'user-cancelled': 'cancelled',
  'billing-unavailable': 'noStore',
  'iap-not-available': 'noStore',
  'init-connection': 'noStore',
};

type StoreError = { code?: ErrorCode };

const toNoSale = ({ code }: StoreError) => (code && NO_SALES[code]) ?? 'refused';

function throwFault({ code }: StoreError): never {
  throw new BillingError((code && FAULTS[code]) ?? 'unreachable');
}

/** With no store Android rejects, and iOS answers false. */
async function connect() {
  if (!(await initConnection().catch(throwFault))) throw new BillingError('noStore');
}

/** Connects each time, which costs nothing when connected: Play drops idle connections. */
const ask = <T>(question: () => Promise<T>) =>
  patiently(
    connect().then(() => question().catch(throwFault)),
    () => {
      throw new BillingError('slow');
    },
  );

const toSale = (purchase: Purchase): Sale => ({
  productId: purchase.productId,
  token: (purchase.purchaseState === 'purchased' && purchase.purchaseToken) || null,
  async finish() {
    if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
    await ask(() => finishTransaction({ purchase, isConsumable: false }));
  },
});

const PLAY_PERIODS = { month: 'P1M', year: 'P1Y' };
const PLAY_RENEWS_FOREVER = 1;

function toOffer(plan: ListedPlan, product: Product | ProductSubscription): Offer[] {
  if (product.platform === 'ios') {
    return [{ ...plan, price: product.displayPrice, amount: product.price ?? 0 }];
  }
  // Play lists trials and discounts beside the base plan. Only that one costs what we show.
  for (const { pricingPhasesAndroid, offerTokenAndroid } of product.subscriptionOffers ?? []) {
    const [phase] = pricingPhasesAndroid?.pricingPhaseList ?? [];
    const isBasePlan =
      phase?.recurrenceMode === PLAY_RENEWS_FOREVER &&
      phase.billingPeriod === PLAY_PERIODS[plan.period];
    if (isBasePlan && offerTokenAndroid) {
      const amount = Number(phase.priceAmountMicros) / 1e6;
      return [{ ...plan, price: phase.formattedPrice, amount, offerToken: offerTokenAndroid }];
    }
  }
  return [];
}

/** `onSale` hears of sales that nobody is waiting for: renewals, and payments that cleared late. */
export function openShop(installId: string, onSale: (sale: Sale) => void) {
  let sheet: { productId: string; close: (result: Sale | NoSale) => void } | undefined;

  // Listening comes before connecting, which is when iOS delivers what it has kept.
  purchaseUpdatedListener((purchase) => {
    const deliver = sheet?.productId === purchase.productId ? sheet.close : onSale;
    deliver(toSale(purchase));
  });
  purchaseErrorListener((error) => sheet?.close(toNoSale(error)));

  return {
    async offers(plans: ListedPlan[]): Promise<Offer[]> {
      const skus = plans.map(({ id }) => id);
      const products = (await ask(() => fetchProducts({ skus, type: 'subs' }))) ?? [];
      return plans.flatMap((plan) =>
        products.flatMap((product) => (product.id === plan.id ? toOffer(plan, product) : [])),
      );
    },

    owned: async () => (await ask(() => getAvailablePurchases())).map(toSale),

    /** iOS may ask for a password here, so it is given all the time that the buyer takes. */
    restore: () => ask(async () => {}).then(() => restorePurchases().catch(throwFault)),

    buy: ({ id: sku, offerToken }: Offer) =>
      new Promise<Sale | NoSale>((resolve) => {
        const close = (result: Sale | NoSale) => {
          if (sheet?.close === close) sheet = undefined;
          resolve(result);
        };
        sheet = { productId: sku, close };
        const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
        const request = {
          apple: { sku, appAccountToken: installId },
          google: { skus: [sku], subscriptionOffers, obfuscatedAccountId: installId },
        };
        requestPurchase({ type: 'subs', request }).then(
          // On iOS the listener stays silent about a transaction that it has reported before.
          (result) => [result ?? []].flat().forEach((purchase) => close(toSale(purchase))),
          (error: StoreError) => close(toNoSale(error)),
        );
      }),
  };
}
