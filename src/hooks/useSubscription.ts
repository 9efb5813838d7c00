import type { PlanId } from '@lamplit/core';
import { useQuery } from '@tanstack/react-query';
import { Refusal } from '../stores/refusal';
import { useAction } from './useAction';
import { useSaved, useStores } from './useStores';

/** Screens read the saved entitlement, so a check that fails leaves the last known one in force. */
export function useEntitlementCheck() {
  const { billing, saved } = useStores();
  const token = useSaved((state) => state.session?.token);
  return useQuery({
    queryKey: ['entitlement', token],
    enabled: token !== undefined,
    staleTime: 0,
    async queryFn() {
      const entitlement = await billing.getEntitlement();
      await saved.set('entitlement', entitlement);
      return entitlement;
    },
  });
}

export function useOffer() {
  const { api } = useStores();
  return useQuery({ queryKey: ['offer'], queryFn: api.subscription.offer });
}

/** Buys a plan or, given none, restores what the account already has. */
export function useCheckout() {
  const { billing, saved } = useStores();
  return useAction(async (planId: PlanId | null) => {
    const result = await (planId ? billing.purchase(planId) : billing.restore());
    await saved.set('entitlement', result.entitlement);
    if (result.error) throw new Refusal(result.error);
  });
}
