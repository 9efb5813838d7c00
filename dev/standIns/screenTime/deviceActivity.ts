// Apple's documented rules for watched intervals. The limits are stated here, not imported, so that
// a wrong one in the app is caught.
import type { Wake } from '@lamplit/core';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import type { MonitoringError } from '../../../modules/screen-time/bridge';

const MOST_ACTIVITIES = 20;
const SHORTEST_MINUTES = 15;
const LONGEST_MINUTES = 7 * minutesInDay;

export function refusalOf({ kind, start, end }: Wake, others: number): MonitoringError | null {
  const minutes =
    kind === 'daily'
      ? (end - start + minutesInDay) % minutesInDay
      : (end - start) / millisecondsInMinute;
  if (minutes < SHORTEST_MINUTES) return 'intervalTooShort';
  if (minutes > LONGEST_MINUTES) return 'intervalTooLong';
  return others >= MOST_ACTIVITIES ? 'excessiveActivities' : null;
}

/** Like iOS, `Date` moves a skipped time forward by the whole jump. */
function occurrencesAround({ kind, start, end }: Wake, now: Date) {
  if (kind === 'once') return [{ start, end }];
  const local = (days: number, minute: number) =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + days, 0, minute).getTime();
  return [-1, 0, 1].map((days) => ({
    start: local(days, start),
    end: local(end > start ? days : days + 1, end),
  }));
}

/** An edge is reported on time, half a second early or a second early, as its minute decides. */
const reportedAt = (edge: number) => edge - (Math.floor(edge / millisecondsInMinute) % 3) * 500;

/** The start of the wake's occurrence that iOS takes to be running now, if there is one. */
export function runningSince(wake: Wake, now: Date): number | null {
  const running = occurrencesAround(wake, now).find(
    ({ start, end }) => reportedAt(start) <= now.getTime() && now.getTime() < reportedAt(end),
  );
  return running?.start ?? null;
}
