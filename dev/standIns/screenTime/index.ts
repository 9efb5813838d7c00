import type { LockPlan, Wake } from '@lamplit/core';
import type { ScreenTimeBridge } from '../../../modules/screen-time/bridge';
import type {
  AccessError,
  AccessMode,
  PickerRequest,
} from '../../../src/services/screenTime/types';
import { refusalOf, runningSince } from './deviceActivity';
import { shieldConfiguration, shieldSettings } from './extensions';
import { isShielded, type InstalledApp } from './managedSettings';
import { freshState, type State } from './state';

export { approvedState, type State } from './state';

export interface ScreenTimeStandInOptions {
  now(): Date;
  saved?: State;
  save?(state: State): void;
  /** The system's alert: true when the parent allows. */
  prompt(mode: AccessMode): Promise<boolean>;
  pick(request: PickerRequest): Promise<string[] | null>;
}

/** How often a launch reads `notDetermined` before the real status arrives. */
const UNSETTLED_READS = 2;

/** Stands in for the native module, its extensions and iOS. Each call is one launch of the app. */
export function createScreenTimeStandIn(options: ScreenTimeStandInOptions) {
  let state = options.saved ?? freshState;
  let statusReads = 0;
  // A running app is not told of a revocation.
  let reportedStatus = state.status;
  let accessError: AccessError | null = null;
  let monitoringFails = false;

  function update(change: Partial<State>) {
    state = { ...state, ...change };
    options.save?.(state);
  }

  const enforce = () => update({ shield: shieldSettings(state.plan, options.now()) });
  const activitiesBut = (name: string) => state.activities.filter(({ wake }) => wake.name !== name);

  /** An interval that began and ended between two uses of the phone is never reported. */
  function deliverCallbacks() {
    const now = options.now();
    const before = state.activities;
    const activities = before.map(({ wake }) => ({ wake, runningSince: runningSince(wake, now) }));
    if (activities.every((each, index) => each.runningSince === before[index]?.runningSince))
      return;
    update({ activities });
    enforce();
  }

  const bridge: ScreenTimeBridge = {
    getStatus: async () => (statusReads++ < UNSETTLED_READS ? 'notDetermined' : reportedStatus),

    async requestAuthorization(mode) {
      // Only `child` needs Family Sharing, so `individual` is the way past this error.
      const isSpared = accessError === 'invalidAccountType' && mode === 'individual';
      if (accessError && !isSpared) return accessError;
      const isAllowed = state.status === 'approved' || (await options.prompt(mode));
      reportedStatus = isAllowed ? 'approved' : 'denied';
      statusReads = UNSETTLED_READS;
      update({ status: reportedStatus });
      return isAllowed ? null : 'authorizationCanceled';
    },

    async presentPicker(request) {
      const tokens = await options.pick(JSON.parse(request) as PickerRequest);
      update({ voidTokens: state.voidTokens.filter((token) => !tokens?.includes(token)) });
      return tokens;
    },

    getPlan: async () => state.plan && JSON.stringify(state.plan),

    async setPlan(plan) {
      update({ plan: plan === null ? null : (JSON.parse(plan) as LockPlan) });
      enforce();
    },

    listWakes: async () => state.activities.map(({ wake }) => wake.name),

    async startWake(json) {
      if (state.status !== 'approved') return 'unauthorized';
      const wake = JSON.parse(json) as Wake;
      const others = activitiesBut(wake.name);
      const refusal = monitoringFails ? 'excessiveActivities' : refusalOf(wake, others.length);
      if (refusal) return refusal;
      update({ activities: [...others, { wake, runningSince: null }] });
      deliverCallbacks();
      return null;
    },

    async stopWake(name) {
      const stopped = state.activities.find(({ wake }) => wake.name === name);
      update({ activities: activitiesBut(name) });
      if (stopped?.runningSince) enforce();
    },
  };

  return {
    bridge,

    /** A use of the phone, so due callbacks are delivered first. */
    open(app: InstalledApp): 'opens' | 'shielded' {
      deliverCallbacks();
      return isShielded(state, app) ? 'shielded' : 'opens';
    },

    /** What a shield would say now. Null without a plan. */
    shieldLook: () => state.plan && shieldConfiguration(state.plan, options.now()),

    revoke() {
      const { lockedTokens = [], allowedTokens = [] } = state.plan ?? {};
      update({ ...freshState, plan: state.plan, voidTokens: [...lockedTokens, ...allowedTokens] });
    },

    failAccessWith(error: AccessError | null) {
      accessError = error;
    },

    failMonitoring(on: boolean) {
      monitoringFails = on;
    },
  };
}
