import { androidpublisher, auth } from '@googleapis/androidpublisher';
import * as v from 'valibot';

import { NOT_PREMIUM } from '../../src/domain/premium/api';
import type { Log } from './app';
import type { GoogleConfig } from './config';
import { isOurProduct, verdictFrom } from './plans';
import { RejectedToken, StoreFault, type StoreFetch, type Verifier } from './verifier';

/** A cancelled subscription runs to the end of its paid period. */
const ENTITLING_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const OTHER_STATES = ['PENDING', 'PENDING_PURCHASE_CANCELED', 'ON_HOLD', 'PAUSED', 'EXPIRED'];

const SubscriptionSchema = v.object({
  subscriptionState: v.pipe(
    v.string(),
    v.transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
    v.picklist([...ENTITLING_STATES, ...OTHER_STATES]),
  ),
  acknowledgementState: v.optional(v.string()),
  lineItems: v.array(
    v.object({
      productId: v.string(),
      expiryTime: v.optional(v.pipe(v.string(), v.transform(Date.parse), v.number())),
    }),
  ),
});

/** Play forgets a token 60 days after its subscription ends. */
const LAPSED = 410;

const FailureSchema = v.object({ status: v.number() });
const statusOf = (error: unknown) => (v.is(FailureSchema, error) ? error.status : undefined);

export function createGoogleVerifier(config: GoogleConfig, send: StoreFetch, log: Log): Verifier {
  const { packageName } = config;
  // The key is given outright, so the library has no cause to look for a cloud's metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const account = new auth.JWT({
    email: config.email,
    key: config.key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { fetchImplementation: send as typeof fetch },
  });
  // The app asks again later, and retries here would spend the quota when Play is struggling.
  const play = androidpublisher({ version: 'v3', auth: account, retry: false });

  /** No verdict waits for it: the app acknowledges too, and the next check tries again. */
  const acknowledge = (token: string, subscriptionId: string) =>
    void play.purchases.subscriptions
      .acknowledge({ packageName, subscriptionId, token, requestBody: {} })
      .catch((error: unknown) =>
        log({ store: 'google', cause: `not acknowledged, status ${statusOf(error)}` }),
      );

  return async (token) => {
    // The token becomes a path segment, where dots alone would name another resource.
    if (/^\.+$|[^!-~]/.test(token)) throw new RejectedToken('not a token');
    // Signing in comes first, so that a 400 for our key is never taken for a bad token.
    await account.getAccessToken().catch((error: unknown) => {
      throw new StoreFault(`sign-in failed, status ${statusOf(error)}`);
    });

    let answer: unknown;
    try {
      answer = (await play.purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      const status = statusOf(error);
      if (status === LAPSED) return NOT_PREMIUM;
      if (status === 400 || status === 404) throw new RejectedToken(`status ${status}`);
      throw new StoreFault(status ? `status ${status}` : 'no usable answer');
    }

    const subscription = v.safeParse(SubscriptionSchema, answer);
    if (!subscription.success) throw new StoreFault('the answer is not a known subscription state');
    const { subscriptionState, acknowledgementState, lineItems } = subscription.output;
    const ours = lineItems.filter((item) => isOurProduct(item.productId));
    if (!ours[0]) throw new RejectedToken('another product');
    if (!ENTITLING_STATES.includes(subscriptionState)) return NOT_PREMIUM;
    const verdict = verdictFrom(ours.map((item) => item.expiryTime ?? 0));
    // Play refunds what is not acknowledged in three days, and the app may die before it can.
    if (verdict.isPremium && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      acknowledge(token, ours[0].productId);
    }
    return verdict;
  };
}
