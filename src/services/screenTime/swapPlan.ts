import { MAX_WAKES, type LockPlan, type Wake } from '@lamplit/core';
import type { ScreenTimeBridge } from '../../../modules/screen-time/bridge';
import type { PlanError } from './types';

/** A plan that cannot be read must not stand in the way of the one that replaces it. */
const storedWakes = (bridge: ScreenTimeBridge): Promise<Wake[]> =>
  bridge
    .getPlan()
    .then((json) => (json ? [...(JSON.parse(json) as LockPlan).wakes] : []))
    .catch(() => []);

export async function stopWakes(bridge: ScreenTimeBridge, names: readonly string[]) {
  for (const name of names) await bridge.stopWake(name);
}

/**
 * Registers the new wakes, then stores the plan, then stops the old wakes. Starting or stopping a
 * wake runs the monitor, so only this order keeps the shield up until its re-lock is registered,
 * and leaves the plan in force with its wakes if the app is killed on the way.
 */
export async function swapPlan(
  bridge: ScreenTimeBridge,
  plan: LockPlan,
): Promise<PlanError | null> {
  const earlier = await storedWakes(bridge);
  const registered = await bridge.listWakes();
  const missing = plan.wakes.filter(({ name }) => !registered.includes(name));

  // The least needed come first, since they give up their slots when iOS has none left.
  const byNeed = earlier.map(({ name }) => name).reverse();
  const obsolete = registered
    .filter((name) => !plan.wakes.some((wake) => wake.name === name))
    .sort((a, b) => byNeed.indexOf(a) - byNeed.indexOf(b));

  const started: string[] = [];
  const evicted: string[] = [];

  async function install(): Promise<PlanError | null> {
    for (const wake of missing) {
      const isFull = registered.length + started.length - evicted.length >= MAX_WAKES;
      const spare = isFull ? obsolete.shift() : undefined;
      if (spare) {
        await bridge.stopWake(spare);
        evicted.push(spare);
      }
      const refusal = await bridge.startWake(JSON.stringify(wake));
      if (refusal) return refusal === 'unauthorized' ? refusal : 'failed';
      started.push(wake.name);
    }
    await bridge.setPlan(JSON.stringify(plan));
    return null;
  }

  const error = await install().catch(() => 'failed' as const);
  if (error) {
    await stopWakes(bridge, started);
    for (const wake of earlier.filter(({ name }) => evicted.includes(name))) {
      await bridge.startWake(JSON.stringify(wake));
    }
    return error;
  }
  // The plan is in force. A wake left behind only repeats the lookup, until the next swap stops it.
  await stopWakes(bridge, obsolete).catch(() => undefined);
  return null;
}
