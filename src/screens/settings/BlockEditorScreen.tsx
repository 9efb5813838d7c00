import { zodResolver } from '@hookform/resolvers/zod';
import { BLOCK_LABEL_MAX, scheduleBlockSchema, type ScheduleBlock } from '@lamplit/core';
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteButton } from '../../components/common/DeleteButton';
import { Field } from '../../components/common/Field';
import { FieldNote } from '../../components/common/FieldNote';
import { Group } from '../../components/common/Group';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { SwitchRow } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Submit } from '../../components/common/Submit';
import { Text } from '../../components/common/Text';
import { TimeRow } from '../../components/schedule/TimeRow';
import { WeekdayPicker } from '../../components/schedule/WeekdayPicker';
import { useAction } from '../../hooks/useAction';
import { useSaved, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { blocksOf } from '../../stores/selectors';

const EDITED = { shouldDirty: true, shouldValidate: true };

const comingHour = (id: string, now: Date): ScheduleBlock => ({
  id,
  label: '',
  weekdays: [now.getDay()],
  start: lightFormat(now, 'HH:mm'),
  end: lightFormat(addHours(now, 1), 'HH:mm'),
  enabled: true,
});

export function BlockEditorScreen({ navigation, route }: ScreenProps<'BlockEditor'>) {
  const { t } = useTranslation();
  const { locking, services } = useStores();
  const existing = useSaved((saved) => blocksOf(saved).find(({ id }) => id === route.params.id));
  const [initial] = useState(
    () => existing ?? comingHour(services.crypto.randomId(), services.now()),
  );
  const { control, handleSubmit, setValue, trigger, formState } = useForm({
    resolver: zodResolver(scheduleBlockSchema),
    defaultValues: initial,
  });
  const { weekdays, start, end, firm = false, enabled } = { ...initial, ...useWatch({ control }) };

  const leave = () => navigation.popTo('Schedule');
  const save = useAction(locking.saveBlock, leave);

  function setTime(edge: 'start' | 'end', time: string) {
    setValue(edge, time, EDITED);
    void trigger('end');
  }

  return (
    <Screen
      title={t('schedule.editTitle')}
      footer={
        <Submit
          of={save}
          label={t('common.save')}
          onPress={handleSubmit((block) => save.run(block))}
        />
      }
    >
      <View className="gap-1">
        <Field control={control} name="label" label={t('schedule.label')} max={BLOCK_LABEL_MAX} />
        <Text variant="label">{t('schedule.days')}</Text>
        <WeekdayPicker value={weekdays} onChange={(days) => setValue('weekdays', days, EDITED)} />
        <FieldNote cause={formState.errors.weekdays?.message} />
        <Group>
          <TimeRow
            label={t('schedule.start')}
            value={start}
            onChange={(time) => setTime('start', time)}
          />
          <TimeRow
            label={t('schedule.end')}
            note={end < start ? t('schedule.nextDay') : undefined}
            value={end}
            onChange={(time) => setTime('end', time)}
          />
        </Group>
        <FieldNote cause={formState.errors.end?.message} />
        <Group>
          <SwitchRow
            label={t('schedule.firm')}
            detail={t('schedule.firmHint')}
            value={firm}
            onChange={(on) => setValue('firm', on, EDITED)}
          />
          <SwitchRow
            label={t('schedule.enabled')}
            value={enabled}
            onChange={(on) => setValue('enabled', on, EDITED)}
          />
        </Group>
      </View>
      {route.params.id && (
        <DeleteButton
          name={initial.label}
          action={() => locking.deleteBlock(initial.id).then(leave)}
        />
      )}
      <LeaveGuard dirty={formState.isDirty} />
    </Screen>
  );
}
