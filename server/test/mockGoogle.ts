import { Hono } from 'hono';
import jwt from 'jsonwebtoken';
import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { GoogleConfig } from '../src/config';

type Subscription = {
  state: string;
  productId: string;
  packageName: string;
  expiresAt: number;
  lapsed?: boolean;
};

const ACCESS_TOKEN = 'mock-access-token';

/** Google's token endpoint and `subscriptionsv2.get`, written from the library's types. */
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
  routes.get(
    '/androidpublisher.googleapis.com/androidpublisher/v3/applications/:app/purchases/subscriptionsv2/tokens/:token',
    (c) => {
      const { app, token } = c.req.param();
      // The message quotes the token, to show that a store's words never reach the log.
      const fail = (code: 400 | 401 | 404 | 410) =>
        c.json({ error: { code, message: `Refused ${token}` } }, code);
      if (c.req.header('Authorization') !== `Bearer ${ACCESS_TOKEN}`) return fail(401);
      const subscription = subscriptions.get(token);
      if (!subscription) return fail(404);
      if (subscription.packageName !== app) return fail(400);
      if (subscription.lapsed) return fail(410);
      const { state, productId, expiresAt } = subscription;
      const expiryTime = state === 'PENDING' ? undefined : new Date(expiresAt).toISOString();
      return c.json({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [{ productId, expiryTime }],
      });
    },
  );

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
