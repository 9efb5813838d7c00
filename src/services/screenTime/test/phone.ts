import { buildLockPlan, type LockPlanInputs } from '@lamplit/core';
import { planInputs } from '../../../../core/src/lock/test/cases';
import {
  approvedState,
  createScreenTimeStandIn,
  type ScreenTimeStandInOptions,
  type State,
} from '../../../../dev/standIns/screenTime';
import { createScreenTime } from '../createScreenTime';

/** The real adapter over the stand-in, on a clock that the test sets. */
export function testPhone(start: number, options: Partial<ScreenTimeStandInOptions> = {}) {
  let now = start;
  let saved = '';
  const standIn = createScreenTimeStandIn({
    now: () => new Date(now),
    saved: approvedState,
    save: (state) => (saved = JSON.stringify(state)),
    prompt: async () => true,
    pick: async () => null,
    ...options,
  });
  const screenTime = createScreenTime(standIn.bridge);

  return {
    ...standIn,
    screenTime,
    apply: (inputs: Partial<LockPlanInputs>) =>
      screenTime.applyPlan(buildLockPlan(new Date(now), planInputs(inputs))),
    openGameAt(instant: number) {
      now = instant;
      return standIn.open({ token: 'app:game' });
    },
    saved: () => JSON.parse(saved) as State,
  };
}
