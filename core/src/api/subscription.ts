import { z } from 'zod';

export const SUBSCRIPTION_STATUSES = ['none', 'trial', 'active', 'grace', 'expired'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const isEntitled = (status: SubscriptionStatus): boolean =>
  status !== 'none' && status !== 'expired';

export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];
const planId = z.enum(PLAN_IDS, 'notAChoice');

export const offerSchema = z.object({
  trialDays: z.int(),
  currency: z.string(),
  plans: z.array(z.object({ id: planId, priceCents: z.int() })),
});
export type Offer = z.infer<typeof offerSchema>;

export const entitlementSchema = z.object({
  status: z.enum(SUBSCRIPTION_STATUSES),
  planId: planId.nullable(),
  /** When the trial, paid period or grace runs out, or ran out. */
  endsAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const purchaseSchema = z.object({ planId });
