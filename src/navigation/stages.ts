import type { Gate } from '../stores/gateStore';
import type { Saved } from '../stores/savedStore';
import { missingStep, SETUP_STEPS, type SetupStep } from '../stores/setupSteps';
import type { RouteName } from './routes';

/** The screens that exist right now. Any other cannot be reached, by a link or by going back. */
export interface Stage {
  key: string;
  /** The first is where the stage opens. */
  routes: RouteName[];
}

const PASSCODE: RouteName[] = ['PasscodePrompt', 'ForgotPasscode', 'ResetPassword'];
const CHILD: RouteName[] = ['ChildHome', 'Reading', 'Approval', 'Quiz', 'Reward', ...PASSCODE];
const SIGN_IN: RouteName[] = ['SignIn', 'ResetPassword'];
// prettier-ignore
const PARENT: RouteName[] = [
  'Dashboard', 'History', 'Permission', 'AppSelection', 'Schedule', 'BlockEditor', 'ReadingSettings',
  'FamilyPassages', 'FamilyPassageEditor', 'NewPasscode', 'Sources',
];
const ACCOUNT: RouteName[] = ['Subscription', 'Giving'];
/** A parent can go back through these. The steps before them are passed once. */
const REVISITABLE: SetupStep[] = SETUP_STEPS.slice(SETUP_STEPS.indexOf('AppSelection'));

export function stageOf(saved: Saved, gate: Gate): Stage {
  const { armed } = saved.setup;
  if (gate === 'resetting') return { key: 'reset', routes: ['NewPasscode'] };
  if (gate === 'closed' && armed) return { key: 'child', routes: CHILD };
  // Setup is guarded from the moment a passcode exists, and the Keychain outlives a reinstall.
  if (gate === 'closed' && saved.passcode) return { key: 'guard', routes: PASSCODE };
  if (!armed && !saved.session)
    return { key: 'welcome', routes: ['Welcome', 'SignUp', ...SIGN_IN] };

  const step = missingStep(saved);
  if (!step) return { key: 'parent', routes: [...PARENT, ...(saved.session ? ACCOUNT : SIGN_IN)] };
  if (armed || !REVISITABLE.includes(step)) return { key: step, routes: [step, 'BlockEditor'] };
  const others = REVISITABLE.filter((other) => other !== step);
  return { key: 'choices', routes: [step, ...others, 'BlockEditor'] };
}
