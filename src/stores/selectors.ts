import {
  defaultReadingSettings,
  isEntitled,
  type LockInputs,
  type ReadingSettings,
  type RewardTerms,
  type ScheduleBlock,
} from '@lamplit/core';
import type { Saved } from './savedStore';

const NO_BLOCKS: ScheduleBlock[] = [];

export const blocksOf = ({ schedule }: Saved): ScheduleBlock[] => schedule ?? NO_BLOCKS;

export const settingsOf = ({ settings, profile }: Saved): ReadingSettings =>
  settings ?? defaultReadingSettings(profile?.ageBand);

export const lockInputsOf = (saved: Saved): LockInputs => ({
  blocks: blocksOf(saved),
  // Rules that cannot be read lock the apps, until a parent has set them again.
  alwaysLocked: !saved.schedule || (saved.policy?.alwaysLocked ?? true),
  window: saved.ledger.window,
  pausedUntil: saved.ledger.pausedUntil,
});

export const rewardTermsOf = (saved: Saved): RewardTerms => ({
  ...settingsOf(saved),
  blocks: blocksOf(saved),
});

export const ownerIdOf = ({ passcode, setup }: Saved): string | null =>
  passcode?.accountId ?? setup.accountId;

export const isAccessLost = ({ access }: Saved): boolean => access?.status !== 'granted';

/** The lock is off or unsure, and only a parent can mend it. */
export const needsParent = (saved: Saved): boolean =>
  isAccessLost(saved) || !saved.policy || !saved.schedule;

export const hasLapsed = ({ entitlement }: Saved): boolean =>
  entitlement !== null && !isEntitled(entitlement.status);
