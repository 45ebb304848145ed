import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import type { AppleConfig } from './config';
import { isOurProduct, verdictFrom } from './plans';
import { RejectedToken, StoreFault, type StoreFetch, type Verifier } from './verifier';

/** The library skips signature checks in its other two environments, so they are never named. */
const API_HOSTS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

/** OCSP can take 30 s, and a revoked key gains nothing: every verdict comes from Apple's API. */
const ONLINE_CHECKS = false;

const UNKNOWN_TRANSACTION: unknown[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

type LibraryResponse = ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;

function connect(config: AppleConfig, environment: keyof typeof API_HOSTS, send: StoreFetch) {
  // The library's own requests have no timeout, and overriding is its only way to change them.
  // The one call that is made has no body.
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      _body: unknown,
      headers: Record<string, string>,
    ) {
      const response = send(`${API_HOSTS[environment]}${path}?${query}`, { method, headers });
      // It reads only `ok`, `status` and `json`, which both kinds of Response have.
      return response as unknown as LibraryResponse;
    }
  }
  const { key, keyId, issuerId, bundleId, appId, rootCertificates } = config;
  return {
    api: new Client(key, keyId, issuerId, bundleId, environment),
    signatures: new SignedDataVerifier(
      rootCertificates,
      ONLINE_CHECKS,
      environment,
      bundleId,
      appId,
    ),
  };
}
type Connection = ReturnType<typeof connect>;

/** Finds the environment that signed the token. App Review buys in the sandbox. */
async function authenticate(connections: Connection[], token: string) {
  for (const connection of connections) {
    try {
      const transaction = await connection.signatures.verifyAndDecodeTransaction(token);
      return { connection, transaction };
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
        throw new RejectedToken(VerificationStatus[error.status]);
      }
    }
  }
  throw new RejectedToken('INVALID_ENVIRONMENT');
}

async function latestTransactions({ api }: Connection, transactionId: string) {
  try {
    const { data = [] } = await api.getAllSubscriptionStatuses(transactionId);
    return data.flatMap((group) => group.lastTransactions ?? []);
  } catch (error) {
    if (!(error instanceof APIException)) throw new StoreFault('no usable answer');
    const cause = `status ${error.httpStatusCode}, code ${error.apiError}`;
    throw UNKNOWN_TRANSACTION.includes(error.apiError)
      ? new RejectedToken(cause)
      : new StoreFault(cause);
  }
}

/** When this subscription's access ends, or 0 if it gives none. */
async function accessEnd({ signatures }: Connection, latest: LastTransactionsItem) {
  const { status, signedTransactionInfo = '', signedRenewalInfo = '' } = latest;
  if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) return 0;
  try {
    const transaction = await signatures.verifyAndDecodeTransaction(signedTransactionInfo);
    if (!isOurProduct(transaction.productId) || transaction.revocationDate !== undefined) return 0;
    if (status === Status.ACTIVE) return transaction.expiresDate ?? 0;
    const renewal = await signatures.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    return renewal.gracePeriodExpiresDate ?? 0;
  } catch {
    throw new StoreFault('the answer is not signed by Apple');
  }
}

export function createAppleVerifier(config: AppleConfig, send: StoreFetch): Verifier {
  const connections = [
    connect(config, Environment.PRODUCTION, send),
    connect(config, Environment.SANDBOX, send),
  ];
  return async (token) => {
    const { connection, transaction } = await authenticate(connections, token);
    if (!isOurProduct(transaction.productId) || !transaction.originalTransactionId) {
      throw new RejectedToken('another product');
    }
    // The token is a snapshot: only the store knows of renewals and refunds since.
    const latest = await latestTransactions(connection, transaction.originalTransactionId);
    if (latest.length === 0) throw new StoreFault('the answer lists no subscription');
    return verdictFrom(await Promise.all(latest.map((item) => accessEnd(connection, item))));
  };
}
