import fc from 'fast-check';
import type { LockPlanInputs, ShieldLook } from '../plan';
import type { RewardWindow, ScheduleBlock } from '../records';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Changes at 02:00 and at midnight, of half an hour and of two, and a week's end with none. */
export const clockChanges = [
  { zone: 'America/New_York', at: '2027-03-14T07:00Z', shift: 60 },
  { zone: 'America/New_York', at: '2027-11-07T06:00Z', shift: -60 },
  { zone: 'Europe/Berlin', at: '2027-03-28T01:00Z', shift: 60 },
  { zone: 'Europe/Berlin', at: '2027-10-31T01:00Z', shift: -60 },
  { zone: 'America/Santiago', at: '2024-09-08T04:00Z', shift: 60 },
  { zone: 'America/Santiago', at: '2024-04-07T03:00Z', shift: -60 },
  { zone: 'Australia/Lord_Howe', at: '2024-10-05T15:30Z', shift: 30 },
  { zone: 'Australia/Lord_Howe', at: '2024-04-06T15:00Z', shift: -30 },
  { zone: 'Antarctica/Troll', at: '2024-10-27T01:00Z', shift: -120 },
  { zone: 'Asia/Kolkata', at: '2027-01-09T18:30Z', shift: 0 },
];

export const iso = (instant: number | string) => new Date(instant).toISOString();

const clockTime = (minute: number) => iso(minute * MINUTE).slice(11, 16);

export const block = (
  weekdays: number[],
  start: string,
  end: string,
  more: Partial<ScheduleBlock> = {},
): ScheduleBlock => ({ id: start, label: 'Block', weekdays, start, end, enabled: true, ...more });

export const rewardWindow = (
  from: number | string,
  until: number | string,
  state: RewardWindow['state'] = 'active',
): RewardWindow => ({ id: 'w', attemptId: 'a', startsAt: iso(from), endsAt: iso(until), state });

export const tokensOf = (kind: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${kind}:${index}`);

export const shield: ShieldLook = {
  title: 'This app is resting',
  subtitle: 'Read to open it.',
  firmSubtitle: 'It opens again later.',
  openLabel: 'Read now',
  closeLabel: 'Close',
  notification: 'Tap to read.',
  colors: { background: '#FFF8E1', text: '#222222', button: '#1B7A35', buttonText: '#FFFFFF' },
};

export const planInputs = (more: Partial<LockPlanInputs> = {}): LockPlanInputs => ({
  blocks: [],
  alwaysLocked: false,
  lockedTokens: ['app:game'],
  allowedTokens: [],
  shield,
  ...more,
});

/** Fifteen distinct times a minute apart, all of them edges: the most that the editor saves. */
export const fullestSchedule = (first: number) => [
  ...EVERY_DAY.map((n) => block([1], clockTime(first + 2 * n), clockTime(first + 2 * n + 1))),
  block([2], clockTime(first), clockTime(first + 14)),
];

// Half of all times lie on the quarter hours from 22:00 to 04:00, where days and clocks change.
const anyTime = fc
  .oneof(
    fc.integer({ min: 0, max: 1439 }),
    fc.integer({ min: 88, max: 112 }).map((quarter) => quarter * 15),
  )
  .map(clockTime);

export const rarely = fc.constantFrom(false, false, false, true);

const anyBlock = fc
  .tuple(fc.subarray(EVERY_DAY, { minLength: 1 }), anyTime, anyTime, rarely, rarely)
  .filter(([, start, end]) => start !== end)
  .map(([days, start, end, off, firm]) => block(days, start, end, { enabled: !off, firm }));

export const anyBlocks = fc.oneof(
  fc.array(anyBlock, { maxLength: 2 }),
  fc.array(anyBlock, { maxLength: 9 }),
);
