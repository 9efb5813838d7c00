import {
  defaultReadingSettings,
  type ChildProfile,
  type ReadingSettings,
  type ScheduleBlock,
  type Session,
} from '@lamplit/core';
import type { Stores } from '../src/stores';

export const TEST_PASSCODE = '1234';

export interface FamilyOptions {
  profile?: Partial<ChildProfile>;
  settings?: Partial<ReadingSettings>;
  /** With none, the apps are always locked. */
  blocks?: ScheduleBlock[];
}

/** What a parent does in setup, step by step, through the app's own actions. */
export function setupActions(stores: Stores, session: Session, options: FamilyOptions = {}) {
  const { account, billing, gate, locking, saved, shelf } = stores;
  const profile: ChildProfile = {
    id: 'child',
    nickname: 'Sunshine',
    ageBand: '7-9',
    faith: 'christian',
    language: 'en',
    difficulty: 2,
    ...options.profile,
  };
  const lockedTokens = ['category:games', 'category:entertainment', 'category:social'];

  return [
    () => account.adopt(session),
    () => saved.set('profile', profile),
    async () => saved.set('entitlement', await billing.getEntitlement()),
    () => gate.setPasscode(TEST_PASSCODE),
    () => locking.requestAccess('child'),
    () => locking.chooseApps({ lockedTokens, allowedTokens: ['app:messages'] }),
    () => locking.setAlwaysLocked(!options.blocks),
    ...(options.blocks ?? []).map((block) => () => locking.saveBlock(block)),
    locking.confirmSchedule,
    () =>
      saved.set('settings', { ...defaultReadingSettings(profile.ageBand), ...options.settings }),
    () => shelf.download(profile),
    stores.lock.arm,
  ];
}
