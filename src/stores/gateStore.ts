import { countFailure, forgiveFailures, lockedOutUntil, type Session } from '@lamplit/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/types';
import { createQueue } from '../utils/queue';
import { Refusal } from './refusal';
import type { SavedStore } from './savedStore';
import { ownerIdOf } from './selectors';

/** `busy` is for the system's picker and the trial reading, where a parent does not touch our screen. */
const CLOSES_AFTER_MINUTES = { idle: 2, busy: 10 };

/** `resetting`: the account's password was given, and a new passcode comes before all else. */
export type Gate = 'closed' | 'resetting' | 'open';

export type GateStore = ReturnType<typeof createGateStore>;

/** The passcode, and whether the parent area behind it is open. Every launch starts closed. */
export function createGateStore({ crypto, now }: Services, saved: SavedStore) {
  const store = createStore<{ gate: Gate }>(() => ({ gate: 'closed' }));
  const inTurn = createQueue();
  let touchedAt = now();
  let busyTasks = 0;

  const digest = (salt: string, digits: string) => crypto.sha256(`${salt}:${digits}`);
  const touch = () => void (touchedAt = now());

  function move(gate: Gate) {
    touch();
    store.setState({ gate });
  }

  return {
    ...store,
    touch,
    open: () => move('open'),
    close: () => move('closed'),

    verify: (digits: string) =>
      inTurn(async () => {
        const { passcode } = saved.getState();
        if (!passcode || lockedOutUntil(passcode, now())) return false;
        // Counted before it is checked, or killing the app at the right moment would be a free guess.
        await saved.set('passcode', countFailure(passcode, now()));
        if ((await digest(passcode.salt, digits)) !== passcode.hash) return false;
        await saved.set('passcode', forgiveFailures(passcode));
        return true;
      }),

    async setPasscode(digits: string) {
      const state = saved.getState();
      const signedIn = state.session?.account.id;
      const accountId = (state.setup.armed ? ownerIdOf(state) : null) ?? signedIn;
      if (!accountId) throw new Refusal('otherAccount');

      const resetting = store.getState().gate === 'resetting';
      const resetAt = resetting ? now().toISOString() : (state.passcode?.resetAt ?? null);
      const salt = crypto.randomId();
      const hash = await digest(salt, digits);
      // The first passcode must not ask for itself the moment it exists.
      if (!state.passcode && !state.setup.armed) move('open');
      await saved.set('passcode', {
        hash,
        salt,
        failedAttempts: 0,
        lockedUntil: null,
        accountId,
        resetAt,
      });
      if (store.getState().gate === 'resetting') move('open');
    },

    /** `session` must come from a password that was typed just now. */
    async beginReset(session: Session) {
      if (session.account.id !== ownerIdOf(saved.getState())) throw new Refusal('otherAccount');
      await saved.set('session', session);
      move('resetting');
    },

    async whileBusy<T>(task: Promise<T>): Promise<T> {
      busyTasks += 1;
      try {
        return await task;
      } finally {
        busyTasks -= 1;
        touch();
      }
    },

    tick() {
      const limit = CLOSES_AFTER_MINUTES[busyTasks > 0 ? 'busy' : 'idle'];
      const idle = Math.abs(differenceInMinutes(now(), touchedAt)) >= limit;
      if (idle && store.getState().gate !== 'closed') move('closed');
    },
  };
}
