import * as v from 'valibot';

import {
  type EntitlementRequest,
  PlansResponseSchema,
  TOKEN_REJECTED,
  VerdictSchema,
} from '../../domain/premium/api';
import { BillingError } from './fault';
import { patiently } from './patience';

/** Only a well-formed 200 is an answer: a proxy's error or a Wi-Fi sign-in page is none. */
function call<Schema extends v.GenericSchema>(url: string, schema: Schema, init?: RequestInit) {
  const abandon = new AbortController();
  const answer = fetch(url, { ...init, signal: abandon.signal })
    .then(async (response) => {
      if (response.ok) return v.parse(schema, await response.json());
      throw new BillingError(response.status === TOKEN_REJECTED ? 'rejected' : 'unreachable');
    })
    .catch((error: unknown) => {
      throw error instanceof BillingError ? error : new BillingError('unreachable');
    });
  return patiently(answer, () => {
    abandon.abort();
    throw new BillingError('slow');
  });
}

export function connectBackend(address: string) {
  const base = address.replace(/\/+$/, '');
  return {
    plans: async () => (await call(`${base}/v1/plans`, PlansResponseSchema)).plans,
    verify: (request: EntitlementRequest) =>
      call(`${base}/v1/entitlement`, VerdictSchema, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
      }),
  };
}
