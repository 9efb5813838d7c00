import { buildLockPlan, closeElapsed, lockStateAt, type ShieldLook } from '@lamplit/core';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/types';
import { createQueue } from '../utils/queue';
import { Refusal } from './refusal';
import type { Saved, SavedStore } from './savedStore';
import { lockInputsOf, ownerIdOf } from './selectors';

type LockRecord = 'policy' | 'schedule' | 'ledger';

export type LockStore = ReturnType<typeof createLockStore>;

/** The lock as the screens show it, and the one place that tells iOS about it. */
export function createLockStore(services: Services, saved: SavedStore, shield: ShieldLook) {
  const { screenTime } = services;
  const inTurn = createQueue();

  function look() {
    const now = services.now();
    return { now, lock: lockStateAt(now, lockInputsOf(saved.getState())) };
  }
  const store = createStore(() => ({ ...look(), outOfStep: false }));
  saved.subscribe(() => store.setState(look()));

  /** Whether the permission still stands. Once it is seen to be gone, only a parent's repair brings it back. */
  async function checkAccess(): Promise<boolean> {
    const { access } = saved.getState();
    if (!access || access.status === 'revoked') return false;
    if (await screenTime.isApproved()) return true;
    await saved.update('access', (latest) =>
      latest === access ? { ...access, status: 'revoked' as const } : latest,
    );
    return false;
  }

  /** Whether the shield now follows what is saved. */
  async function applyPlan(state: Saved = saved.getState()): Promise<boolean> {
    if (!state.setup.armed) return true;
    // A plan made without these would undo the one that iOS holds, so that one stays.
    if (!state.policy || !state.schedule) return false;

    const inputs = { ...state.policy, ...lockInputsOf(state), shield };
    const outcome = await screenTime.applyPlan(buildLockPlan(services.now(), inputs));
    // Without permission there is no shield to disagree with, and the screens say so.
    return outcome.ok || (outcome.error === 'unauthorized' && !(await checkAccess()));
  }

  const sync = () => inTurn(async () => store.setState({ outOfStep: !(await applyPlan()) }));

  return {
    ...store,
    sync,
    checkAccess,

    /** Saves a change and has iOS follow it. What iOS refuses is undone, so the two never disagree. */
    change: <Name extends LockRecord>(
      name: Name,
      edit: (value: Saved[Name]) => Saved[Name],
      undo = (_edited: Saved[Name], before: Saved[Name]) => before,
    ) =>
      inTurn(async () => {
        let before: Saved[Name];
        await saved.update(name, (value) => edit((before = value)));
        if (await applyPlan()) return store.setState({ outOfStep: false });
        await saved.update(name, (edited) => undo(edited, before));
        throw new Refusal('lockRefused');
      }),

    async tick() {
      const before = store.getState();
      const { now, lock } = look();
      store.setState({ now, lock });
      const retryDue = before.outOfStep && now.getMinutes() !== before.now.getMinutes();
      if (lock.state !== before.lock.state || retryDue) await sync();
      const { ledger } = saved.getState();
      if (closeElapsed(ledger, now) === ledger) return;
      await saved.update('ledger', (latest) => closeElapsed(latest, now));
    },

    /** Setup counts as finished only once iOS holds the plan. */
    arm: () =>
      inTurn(async () => {
        const state = saved.getState();
        const setup = { ...state.setup, armed: true, accountId: ownerIdOf(state) };
        if (!(await applyPlan({ ...state, setup }))) throw new Refusal('lockRefused');
        await saved.set('setup', setup);
      }),

    disarm: () =>
      inTurn(async () => {
        if (!(await screenTime.clear()).ok) throw new Refusal('lockRefused');
        await saved.update('setup', (setup) => ({ ...setup, armed: false, causeChosen: false }));
      }),
  };
}
