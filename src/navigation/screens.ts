import type { ComponentType } from 'react';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen, SignUpScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ApprovalScreen } from '../screens/child/ApprovalScreen';
import { ChildHomeScreen } from '../screens/child/ChildHomeScreen';
import { QuizScreen } from '../screens/child/QuizScreen';
import { ReadingScreen } from '../screens/child/ReadingScreen';
import { RewardScreen } from '../screens/child/RewardScreen';
import { DashboardScreen } from '../screens/parent/DashboardScreen';
import { ForgotPasscodeScreen } from '../screens/parent/ForgotPasscodeScreen';
import { HistoryScreen } from '../screens/parent/HistoryScreen';
import { PasscodePromptScreen } from '../screens/parent/PasscodePromptScreen';
import { AppSelectionScreen } from '../screens/settings/AppSelectionScreen';
import { BlockEditorScreen } from '../screens/settings/BlockEditorScreen';
import { FamilyPassageEditorScreen } from '../screens/settings/FamilyPassageEditorScreen';
import { FamilyPassagesScreen } from '../screens/settings/FamilyPassagesScreen';
import { GivingScreen } from '../screens/settings/GivingScreen';
import { ReadingSettingsScreen } from '../screens/settings/ReadingSettingsScreen';
import { ScheduleScreen } from '../screens/settings/ScheduleScreen';
import { SourcesScreen } from '../screens/settings/SourcesScreen';
import { IntakeScreen } from '../screens/setup/IntakeScreen';
import { PasscodeSetupScreen } from '../screens/setup/PasscodeSetupScreen';
import { PermissionScreen } from '../screens/setup/PermissionScreen';
import { SubscriptionScreen } from '../screens/setup/SubscriptionScreen';
import { TrialReadingScreen } from '../screens/setup/TrialReadingScreen';
import type { RouteName, ScreenProps } from './routes';

export const SCREENS: { [Name in RouteName]: ComponentType<ScreenProps<Name>> } = {
  AppSelection: AppSelectionScreen,
  Approval: ApprovalScreen,
  BlockEditor: BlockEditorScreen,
  ChildHome: ChildHomeScreen,
  Dashboard: DashboardScreen,
  FamilyPassageEditor: FamilyPassageEditorScreen,
  FamilyPassages: FamilyPassagesScreen,
  ForgotPasscode: ForgotPasscodeScreen,
  Giving: GivingScreen,
  History: HistoryScreen,
  Intake: IntakeScreen,
  NewPasscode: PasscodeSetupScreen,
  PasscodePrompt: PasscodePromptScreen,
  PasscodeSetup: PasscodeSetupScreen,
  Permission: PermissionScreen,
  Quiz: QuizScreen,
  Reading: ReadingScreen,
  ReadingSettings: ReadingSettingsScreen,
  ResetPassword: ResetPasswordScreen,
  Reward: RewardScreen,
  Schedule: ScheduleScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  Sources: SourcesScreen,
  Subscription: SubscriptionScreen,
  TrialReading: TrialReadingScreen,
  Welcome: WelcomeScreen,
};
