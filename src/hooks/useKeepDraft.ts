import { useEffect, useEffectEvent } from 'react';
import type { Drafts } from '../stores';
import { useStores } from './useStores';

/** Keeps unsaved work when the parent area closes over it, as it does on a visit to another app. */
export function useKeepDraft<Key extends keyof Drafts>(key: Key, work: Drafts[Key]) {
  const { drafts, gate } = useStores();
  const leave = useEffectEvent(() =>
    drafts.setState((all) => ({
      ...all,
      [key]: gate.getState().gate === 'open' ? undefined : work,
    })),
  );
  useEffect(() => () => leave(), []);
}
