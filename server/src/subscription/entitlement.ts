import type { Entitlement, PlanId, SubscriptionStatus } from '@lamplit/core';
import { after, DAY } from '../time';
import { GRACE_DAYS } from './plans';

/** What is stored of a subscription. The status is worked out, so no job has to move it on. */
export interface Term {
  planId: PlanId | null;
  trialEndsAt: Date | null;
  paidUntil: Date | null;
}

export const TERM_COLUMNS =
  'plan_id AS "planId", trial_ends_at AS "trialEndsAt", paid_until AS "paidUntil"';

export function entitlementAt(now: Date, term?: Term): Entitlement {
  const { planId = null, trialEndsAt, paidUntil } = term ?? {};
  const until = (end: Date, status: SubscriptionStatus): Entitlement => ({
    status: now < end ? status : 'expired',
    planId,
    endsAt: end.toISOString(),
  });

  if (paidUntil && now < paidUntil) return until(paidUntil, 'active');
  if (paidUntil) return until(after(paidUntil, GRACE_DAYS * DAY), 'grace');
  if (trialEndsAt) return until(trialEndsAt, 'trial');
  return { status: 'none', planId: null, endsAt: null };
}
