import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';

import { parseNetwork } from './clientKey';

const wholeNumber = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};

/** Only `message` is reported, since what `read` throws could quote a secret. */
const readBy = <T>(read: (setting: string) => T, message: string) =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return read(dataset.value);
      } catch {
        addIssue({ message });
        return NEVER;
      }
    }),
  );

const list = (text: string) => text.split(',').flatMap((item) => item.trim() || []);

const privateKey = (pem: string) =>
  createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();

function readServiceAccount(file: string) {
  const account = v.parse(
    v.object({ client_email: v.string(), private_key: v.string() }),
    JSON.parse(readFileSync(file, 'utf8')),
  );
  return { email: account.client_email, key: privateKey(account.private_key) };
}

const ServerSchema = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(wholeNumber(0, 65_535), '8787'),
  RATE_LIMIT_PER_MINUTE: v.optional(wholeNumber(1, 1_000_000), '120'),
  // The default leaves time to answer before the app gives up at 10 s.
  STORE_TIMEOUT_MS: v.optional(wholeNumber(1, 60_000), '8000'),
  TRUSTED_PROXIES: v.optional(
    readBy((text) => list(text).map(parseNetwork), 'must list addresses or CIDR ranges'),
    '',
  ),
});

const AppleSchema = v.object(
  {
    APPLE_BUNDLE_ID: v.string(),
    APPLE_APP_ID: wholeNumber(1, Number.MAX_SAFE_INTEGER),
    APPLE_ISSUER_ID: v.string(),
    APPLE_KEY_ID: v.string(),
    APPLE_KEY_FILE: readBy(
      (file) => privateKey(readFileSync(file, 'utf8')),
      'must name a readable .p8 private key',
    ),
    APPLE_ROOT_CERT_FILES: readBy(
      (files) => list(files).map((file) => new X509Certificate(readFileSync(file)).raw),
      'must name readable certificates',
    ),
  },
  'is required with the other APPLE_ settings',
);

const GoogleSchema = v.object(
  {
    GOOGLE_PACKAGE_NAME: v.string(),
    GOOGLE_SERVICE_ACCOUNT_FILE: readBy(
      readServiceAccount,
      "must name a service account's readable JSON key",
    ),
  },
  'is required with the other GOOGLE_ setting',
);

type Settings = Record<string, string | undefined>;

function read<Schema extends v.GenericSchema>(schema: Schema, settings: Settings) {
  const result = v.safeParse(schema, settings, { abortPipeEarly: true });
  if (result.success) return result.output;
  const faults = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(faults.join('\n'));
}

function readApple(settings: Settings) {
  const apple = read(AppleSchema, settings);
  return {
    bundleId: apple.APPLE_BUNDLE_ID,
    appId: apple.APPLE_APP_ID,
    issuerId: apple.APPLE_ISSUER_ID,
    keyId: apple.APPLE_KEY_ID,
    key: apple.APPLE_KEY_FILE,
    rootCertificates: apple.APPLE_ROOT_CERT_FILES,
  };
}
export type AppleConfig = ReturnType<typeof readApple>;

function readGoogle(settings: Settings) {
  const google = read(GoogleSchema, settings);
  return { packageName: google.GOOGLE_PACKAGE_NAME, ...google.GOOGLE_SERVICE_ACCOUNT_FILE };
}
export type GoogleConfig = ReturnType<typeof readGoogle>;

/** A store with none of its settings is off. One with only some of them is a mistake. */
export function readConfig(environment: Settings) {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const mentions = ({ entries }: { entries: object }) =>
    Object.keys(entries).some((name) => name in settings);
  const server = read(ServerSchema, settings);
  return {
    host: server.HOST,
    port: server.PORT,
    requestsPerMinute: server.RATE_LIMIT_PER_MINUTE,
    storeTimeoutMs: server.STORE_TIMEOUT_MS,
    trustedProxies: server.TRUSTED_PROXIES,
    apple: mentions(AppleSchema) ? readApple(settings) : undefined,
    google: mentions(GoogleSchema) ? readGoogle(settings) : undefined,
  };
}
export type Config = ReturnType<typeof readConfig>;
