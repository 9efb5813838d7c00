import type { Credentials, Session } from '@lamplit/core';
import { ApiError, type Api } from '../api';
import type { Services } from '../services/types';
import type { GateStore } from './gateStore';
import type { LockStore } from './lockStore';
import type { SavedStore } from './savedStore';
import { unattended } from './unattended';

interface Parts {
  services: Services;
  saved: SavedStore;
  lock: LockStore;
  gate: GateStore;
  api: Api;
}

export const createAccountActions = ({ services, saved, lock, gate, api }: Parts) => ({
  async adopt(session: Session) {
    // In setup the gate must check this account, and not trust what an earlier one left behind.
    if (!saved.getState().setup.armed) await saved.set('entitlement', null);
    await saved.set('session', session);
  },

  /** Null when the parent cancels Apple's sheet. */
  async sessionFromApple(): Promise<Session | null> {
    const nonce = services.crypto.randomId();
    const identityToken = await services.appleSignIn.requestToken(
      await services.crypto.sha256(nonce),
    );
    return identityToken ? api.auth.signInWithApple({ identityToken, nonce }) : null;
  },

  async setFirstPassword(credentials: Credentials) {
    try {
      const account = await api.account.setFirstPassword(credentials);
      await saved.update('session', (session) => session && { ...session, account });
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === 'passwordAlreadySet')) throw error;
      // An earlier try got through and its reply was lost. This shows that the parent knows it.
      await saved.set('session', await api.auth.signIn(credentials));
    }
  },

  async signOut({ removeLocks }: { removeLocks: boolean }) {
    if (removeLocks) await lock.disarm();
    const { session } = saved.getState();
    await saved.set('session', null);
    gate.close();
    if (session) void unattended(api.auth.signOut(session.refreshToken));
  },

  async deleteAccount() {
    await api.account.remove();
    await lock.disarm();
    await saved.erase();
    gate.close();
  },
});
