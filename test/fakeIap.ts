// A stand-in for expo-iap, written from its source. It shows our side of each outcome, and cannot
// show that a real store behaves so.

const PRICES = { premium_yearly: [399, 'P1Y'], premium_monthly: [49, 'P1M'] };

/** What the store knows. It outlives the app, whose listeners `restartApp` drops. */
export const phone = {};

export function resetPhone(platform, sell) {
  Object.assign(phone, {
    platform,
    sell,
    sheet: 'pay',
    hasStore: true,
    failure: undefined,
    owned: [],
    finished: [],
    requests: [],
  });
  restartApp();
}

export const restartApp = () => Object.assign(phone, { onPurchase() {}, onError() {} });

const answer = async (value) => {
  if (phone.failure) throw { code: phone.failure };
  return value;
};

export function addPurchase(productId, purchaseState = 'purchased') {
  const { token, subscription } = phone.sell({ productId });
  const purchase = { productId, purchaseState, purchaseToken: token, subscription };
  phone.owned.push(purchase);
  return purchase;
}

function product(id) {
  const [price, billingPeriod] = PRICES[id];
  if (phone.platform === 'ios') return { id, platform: 'ios', price, displayPrice: `₹${price}.00` };
  const phase = (amount, recurrenceMode) => ({
    billingPeriod,
    recurrenceMode,
    formattedPrice: `₹${amount}.00`,
    priceAmountMicros: String(amount * 1e6),
  });
  const offer = (offerTokenAndroid, ...pricingPhaseList) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  const subscriptionOffers = [
    offer('trial', phase(0, 2), phase(price, 1)),
    offer('base', phase(price, 1)),
  ];
  return { id, platform: 'android', displayPrice: 'Free', subscriptionOffers };
}

export async function initConnection() {
  if (!phone.hasStore && phone.platform === 'android') throw { code: 'init-connection' };
  return phone.hasStore;
}

export const restorePurchases = () => answer(undefined);
export const getAvailablePurchases = () => answer([...phone.owned]);
export const fetchProducts = ({ skus, type }) => answer(type === 'subs' ? skus.map(product) : []);
export const purchaseUpdatedListener = (listener) => (phone.onPurchase = listener);
export const purchaseErrorListener = (listener) => (phone.onError = listener);

export async function finishTransaction({ purchase }) {
  phone.finished.push(purchase);
  if (phone.platform === 'android') purchase.isAcknowledgedAndroid = true;
}

export async function requestPurchase({ request }) {
  phone.requests.push(request);
  const { sheet, platform } = phone;
  if (sheet === 'throw') throw { code: 'service-error' };
  setImmediate(() => {
    if (sheet === 'cancel') phone.onError({ code: 'user-cancelled' });
    else if (sheet === 'decline') phone.onError({ code: 'purchase-error' });
    else if (sheet === 'defer' && platform === 'ios') phone.onError({ code: 'deferred-payment' });
    else
      phone.onPurchase(addPurchase(request.apple.sku, sheet === 'pay' ? 'purchased' : 'pending'));
  });
  return [];
}
