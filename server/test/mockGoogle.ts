import { type Context, Hono } from 'hono';
import jwt from 'jsonwebtoken';
import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { GoogleConfig } from '../src/config';

type Subscription = {
  state: string;
  productId: string;
  packageName: string;
  expiresAt: number;
  lapsed?: boolean;
  isAcknowledged?: boolean;
};

const ACCESS_TOKEN = 'mock-access-token';
const PURCHASES =
  '/androidpublisher.googleapis.com/androidpublisher/v3/applications/:app/purchases';

/** Google's sign-in, `subscriptionsv2.get` and `acknowledge`, written from the library's types. */
export function createMockGoogle(defaultExpiry: number) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const config: GoogleConfig = {
    packageName: 'com.example.rummy',
    email: 'verifier@example.test',
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  const subscriptions = new Map<string, Subscription>();

  const routes = new Hono();
  routes.post('/oauth2.googleapis.com/token', async (c) => {
    const assertion = new URLSearchParams(await c.req.text()).get('assertion') ?? '';
    jwt.verify(assertion, publicKey, { issuer: config.email });
    return c.json({ access_token: ACCESS_TOKEN, expires_in: 3600, token_type: 'Bearer' });
  });

  function answer(c: Context, token: string, about: (subscription: Subscription) => Response) {
    // The message quotes the token, to show that a store's words never reach the log.
    const fail = (code: 400 | 401 | 404 | 410) =>
      c.json({ error: { code, message: `Refused ${token}` } }, code);
    if (c.req.header('Authorization') !== `Bearer ${ACCESS_TOKEN}`) return fail(401);
    const subscription = subscriptions.get(token);
    if (!subscription) return fail(404);
    if (subscription.packageName !== c.req.param('app')) return fail(400);
    return subscription.lapsed ? fail(410) : about(subscription);
  }

  routes.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, (c) =>
    answer(c, c.req.param('token'), ({ state, productId, expiresAt, isAcknowledged }) => {
      const expiryTime = state === 'PENDING' ? undefined : new Date(expiresAt).toISOString();
      return c.json({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        lineItems: [{ productId, expiryTime }],
      });
    }),
  );
  routes.post(`${PURCHASES}/subscriptions/:product/tokens/:call`, (c) => {
    const [token = '', method] = c.req.param('call').split(':');
    return answer(c, token, (subscription) => {
      if (method !== 'acknowledge' || c.req.param('product') !== subscription.productId) {
        return c.body(null, 400);
      }
      subscription.isAcknowledged = true;
      return c.body(null, 204);
    });
  });

  /** Change the returned `subscription` to renew or refund it. */
  function sell(fields: Partial<Subscription> = {}) {
    const token = `play.${randomUUID()}`;
    const subscription: Subscription = {
      state: 'ACTIVE',
      productId: 'premium_yearly',
      packageName: config.packageName,
      expiresAt: defaultExpiry,
      ...fields,
    };
    subscriptions.set(token, subscription);
    return { token, subscription };
  }

  return { config, routes, sell };
}
