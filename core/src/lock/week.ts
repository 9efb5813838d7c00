import type { LockInputs, ScheduleBlock } from './records';

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Minutes of the week from Sunday 00:00. The end is exclusive. */
export type WeekRange = [start: number, end: number];

export interface WeekTables {
  /** When apps are locked, unless a reward opens them. */
  weekly: WeekRange[];
  /** When no reward opens them. */
  firm: WeekRange[];
}

const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Minutes from one time of day to the next occurrence of another. */
export const minutesBetween = (start: number, end: number) =>
  end > start ? end - start : end - start + MINUTES_PER_DAY;

function rangesOf(block: ScheduleBlock): WeekRange[] {
  const startOfBlock = minuteOfDay(block.start);
  const length = minutesBetween(startOfBlock, minuteOfDay(block.end));
  return block.weekdays.flatMap((weekday): WeekRange[] => {
    const start = weekday * MINUTES_PER_DAY + startOfBlock;
    const end = start + length;
    if (end <= MINUTES_PER_WEEK) return [[start, end]];
    return [
      [start, MINUTES_PER_WEEK],
      [0, end - MINUTES_PER_WEEK],
    ];
  });
}

/** The enabled blocks, sorted and merged. One that runs past Saturday midnight is cut in two. */
export function weeklyRanges(blocks: readonly ScheduleBlock[]): WeekRange[] {
  const ranges = blocks.filter((block) => block.enabled).flatMap(rangesOf);
  const merged: WeekRange[] = [];
  for (const [start, end] of ranges.sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else merged.push([start, end]);
  }
  return merged;
}

export const weekTables = ({ blocks, alwaysLocked }: LockInputs): WeekTables => ({
  weekly: alwaysLocked ? [[0, MINUTES_PER_WEEK]] : weeklyRanges(blocks),
  firm: weeklyRanges(blocks.filter((block) => block.firm)),
});

export const covers = (ranges: readonly WeekRange[], minute: number) =>
  ranges.some(([start, end]) => start <= minute && minute < end);

function edgesOf(ranges: readonly WeekRange[]): number[] {
  const wraps = covers(ranges, 0) && covers(ranges, MINUTES_PER_WEEK - 1);
  const ends = ranges.flat().map((minute) => minute % MINUTES_PER_WEEK);
  return wraps ? ends.filter((minute) => minute !== 0) : ends;
}

/** The minutes of the week at which either table changes its answer. */
export const tableEdges = ({ weekly, firm }: WeekTables) => [...edgesOf(weekly), ...edgesOf(firm)];
