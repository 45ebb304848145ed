import { getConnInfo } from '@hono/node-server/conninfo';
import { type Context, Hono } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { bodyLimit } from 'hono/body-limit';
import { routePath } from 'hono/route';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import * as v from 'valibot';

import {
  EntitlementRequestSchema,
  type StoreName,
  TOKEN_REJECTED,
} from '../../src/domain/premium/api';
import { clientKey } from './clientKey';
import type { Config } from './config';
import { PLANS } from './plans';
import { RejectedToken, StoreFault, StoreTimeout, type Verifier } from './verifier';

/** An Apple token, with its three certificates, is about 6 kB. */
const MAX_BODY_BYTES = 16 * 1024;

export type Log = (entry: Record<string, unknown>) => void;

type Env = { Variables: { store?: StoreName; cause?: string } };

const refuse = (c: Context, status: ContentfulStatusCode, error: string, message: string) =>
  c.json({ error, message }, status);

function answerFailure(error: Error, c: Context<Env>) {
  const isOurs = error instanceof RejectedToken || error instanceof StoreFault;
  c.set('cause', isOurs ? error.message : error.name);
  if (error instanceof RejectedToken) {
    return refuse(c, TOKEN_REJECTED, 'token-rejected', 'This is not a purchase of premium.');
  }
  if (error instanceof StoreTimeout) {
    return refuse(c, 504, 'store-timeout', 'The store did not answer in time. Try again later.');
  }
  if (error instanceof StoreFault) {
    return refuse(c, 502, 'store-fault', 'The store could not be asked. Try again later.');
  }
  return refuse(c, 500, 'internal', 'The server failed. Try again later.');
}

export function createApp(
  config: Config,
  verifiers: Record<StoreName, Verifier | undefined>,
  log: Log,
) {
  const app = new Hono<Env>();

  app.get('/healthz', (c) => c.json({ ok: true }));

  // Nothing that a caller wrote is logged, not even the path.
  app.use(async (c, next) => {
    const started = performance.now();
    await next();
    c.header('Cache-Control', 'no-store');
    const ms = Math.round(performance.now() - started);
    const { store, cause } = c.var;
    log({ route: routePath(c, -1), status: c.res.status, ms, store, cause });
  });

  app.use(
    rateLimiter({
      windowMs: 60_000,
      limit: config.requestsPerMinute,
      keyGenerator: (c) =>
        clientKey(
          getConnInfo(c).remote.address ?? '',
          c.req.header('X-Forwarded-For') ?? '',
          config.trustedProxies,
        ),
      handler: (c) => refuse(c, 429, 'rate-limited', 'Too many requests. Try again in a minute.'),
    }),
  );

  app.get('/v1/plans', (c) => c.json({ plans: PLANS }));

  app.post(
    '/v1/entitlement',
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: (c) => refuse(c, 413, 'too-large', `The body is over ${MAX_BODY_BYTES} bytes.`),
    }),
    async (c) => {
      const body: unknown = await c.req.json().catch(() => undefined);
      const request = v.safeParse(EntitlementRequestSchema, body);
      if (!request.success) {
        const [issue] = request.issues;
        const fault = `${v.getDotPath(issue) ?? 'A JSON object'} ${issue.message}.`;
        return refuse(c, 400, 'bad-request', fault);
      }
      // The install id need not match the buyer's: Restore on a new phone brings a new one.
      const { store, token } = request.output;
      c.set('store', store);
      const verify = verifiers[store];
      if (!verify) {
        return refuse(c, 503, 'store-not-configured', `This server has no ${store} credentials.`);
      }
      return c.json(await verify(token));
    },
  );

  app.notFound((c) => refuse(c, 404, 'not-found', 'There is no such route.'));
  app.onError(answerFailure);
  return app;
}
