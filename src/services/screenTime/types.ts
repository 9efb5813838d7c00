import type { LockPlan } from '@lamplit/core';

/** Only `child` needs a parent to switch it off; `individual` is for a phone outside Family Sharing. */
export type AccessMode = 'child' | 'individual';

export type AccessError =
  | 'restricted'
  | 'unavailable'
  | 'invalidAccountType'
  | 'invalidArgument'
  | 'authorizationConflict'
  | 'authorizationCanceled'
  | 'networkError'
  | 'authenticationMethodUnavailable'
  | 'unknown';

export type PlanError = 'unauthorized' | 'failed';

export type Outcome<Error> = { ok: true } | { ok: false; error: Error };

export interface PickerRequest {
  role: 'locked' | 'allowed';
  tokens: string[];
  texts: {
    title: string;
    header: string;
    footer: string;
    cancel: string;
    done: string;
    reload: string;
  };
}

export interface ScreenTime {
  /** Waits out the status that iOS reports at first, so false means really not approved. Never prompts. */
  isApproved(): Promise<boolean>;
  requestAccess(mode: AccessMode): Promise<Outcome<AccessError>>;
  /** The chosen tokens, or null when the parent cancels. */
  pickApps(request: PickerRequest): Promise<string[] | null>;
  /** Safe to repeat. On failure the earlier plan and its shield stay in force. */
  applyPlan(plan: LockPlan): Promise<Outcome<PlanError>>;
  clear(): Promise<Outcome<PlanError>>;
}
