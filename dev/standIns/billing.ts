import { isEntitled, type Entitlement, type PlanId, type SubscriptionStatus } from '@lamplit/core';
import { addDays } from 'date-fns/addDays';
import type { Billing } from '../../src/services/types';

const ANSWERS_AFTER_MS = 400;
const DAYS_LEFT = { trial: 7, active: 30, grace: 3, expired: -1 };

/** A store that lives in memory, and can be put in any status. */
export function createFakeBilling(now: () => Date, initial: SubscriptionStatus) {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let status = initial;
  let planId: PlanId = 'monthly';
  let declining = false;

  const delay = () => new Promise((resolve) => setTimeout(resolve, ANSWERS_AFTER_MS));
  const entitlement = (): Entitlement =>
    status === 'none'
      ? { status, planId: null, endsAt: null }
      : { status, planId, endsAt: addDays(now(), DAYS_LEFT[status]).toISOString() };

  function setStatus(next: SubscriptionStatus) {
    if (next === status) return;
    status = next;
    listeners.forEach((listener) => listener(entitlement()));
  }

  const billing: Billing = {
    getEntitlement: () => delay().then(entitlement),
    async purchase(plan) {
      await delay();
      if (declining) return { entitlement: entitlement(), error: 'declined' };
      planId = plan;
      setStatus(status === 'none' ? 'trial' : 'active');
      return { entitlement: entitlement() };
    },
    async restore() {
      await delay();
      return {
        entitlement: entitlement(),
        error: isEntitled(status) ? undefined : 'nothingToRestore',
      };
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { ...billing, setStatus, decline: (on: boolean) => void (declining = on) };
}
