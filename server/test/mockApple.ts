import { Hono } from 'hono';
import jwt from 'jsonwebtoken';

import type { AppleConfig } from '../src/config';
import { createChain, newSigningKey } from './certificates';

type Subscription = {
  status: number;
  productId: string;
  environment: string;
  bundleId: string;
  expiresDate: number;
  revocationDate?: number;
  gracePeriodExpiresDate?: number;
  /** Signs the store's answer in place of the chain's own key. */
  answerKey?: string;
};

const HOSTS = {
  'api.storekit.apple.com': 'Production',
  'api.storekit-sandbox.apple.com': 'Sandbox',
};

/** The App Store Server API's subscription status call, written from the library's types. */
export function createMockApple(defaultExpiry: number) {
  const chain = createChain();
  const apiKey = newSigningKey();
  const config: AppleConfig = {
    bundleId: 'com.example.rummy',
    appId: 1234,
    issuerId: 'issuer',
    keyId: 'key',
    key: apiKey.privateKey,
    rootCertificates: [chain.root],
  };
  const subscriptions = new Map<string, Subscription>();

  const signed = (id: string, subscription: Subscription, key?: string) => {
    const { status, answerKey, ...fields } = subscription;
    const ids = { transactionId: id, originalTransactionId: id };
    return chain.sign({ ...fields, ...ids, signedDate: Date.now() }, key);
  };

  const routes = new Hono();
  for (const [host, environment] of Object.entries(HOSTS)) {
    routes.get(`/${host}/inApps/v1/subscriptions/:id`, (c) => {
      const bearer = c.req.header('Authorization')?.replace('Bearer ', '') ?? '';
      jwt.verify(bearer, apiKey.publicKey, { issuer: 'issuer', audience: 'appstoreconnect-v1' });
      const id = c.req.param('id');
      const subscription = subscriptions.get(id);
      if (subscription?.environment !== environment) return c.json({ errorCode: 4040010 }, 404);
      const info = signed(id, subscription, subscription.answerKey);
      const latest = {
        originalTransactionId: id,
        status: subscription.status,
        signedTransactionInfo: info,
        signedRenewalInfo: info,
      };
      return c.json({ environment, data: [{ lastTransactions: [latest] }] });
    });
  }

  /** Change the returned `subscription` to renew or refund it; the token stays as it was sold. */
  function sell(fields: Partial<Subscription> = {}, tokenKey?: string) {
    const id = String(2_000_000_000 + subscriptions.size);
    const subscription: Subscription = {
      status: 1,
      productId: 'premium_yearly',
      environment: 'Production',
      bundleId: config.bundleId,
      expiresDate: defaultExpiry,
      ...fields,
    };
    subscriptions.set(id, subscription);
    return { token: signed(id, subscription, tokenKey), subscription };
  }

  return { config, routes, sell };
}
