import { useTranslation } from 'react-i18next';
import { useSetupStep } from '../../hooks/useSetupStep';
import { SETUP_STEPS } from '../../stores/setupSteps';
import { LapsedNotice } from '../settings/LapsedNotice';
import { Intro } from './Intro';
import { ProgressBar } from './ProgressBar';
import { Screen, type ScreenFrame } from './Screen';

interface Props extends ScreenFrame {
  title: string;
  /** Left out under the dashboard. */
  question?: string;
  hint?: string;
  /** How far through this step the parent is, from 0 to 1. */
  part?: number;
  readOnly?: boolean;
}

/** One question under a progress bar during setup, and an ordinary page afterwards. */
export function StepScreen({
  title,
  question,
  hint,
  part = 1,
  readOnly,
  children,
  ...frame
}: Props) {
  const { t } = useTranslation();
  const { inSetup, underDashboard, index } = useSetupStep();
  const count = t('common.step', { step: index + 1, total: SETUP_STEPS.length });

  return (
    <Screen
      {...frame}
      title={inSetup ? count : title}
      pinned={inSetup && <ProgressBar label={count} value={(index + part) / SETUP_STEPS.length} />}
    >
      {readOnly && <LapsedNotice />}
      {!underDashboard && question && <Intro title={question} hint={hint} />}
      {children}
    </Screen>
  );
}
