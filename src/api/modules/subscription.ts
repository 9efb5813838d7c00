import { entitlementSchema, offerSchema, type PlanId } from '@lamplit/core';
import type { Client } from '../client';

export const subscriptionCalls = ({ open, signed }: Client) => ({
  offer: () => open(offerSchema, { url: '/plans' }),
  read: () => signed(entitlementSchema, { url: '/subscription' }),
  purchase: (planId: PlanId) =>
    signed(entitlementSchema, { method: 'post', url: '/subscription/purchase', data: { planId } }),
});
