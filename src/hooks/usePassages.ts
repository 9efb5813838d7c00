import { cellKey, passageIdIn, type Cell, type Passage } from '@lamplit/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useAction } from './useAction';
import { useLocale } from './useLocale';
import { useSaved, useStores } from './useStores';

const FRESH_FOR_MS = 24 * 3_600_000;
const RETRY_EVERY_MS = 60_000;

function useDownload(cell: Cell | null) {
  const { shelf } = useStores();
  // A new profile starts from emptied storage, so what an earlier one downloaded does not count.
  const profileId = useSaved((saved) => saved.profile?.id);
  return useQuery({
    queryKey: ['passages', profileId, cell && cellKey(cell)],
    queryFn: cell ? () => shelf.download(cell) : skipToken,
    staleTime: FRESH_FOR_MS,
    refetchInterval: (query) => query.state.status === 'error' && RETRY_EVERY_MS,
  });
}

/** Keeps the child's passages on the phone, with their meanings in the phone's language. */
export function usePassageDownload() {
  const profile = useSaved((saved) => saved.profile);
  const { language } = useLocale();
  useDownload(profile && { ...profile, language });
  return useDownload(profile);
}

export const useShelf = () => useStore(useStores().shelf, (shelf) => shelf.passages);

/**
 * The passage to read: undefined until it is dealt, and null when there is none. It is held here, so
 * that it stays on screen while the ledger moves on after a pass.
 */
export function useDeal() {
  const [passage, setPassage] = useState<Passage | null>();
  const { run, error } = useAction(useStores().shelf.deal, (dealt) => setPassage(dealt));
  const stocked = useShelf().length > 0;
  const retry = () => run({ swap: false });

  const deal = useEffectEvent(retry);
  useEffect(() => deal(), [stocked]);

  return { passage, error, retry, another: () => run({ swap: true }) };
}

/** The same passage in the phone's language, when that is not the reading language. */
export function useMeaning(passageId: string): Passage | undefined {
  const id = passageIdIn(passageId, useLocale().language);
  return useStore(useStores().shelf, (shelf) =>
    shelf.meanings.find((meaning) => meaning.id === id),
  );
}
