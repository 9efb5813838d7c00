import { isEntitled } from '@lamplit/core';
import type { Saved } from './savedStore';

export const SETUP_STEPS = [
  'Intake',
  'Subscription',
  'PasscodeSetup',
  'Permission',
  'AppSelection',
  'Schedule',
  'ReadingSettings',
  'Giving',
  'TrialReading',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

const IS_DONE: Record<SetupStep, (saved: Saved) => unknown> = {
  Intake: ({ profile }) => profile,
  Subscription: ({ entitlement }) => entitlement && isEntitled(entitlement.status),
  PasscodeSetup: ({ passcode, session }) => passcode && passcode.accountId === session?.account.id,
  Permission: ({ access }) => access && access.status !== 'revoked',
  AppSelection: ({ policy, access }) => policy && access?.status === 'granted',
  Schedule: ({ schedule }) => schedule,
  ReadingSettings: ({ settings }) => settings,
  Giving: ({ setup }) => setup.causeChosen,
  TrialReading: ({ setup }) => setup.armed,
};

/** Once the lock is on, a step comes back only to replace a record that was lost. */
const REPLACES: Partial<Record<SetupStep, keyof Saved>> = {
  Intake: 'profile',
  Permission: 'access',
  AppSelection: 'policy',
  Schedule: 'schedule',
  ReadingSettings: 'settings',
};

export const missingStep = (saved: Saved): SetupStep | undefined =>
  SETUP_STEPS.find((step) => {
    const record = REPLACES[step];
    return saved.setup.armed ? record && !saved[record] : !IS_DONE[step](saved);
  });
