import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Failure } from '../../components/common/Failure';
import { Group } from '../../components/common/Group';
import { Row, SwitchRow } from '../../components/common/Row';
import { StepScreen } from '../../components/common/StepScreen';
import { Submit } from '../../components/common/Submit';
import { BlockRow } from '../../components/schedule/BlockRow';
import { WeekGlance } from '../../components/schedule/WeekGlance';
import { useAction } from '../../hooks/useAction';
import { useSetupStep } from '../../hooks/useSetupStep';
import { useSaved, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { blocksOf } from '../../stores/selectors';

const PRESETS = [
  { id: 'school' as const, weekdays: [1, 2, 3, 4, 5], start: '08:00', end: '15:00' },
  { id: 'bedtime' as const, weekdays: [0, 1, 2, 3, 4, 5, 6], start: '21:00', end: '07:00' },
];

export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>) {
  const { t } = useTranslation();
  const { locking } = useStores();
  const { readOnly, underDashboard, moveOn } = useSetupStep();
  const blocks = useSaved(blocksOf);
  const alwaysLocked = useSaved((saved) => saved.policy?.alwaysLocked ?? false);
  const setAlways = useAction(locking.setAlwaysLocked);
  const add = useAction(locking.saveBlock);
  const confirm = useAction(locking.confirmSchedule, moveOn);

  const presets = PRESETS.filter((preset) => !blocks.some(({ id }) => id === preset.id)).map(
    (preset) => ({
      ...preset,
      label: t(`schedule.${preset.id}`),
      enabled: true,
    }),
  );
  const footer = (
    <>
      <Failure error={add.error ?? setAlways.error} />
      {!underDashboard && (
        <Submit of={confirm} label={t('common.continue')} onPress={confirm.run} />
      )}
    </>
  );

  return (
    <StepScreen
      title={t('schedule.title')}
      question={t('schedule.question')}
      hint={t('schedule.hint')}
      readOnly={readOnly}
      footer={footer}
    >
      <Group>
        <SwitchRow
          label={t('schedule.always')}
          value={alwaysLocked}
          onChange={setAlways.run}
          disabled={readOnly}
        />
      </Group>
      <Group title={t('schedule.blocks')}>
        {blocks.length === 0 && (
          <EmptyState
            icon="schedule"
            title={t('schedule.empty')}
            hint={alwaysLocked ? undefined : t('schedule.emptyHint')}
          />
        )}
        {blocks.map((block) => (
          <BlockRow
            key={block.id}
            block={block}
            disabled={readOnly}
            onPress={() => navigation.navigate('BlockEditor', { id: block.id })}
          />
        ))}
      </Group>
      {!readOnly && (
        <Group>
          {presets.map((preset) => (
            <BlockRow key={preset.id} preset block={preset} onPress={() => add.run(preset)} />
          ))}
          <Row
            icon="add"
            tone="action"
            label={t('schedule.add')}
            onPress={() => navigation.navigate('BlockEditor', {})}
          />
        </Group>
      )}
      {blocks.length > 0 && <WeekGlance blocks={blocks} alwaysLocked={alwaysLocked} />}
    </StepScreen>
  );
}
