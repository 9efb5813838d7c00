import type { FamilyDraft, Language, ShieldLook } from '@lamplit/core';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api';
import type { Services } from '../services/types';
import { createAccountActions } from './accountActions';
import { createGateStore } from './gateStore';
import { createHistory } from './history';
import { createLockActions, type AppChoice } from './lockActions';
import { createLockStore } from './lockStore';
import { createRewardActions } from './rewardActions';
import { openSavedStore } from './savedStore';
import { createShelfStore } from './shelfStore';
import { unattended } from './unattended';

/** A parent's unsaved work, in memory only. */
export interface Drafts {
  apps?: Partial<AppChoice>;
  [passage: `passage.${string}`]: FamilyDraft | undefined;
}

export type Stores = Awaited<ReturnType<typeof openStores>>;

/** Reads what the phone has stored and joins the stores up. It never touches the network. */
export async function openStores(services: Services, phoneLanguage: Language, shield: ShieldLook) {
  const saved = await openSavedStore(services);
  const api = createApi(services.api, {
    isOnline: () => onlineManager.isOnline(),
    session: () => saved.getState().session,
    keepSession: (session) => saved.set('session', session),
  });
  const lock = createLockStore(services, saved, shield);
  const gate = createGateStore(services, saved);
  const history = createHistory(services.storage, saved);
  const shelf = createShelfStore(services.storage, saved, api, phoneLanguage);
  const parts = { services, saved, api, lock, gate, history, shelf };

  if (saved.getState().damaged.includes('ledger')) await unattended(history.recount());
  await unattended(shelf.restock());

  return {
    ...parts,
    billing: services.createBilling(api),
    account: createAccountActions(parts),
    rewards: createRewardActions(parts),
    locking: createLockActions(services, saved, lock),
    drafts: createStore<Drafts>(() => ({})),
  };
}
