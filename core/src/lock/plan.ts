import { millisecondsInSecond } from 'date-fns/constants';
import type { LockInputs } from './records';
import { lockRules, type LockRules } from './state';
import { wakesFor, type Wake } from './wakes';

export interface ShieldLook {
  title: string;
  subtitle: string;
  /** Replaces `subtitle` during a firm block, when reading opens nothing. */
  firmSubtitle: string;
  openLabel: string;
  closeLabel: string;
  /** Leads to the app where iOS does not let the shield open it. */
  notification: string;
  /** Each is `#RRGGBB`. */
  colors: { background: string; text: string; button: string; buttonText: string };
}

export interface LockPlanInputs extends LockInputs {
  lockedTokens: readonly string[];
  allowedTokens: readonly string[];
  shield: ShieldLook;
}

/** All that iOS needs to hold the lock with the app closed. `LockPlan.swift` reads it. */
export interface LockPlan extends LockRules {
  lockedTokens: readonly string[];
  allowedTokens: readonly string[];
  /** How far ahead of the clock the rules are read. */
  leadSeconds: number;
  /** Keeps date and time automatic, so that the lock cannot be outrun in Settings. */
  holdsClock: boolean;
  shield: ShieldLook;
  wakes: Wake[];
}

// A wake drops its deadline's fraction of a second, and iOS can call up to a second before that.
const LEAD_SECONDS = 2;

export function buildLockPlan(now: Date, inputs: LockPlanInputs): LockPlan {
  const { lockedTokens, allowedTokens, shield } = inputs;
  const rules = lockRules(inputs);
  return {
    ...rules,
    lockedTokens,
    allowedTokens,
    leadSeconds: LEAD_SECONDS,
    holdsClock: lockedTokens.length > 0 && rules.weekly.length > 0,
    shield,
    wakes: wakesFor(now.getTime() + LEAD_SECONDS * millisecondsInSecond, rules),
  };
}
