import type { PlanId } from '@lamplit/core';

// The owner's price list. The app shows what `GET /plans` answers, so no other file names a price.

export const CURRENCY = 'USD';
export const TRIAL_DAYS = 7;
/** How long a paid period that was not renewed still counts. */
export const GRACE_DAYS = 3;

export const PLANS: Record<PlanId, { priceCents: number; months: number }> = {
  monthly: { priceCents: 499, months: 1 },
  yearly: { priceCents: 3999, months: 12 },
};
