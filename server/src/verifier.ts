import type { Verdict } from '../../src/domain/premium/api';

/** Asks a store what a token is worth now. */
export type Verifier = (token: string) => Promise<Verdict>;

/** The only way out to a store. It has no default, so a test cannot reach one by omission. */
export type StoreFetch = (url: string | URL, init: RequestInit) => Promise<Response>;

// The messages of these errors are logged. A library's own can quote the token, and never are.

/** The token is forged, unknown to the store, or for another app or product. */
export class RejectedToken extends Error {}

/** The store gave no usable answer, which says nothing about the purchase. */
export class StoreFault extends Error {}

export class StoreTimeout extends StoreFault {}

/** Bounds a whole verification, however many calls and retries a library makes within it. */
export const withDeadline =
  (verify: Verifier, timeoutMs: number): Verifier =>
  (token) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new StoreTimeout(`no answer in ${timeoutMs} ms`)),
        timeoutMs,
      );
      verify(token)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
