// What the app and the backend say to each other. The backend imports this file and nothing else.
import * as v from 'valibot';

const PlanSchema = v.object({
  /** The product's id in both stores. Prices are not here: only a store knows its buyer's. */
  id: v.string(),
  period: v.picklist(['month', 'year']),
});
export type ListedPlan = v.InferOutput<typeof PlanSchema>;

export const PlansResponseSchema = v.object({ plans: v.array(PlanSchema) });

export const EntitlementRequestSchema = v.object(
  {
    installId: v.pipe(v.string('must be a UUID'), v.uuid('must be a UUID')),
    store: v.picklist(['apple', 'google'], 'must be "apple" or "google"'),
    token: v.pipe(v.string('must be text'), v.nonEmpty('must not be empty')),
  },
  'is required',
);
export type EntitlementRequest = v.InferOutput<typeof EntitlementRequestSchema>;
export type StoreName = EntitlementRequest['store'];

export const VerdictSchema = v.object({
  isPremium: v.boolean(),
  /** Milliseconds since 1970; null without premium. */
  expiresAt: v.nullable(v.pipe(v.number(), v.safeInteger(), v.minValue(0))),
});
export type Verdict = v.InferOutput<typeof VerdictSchema>;

export const NOT_PREMIUM: Verdict = { isPremium: false, expiresAt: null };

/** The status that answers a forged or foreign token, as opposed to a fault. */
export const TOKEN_REJECTED = 422;
