import type { ScheduleBlock } from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useLocale';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';

interface Props {
  block: Omit<ScheduleBlock, 'id'>;
  /** A suggestion, which a tap adds. */
  preset?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function BlockRow({ block, preset, ...row }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = format.weekOrder.filter((day) => block.weekdays.includes(day));
  const dayNames =
    days.length === 7
      ? t('schedule.everyDay')
      : days.map((day) => format.weekday(day, 'short')).join(' ');
  const remark = block.enabled ? block.firm && t('schedule.legendFirm') : t('schedule.off');

  return (
    <Row
      {...row}
      icon={preset ? 'add' : 'schedule'}
      tone={preset ? 'action' : 'parent'}
      label={preset ? t('schedule.addPreset', { name: block.label }) : block.label}
      detail={`${format.timeOfDay(block.start)} – ${format.timeOfDay(block.end)}\n${dayNames}`}
      tag={remark ? <Pill text={remark} /> : null}
    />
  );
}
