import type { Passage, QuizQuestion, ReadingAttempt } from '@lamplit/core';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SetupStep } from '../stores/setupSteps';

type PlainRoute =
  | SetupStep
  | 'Welcome'
  | 'SignUp'
  | 'SignIn'
  | 'ChildHome'
  | 'Reading'
  | 'PasscodePrompt'
  | 'ForgotPasscode'
  | 'NewPasscode'
  | 'Dashboard'
  | 'History'
  | 'FamilyPassages'
  | 'Sources';

export type Routes = Record<PlainRoute, undefined> & {
  ResetPassword: { email: string; forPasscode: boolean };
  Approval: { attempt: ReadingAttempt; passage: Passage };
  Quiz: { attempt: ReadingAttempt; questions: QuizQuestion[]; passage: Passage };
  Reward: { attemptId: string };
  BlockEditor: { id?: string };
  FamilyPassageEditor: { id?: string };
};
export type RouteName = keyof Routes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
