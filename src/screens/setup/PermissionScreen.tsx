import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Group } from '../../components/common/Group';
import { Intro } from '../../components/common/Intro';
import { Notice } from '../../components/common/Notice';
import { Pill } from '../../components/common/Pill';
import { StepScreen } from '../../components/common/StepScreen';
import { Submit } from '../../components/common/Submit';
import { Text } from '../../components/common/Text';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useLocale';
import { useSetupStep } from '../../hooks/useSetupStep';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import type { AccessError, AccessMode } from '../../services/screenTime/types';

const STEPS = ['stepAsk', 'stepAlert', 'stepApprove'] as const;
const MENDED_IN_SETTINGS: AccessError[] = [
  'restricted',
  'authorizationConflict',
  'authenticationMethodUnavailable',
];

export function PermissionScreen({ navigation }: ScreenProps<'Permission'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { locking, gate, services } = useStores();
  const { underDashboard } = useSetupStep();
  const [error, setError] = useState<AccessError>();
  const [outsideFamily, setOutsideFamily] = useState(false);

  const ask = useAction(
    (mode: AccessMode) => gate.whileBusy(locking.requestAccess(mode)),
    (outcome) => {
      if (outcome.ok) return underDashboard ? navigation.replace('AppSelection') : undefined;
      setError(outcome.error);
      if (outcome.error === 'invalidAccountType') setOutsideFamily(true);
    },
  );

  return (
    <StepScreen
      title={t('permission.title')}
      footer={
        <Submit
          of={ask}
          label={t(error ? 'common.tryAgain' : 'permission.ask')}
          onPress={() => ask.run('child')}
        />
      }
    >
      <Intro title={t('permission.question')} hint={error ? undefined : t('permission.hint')} />
      {error && (
        <Notice
          urgent
          tone="child"
          icon="warning-amber"
          title={t('permission.refused')}
          text={t(`permission.error.${error}`)}
        >
          {MENDED_IN_SETTINGS.includes(error) && (
            <Button
              kind="secondary"
              size="small"
              label={t('common.openSettings')}
              onPress={services.openSettings}
            />
          )}
        </Notice>
      )}
      {outsideFamily && (
        <Notice text={t('permission.individualRisk')}>
          <Button
            kind="secondary"
            label={t('permission.individual')}
            onPress={() => ask.run('individual')}
          />
        </Notice>
      )}
      <Group>
        {STEPS.slice(error ? 1 : 0).map((step, index) => (
          <View key={step} className="flex-row items-center gap-3 p-4">
            <Pill tone="parent" text={format.number(index + 1)} />
            <Text className="flex-1">{t(`permission.${step}`)}</Text>
          </View>
        ))}
      </Group>
    </StepScreen>
  );
}
