import { isEntitled, type Entitlement } from '@lamplit/core';
import { ApiError, type Api } from '../api';
import type { Billing } from './types';

/** Billing over our own API, which starts the free trial and refuses whatever would need payment. */
export function createApiBilling(api: Api): Billing {
  const listeners = new Set<(entitlement: Entitlement) => void>();

  function announce(entitlement: Entitlement): Entitlement {
    listeners.forEach((listener) => listener(entitlement));
    return entitlement;
  }

  return {
    getEntitlement: api.subscription.read,
    async purchase(planId) {
      try {
        return { entitlement: announce(await api.subscription.purchase(planId)) };
      } catch (error) {
        if (!(error instanceof ApiError && error.kind === 'paymentRequired')) throw error;
        return { entitlement: await api.subscription.read(), error: 'paymentRequired' };
      }
    },
    async restore() {
      const entitlement = announce(await api.subscription.read());
      return {
        entitlement,
        error: isEntitled(entitlement.status) ? undefined : 'nothingToRestore',
      };
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
