import type { Verdict } from './api';

/** A renewal cannot be seen offline, so a paid period is honoured this long past its end. */
const GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export type Standing =
  | { kind: 'free' }
  | { kind: 'active'; until: number }
  /** The paid period is over, and no renewal has been confirmed yet. */
  | { kind: 'grace'; until: number };

export function standingAt({ isPremium, expiresAt }: Verdict, now: number): Standing {
  if (!isPremium || expiresAt === null || now > expiresAt + GRACE_MS) return { kind: 'free' };
  return now > expiresAt
    ? { kind: 'grace', until: expiresAt + GRACE_MS }
    : { kind: 'active', until: expiresAt };
}
