// Instants are epoch milliseconds. A wall time is what the phone's clock shows, counted the same way.
import {
  millisecondsInDay as DAY,
  millisecondsInMinute as MINUTE,
  millisecondsInWeek as WEEK,
} from 'date-fns/constants';
import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from './week';

interface ClockChange {
  at: number;
  /** Positive when the clock jumps forward. */
  shift: number;
}

const offsetAt = (instant: number) => -new Date(instant).getTimezoneOffset() * MINUTE;

function clockChangeBetween(from: number, to: number): ClockChange | null {
  const offset = offsetAt(from);
  const shift = offsetAt(to) - offset;
  if (shift === 0) return null;
  let [before, at] = [from, to];
  while (at - before > 1) {
    const middle = Math.floor((before + at) / 2);
    if (offsetAt(middle) === offset) before = middle;
    else at = middle;
  }
  return { at, shift };
}

const clockChangeNear = (instant: number) => clockChangeBetween(instant - DAY, instant + DAY);

/** The second pass of the repeated hour, if the instant lies in either pass. */
export function repeatedHourAt(instant: number): { start: number; end: number } | null {
  const change = clockChangeNear(instant);
  if (!change) return null;
  const { at, shift } = change;
  return at + shift <= instant && instant < at - shift ? { start: at, end: at - shift } : null;
}

/** The schedule's clock, to the minute. It stands still through a repeated hour's second pass. */
function wallTimeAt(instant: number): number {
  const read = Math.min(instant, (repeatedHourAt(instant)?.start ?? Infinity) - 1);
  return Math.floor((read + offsetAt(read)) / MINUTE) * MINUTE;
}

/** When the clock first shows a time, or jumps over it. */
function instantOf(wallTime: number): number {
  const instant = wallTime - offsetAt(wallTime - DAY);
  const change = clockChangeNear(wallTime);
  return !change || instant < change.at ? instant : Math.max(change.at, instant - change.shift);
}

export function minuteOfWeekAt(instant: number): number {
  const wall = new Date(wallTimeAt(instant));
  return wall.getUTCDay() * MINUTES_PER_DAY + wall.getUTCHours() * 60 + wall.getUTCMinutes();
}

/** When the clock next reaches one of these minutes of the week; Infinity if there are none. */
export function nextInstantAt(minutes: readonly number[], after: number): number {
  if (minutes.length === 0) return Infinity;
  const current = minuteOfWeekAt(after);
  const waits = minutes.map(
    (minute) => minute - current + (minute > current ? 0 : MINUTES_PER_WEEK),
  );
  return instantOf(wallTimeAt(after) + Math.min(...waits) * MINUTE);
}

/** The minute of the day on which this zone's next jump forward lands, if it makes one. */
export function springLanding(after: number): number | null {
  for (let week = 0; week < 54; week++) {
    const change = clockChangeBetween(after + week * WEEK, after + (week + 1) * WEEK);
    if (change && change.shift > 0) return minuteOfWeekAt(change.at) % MINUTES_PER_DAY;
  }
  return null;
}
