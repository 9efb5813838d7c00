import {
  millisecondsInDay as DAY,
  millisecondsInMinute as MINUTE,
  millisecondsInSecond as SECOND,
} from 'date-fns/constants';
import type { ScheduleBlock } from './records';
import type { LockRules } from './state';
import { repeatedHourAt, springLanding } from './wallClock';
import { MINUTES_PER_DAY, minutesBetween, tableEdges } from './week';

/** An interval that iOS watches. It calls back at the first use inside it, and the first after. */
export interface Wake {
  /** Two wakes of one name do the same job, so a registered name is never registered again. */
  name: string;
  /** `daily` counts local minutes of the day; `once` counts epoch milliseconds, in whole seconds. */
  kind: 'daily' | 'once';
  start: number;
  end: number;
}

/** iOS watches no more intervals than this for one app. */
export const MAX_WAKES = 20;

/** What is left after two wakes for a reward, two for a pause and one for the spring jump. */
export const MAX_SCHEDULE_TIMES = MAX_WAKES - 5;

const SHORTEST_WAKE_MINUTES = 15;
const FEWEST_TILES = 4;

/** Counts every saved block's own times, since deleting or enabling one can uncover any of them. */
export const scheduleFits = (blocks: readonly Pick<ScheduleBlock, 'start' | 'end'>[]) =>
  new Set(blocks.flatMap(({ start, end }) => [start, end])).size <= MAX_SCHEDULE_TIMES;

function gapsBetween(times: ReadonlySet<number>) {
  const sorted = [...times].sort((a, b) => a - b);
  return sorted.map((start, index) => ({
    start,
    length: minutesBetween(start, sorted[index + 1] ?? Math.min(...sorted)),
  }));
}

/**
 * iOS is silent about an interval in which the phone lay idle, so a short alarm at each edge can be
 * missed. Tiles cover the whole day: the first use after any edge is the first use of some tile.
 */
function dayTiles(now: number, rules: LockRules): Wake[] {
  const times = new Set(tableEdges(rules).map((minute) => minute % MINUTES_PER_DAY));
  // iOS moves an edge in a skipped hour a whole hour on, where the schedule applies it at the jump.
  const landing = springLanding(now);
  if (landing !== null) times.add(landing);
  if (times.size === 0) times.add(0);
  while (times.size < FEWEST_TILES) {
    const longest = gapsBetween(times).reduce((a, b) => (b.length > a.length ? b : a));
    times.add((longest.start + Math.floor(longest.length / 2)) % MINUTES_PER_DAY);
  }
  return gapsBetween(times).map(({ start, length }) => {
    const end = (start + Math.max(length, SHORTEST_WAKE_MINUTES)) % MINUTES_PER_DAY;
    return { name: `tile.${start}.${end}`, kind: 'daily', start, end };
  });
}

const wholeSecond = (instant: number) => Math.floor(instant / SECOND) * SECOND;

/** Starts in the past, so that it is long enough for iOS and already running, however near its end. */
function relock(now: number, cause: string, deadline: number): Wake {
  const end = wholeSecond(deadline);
  const start = Math.min(wholeSecond(now) - MINUTE, end - (SHORTEST_WAKE_MINUTES + 1) * MINUTE);
  // iOS refuses over a week, which a clock that was put far back would ask for.
  return { name: `${cause}.end.${end}`, kind: 'once', start: Math.max(start, end - 6 * DAY), end };
}

/** Starts just after the deadline, since iOS sometimes loses the end of an interval. */
function backup(cause: string, deadline: number): Wake {
  const soonAfter = wholeSecond(deadline) + MINUTE;
  const start = repeatedHourAt(soonAfter)?.end ?? soonAfter;
  return { name: `${cause}.backup.${start}`, kind: 'once', start, end: start + DAY };
}

/** The wakes that bring every change after `now` to the shield, the most needed first. */
export function wakesFor(now: number, rules: LockRules): Wake[] {
  const ahead = Object.entries({ reward: rules.reward?.until, pause: rules.pausedUntil }).flatMap(
    ([cause, deadline]) => (deadline && deadline > now ? [{ cause, deadline }] : []),
  );
  return [
    ...ahead.map(({ cause, deadline }) => relock(now, cause, deadline)),
    ...dayTiles(now, rules),
    ...ahead.map(({ cause, deadline }) => backup(cause, deadline)),
  ];
}
