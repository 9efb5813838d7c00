import { offerReward, tallyAt } from '@lamplit/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Saved } from '../stores/savedStore';
import { rewardTermsOf } from '../stores/selectors';
import { useStores } from './useStores';

/** Follows both the clock and what is saved, but draws again only when the answer changes. */
function useAtPresent<T>(select: (saved: Saved, now: Date) => T): T {
  const { lock, saved } = useStores();
  return useStore(
    lock,
    useShallow(({ now }) => select(saved.getState(), now)),
  );
}

export const useTally = () => useAtPresent(({ ledger }, now) => tallyAt(ledger, now));

/** What a reading would earn right now. */
export const useRewardOffer = () =>
  useAtPresent((saved, now) => {
    const { minutes, cutBy } = offerReward(saved.ledger, now, rewardTermsOf(saved));
    return { minutes, cutBy };
  });
