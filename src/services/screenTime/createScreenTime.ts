import { selectionFits, type Wake } from '@lamplit/core';
import type { ScreenTimeBridge } from '../../../modules/screen-time/bridge';
import { createQueue } from '../../utils/queue';
import { stopWakes, swapPlan } from './swapPlan';
import type { Outcome, PlanError, ScreenTime } from './types';

const STATUS_POLL_MS = 100;
const STATUS_POLLS = 30;

const PROBE: Wake = { name: 'probe', kind: 'daily', start: 4 * 60, end: 5 * 60 };

const outcomeOf = <Error>(error: Error | null): Outcome<Error> =>
  error ? { ok: false, error } : { ok: true };

export function createScreenTime(bridge: ScreenTimeBridge): ScreenTime {
  const queue = createQueue();

  /** Two jobs that overlapped would stop each other's wakes. */
  const inTurn = <Result>(job: () => Promise<Result>, onFailure: Result) =>
    queue(job).catch(() => onFailure);

  const change = async (job: () => Promise<PlanError | null>) =>
    outcomeOf(await inTurn(job, 'failed'));

  async function settledStatus() {
    let status = await bridge.getStatus();
    for (let poll = 0; status === 'notDetermined' && poll < STATUS_POLLS; poll++) {
      await new Promise((resolve) => setTimeout(resolve, STATUS_POLL_MS));
      status = await bridge.getStatus();
    }
    return status;
  }

  /** A revoked app can read `approved` until it restarts, but iOS refuses it a new wake at once. */
  async function mayMonitor() {
    const refusal = await bridge.startWake(JSON.stringify(PROBE));
    if (!refusal) await bridge.stopWake(PROBE.name);
    return refusal !== 'unauthorized';
  }

  return {
    isApproved: async () => (await settledStatus()) === 'approved' && inTurn(mayMonitor, true),

    requestAccess: async (mode) =>
      outcomeOf(await bridge.requestAuthorization(mode).catch(() => 'unknown' as const)),

    pickApps: async (request) => (await bridge.presentPicker(JSON.stringify(request))) ?? null,

    applyPlan: (plan) =>
      change(async () =>
        selectionFits(plan.lockedTokens) && selectionFits(plan.allowedTokens)
          ? swapPlan(bridge, plan)
          : 'failed',
      ),

    clear: () =>
      change(async () => {
        await bridge.setPlan(null);
        await stopWakes(bridge, await bridge.listWakes());
        return null;
      }),
  };
}
