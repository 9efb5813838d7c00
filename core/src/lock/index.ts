export * from './plan';
export * from './records';
export { isWindowActive, lockStateAt, nextFirmStart } from './state';
export * from './tokens';
export { MAX_SCHEDULE_TIMES, MAX_WAKES, scheduleFits, type Wake } from './wakes';
export { MINUTES_PER_DAY, MINUTES_PER_WEEK, weeklyRanges, type WeekRange } from './week';
