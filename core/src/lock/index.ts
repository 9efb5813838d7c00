export * from './plan';
export * from './records';
export { firmStateAt, isWindowActive, lockStateAt, nextFirmStart } from './state';
export * from './tokens';
export { MAX_WAKES, scheduleFits, type Wake } from './wakes';
export { MINUTES_PER_DAY, weekTables, type WeekRange } from './week';
