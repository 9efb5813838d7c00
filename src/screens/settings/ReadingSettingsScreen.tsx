import {
  DAILY_LIMIT_MINUTES,
  REWARD_MINUTES,
  THRESHOLD_PCT,
  TOLERANCES,
  type ReadingSettings,
} from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../components/common/Failure';
import { Group } from '../../components/common/Group';
import { MinuteStepper } from '../../components/common/MinuteStepper';
import { SwitchRow } from '../../components/common/Row';
import { SelectRow } from '../../components/common/SelectRow';
import { StepScreen } from '../../components/common/StepScreen';
import { Submit } from '../../components/common/Submit';
import { PassageSettings } from '../../components/settings/PassageSettings';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useLocale';
import { useSetupStep } from '../../hooks/useSetupStep';
import { useSaved, useStores } from '../../hooks/useStores';
import { settingsOf } from '../../stores/selectors';

const FIRST_DAILY_LIMIT = 60;

export function ReadingSettingsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { saved } = useStores();
  const { readOnly: disabled, underDashboard, moveOn } = useSetupStep();
  const settings = useSaved(settingsOf);
  const profile = useSaved((state) => state.profile);

  const keep = (change: Partial<ReadingSettings>) =>
    saved.update('settings', (latest) => ({ ...settings, ...latest, ...change }));
  const { run, error } = useAction(keep);
  const confirm = useAction(() => keep({}), moveOn);

  const tolerances = TOLERANCES.map((value) => ({
    value,
    label: t(`settings.tolerances.${value}`),
    hint: t('settings.toleranceHint', { percent: format.percent(THRESHOLD_PCT[value]) }),
  }));
  const footer = (
    <>
      <Failure error={error} />
      {!underDashboard && (
        <Submit of={confirm} label={t('common.continue')} onPress={confirm.run} />
      )}
    </>
  );

  return (
    <StepScreen
      title={t('settings.title')}
      question={t('settings.question')}
      hint={t('settings.hint')}
      readOnly={disabled}
      footer={footer}
    >
      <Group>
        <MinuteStepper
          label={t('settings.reward')}
          range={REWARD_MINUTES}
          value={settings.rewardMinutes}
          onChange={(rewardMinutes) => run({ rewardMinutes })}
          disabled={disabled}
        />
        <SwitchRow
          label={t('settings.limit')}
          detail={t('settings.limitHint')}
          value={settings.dailyLimitMinutes !== null}
          onChange={(on) => run({ dailyLimitMinutes: on ? FIRST_DAILY_LIMIT : null })}
          disabled={disabled}
        />
        {settings.dailyLimitMinutes !== null && (
          <MinuteStepper
            label={t('settings.limitAmount')}
            range={DAILY_LIMIT_MINUTES}
            step={5}
            value={settings.dailyLimitMinutes}
            onChange={(dailyLimitMinutes) => run({ dailyLimitMinutes })}
            disabled={disabled}
          />
        )}
      </Group>
      <Group>
        <SelectRow
          icon="hearing"
          label={t('settings.tolerance')}
          options={tolerances}
          value={settings.tolerance}
          onChange={(tolerance) => run({ tolerance })}
          disabled={disabled}
        />
        <SwitchRow
          label={t('settings.quiz')}
          detail={t('settings.quizHint')}
          value={settings.quizEnabled}
          onChange={(quizEnabled) => run({ quizEnabled })}
          disabled={disabled}
        />
      </Group>
      {profile && <PassageSettings profile={profile} disabled={disabled} />}
    </StepScreen>
  );
}
