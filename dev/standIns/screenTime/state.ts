import type { LockPlan, Wake } from '@lamplit/core';
import type { AuthorizationStatus } from '../../../modules/screen-time/bridge';

interface Activity {
  wake: Wake;
  /** The start of the occurrence that the phone was last used in, until its end is reported. */
  runningSince: number | null;
}

/** What iOS keeps while the app is closed. It is plain JSON, so that it can outlive a page. */
export interface State {
  status: AuthorizationStatus;
  /** The file in the App Group. */
  plan: LockPlan | null;
  activities: Activity[];
  /** The shield settings, which only the app's `setPlan` and a callback write. */
  shield: { tokens: string[]; except: readonly string[] } | null;
  /** A revocation voids tokens. Each works again once it is picked again. */
  voidTokens: string[];
}

export const freshState: State = {
  status: 'notDetermined',
  plan: null,
  activities: [],
  shield: null,
  voidTokens: [],
};

export const approvedState: State = { ...freshState, status: 'approved' };
