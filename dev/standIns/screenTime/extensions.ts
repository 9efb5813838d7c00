// What the Swift does with a plan, step for step. It shares no code with `lockStateAt`, which the
// tests hold it against.
import type { LockPlan, WeekRange } from '@lamplit/core';
import { addSeconds, subDays, subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import type { State } from './state';

function minuteOfWeek(instant: Date): number {
  const offset = instant.getTimezoneOffset();
  const setBack = offset - subDays(instant, 1).getTimezoneOffset();
  const isSecondPass = setBack > 0 && subMinutes(instant, setBack).getTimezoneOffset() !== offset;
  let read = instant;
  while (isSecondPass && read.getTimezoneOffset() === offset) read = subMinutes(read, 1);
  return read.getDay() * minutesInDay + read.getHours() * 60 + read.getMinutes();
}

function verdictOf(plan: LockPlan, now: Date): 'open' | 'locked' | 'firm' {
  const ahead = addSeconds(now, plan.leadSeconds);
  const instant = ahead.getTime();
  const minute = minuteOfWeek(ahead);
  const holdsMinute = ([start, end]: WeekRange) => start <= minute && minute < end;

  if (plan.pausedUntil !== null && instant < plan.pausedUntil) return 'open';
  if (plan.firm.some(holdsMinute)) return 'firm';
  if (plan.reward && plan.reward.from <= instant && instant < plan.reward.until) return 'open';
  return plan.weekly.some(holdsMinute) ? 'locked' : 'open';
}

export function shieldSettings(plan: LockPlan | null, now: Date): State['shield'] {
  if (!plan || verdictOf(plan, now) === 'open') return null;
  const except = plan.allowedTokens;
  return { tokens: plan.lockedTokens.filter((token) => !except.includes(token)), except };
}

export function shieldConfiguration(plan: LockPlan, now: Date) {
  const { title, subtitle, firmSubtitle, openLabel, closeLabel, colors } = plan.shield;
  const isFirm = verdictOf(plan, now) === 'firm';
  return { title, subtitle: isFirm ? firmSubtitle : subtitle, openLabel, closeLabel, colors };
}
