import {
  lockNow,
  pauseLock,
  scheduleFits,
  selectionFits,
  type LockPolicy,
  type ScheduleBlock,
} from '@lamplit/core';
import type { AccessMode } from '../services/screenTime/types';
import type { Services } from '../services/types';
import { upsert, without } from '../utils/byId';
import type { LockStore } from './lockStore';
import { Refusal } from './refusal';
import type { SavedStore } from './savedStore';

export type AppChoice = Pick<LockPolicy, 'lockedTokens' | 'allowedTokens'>;

/** What a parent can do to the lock. */
export const createLockActions = (services: Services, saved: SavedStore, lock: LockStore) => ({
  async requestAccess(mode: AccessMode) {
    const outcome = await services.screenTime.requestAccess(mode);
    const status = saved.getState().policy ? 'regranted' : 'granted';
    if (outcome.ok) await saved.set('access', { mode, status });
    return outcome;
  },

  async chooseApps(choice: AppChoice) {
    if (!selectionFits(choice.lockedTokens) || !selectionFits(choice.allowedTokens)) {
      throw new Refusal('tooManyApps');
    }
    const id = services.crypto.randomId();
    // With the lock on, a missing policy is a lost one, and its replacement stays on the safe side.
    const alwaysLocked = saved.getState().setup.armed;
    // With no schedule yet there is no plan to apply. Confirming the schedule applies it.
    const keep = saved.getState().schedule ? lock.change : saved.update;
    await keep('policy', (policy) => ({ id, alwaysLocked, ...policy, ...choice }));
    await saved.update('access', (access) =>
      access?.status === 'regranted' ? { ...access, status: 'granted' as const } : access,
    );
  },

  setAlwaysLocked: (alwaysLocked: boolean) =>
    lock.change('policy', (policy) => policy && { ...policy, alwaysLocked }),

  saveBlock: (block: ScheduleBlock) =>
    lock.change('schedule', (blocks) => {
      const next = upsert(blocks ?? [], block);
      if (!scheduleFits(next)) throw new Refusal('tooManyTimes');
      return next;
    }),

  deleteBlock: (id: string) => lock.change('schedule', (blocks) => without(blocks ?? [], id)),

  confirmSchedule: () => lock.change('schedule', (blocks) => blocks ?? []),

  pause: (minutes: number) =>
    lock.change('ledger', (ledger) => pauseLock(ledger, services.now(), minutes)),

  lockNow: () => lock.change('ledger', lockNow),
});
