import { MINUTES_PER_DAY, weekTables, type ScheduleBlock, type WeekRange } from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useLocale';
import { Group } from '../common/Group';
import { Text } from '../common/Text';

// They differ in height as well as in colour.
const BARS = { locked: 'h-2 rounded-full bg-parent', firm: 'h-4 rounded bg-ink' };

function Bars({ day, ranges, look }: { day: number; ranges: WeekRange[]; look: string }) {
  const share = (minute: number) => Math.min(1, Math.max(0, minute / MINUTES_PER_DAY - day)) * 100;
  return ranges.map(([from, to]) => (
    <View key={from} className="absolute inset-0 flex-row items-center">
      <View style={{ width: `${share(from)}%` }} />
      <View className={look} style={{ width: `${share(to) - share(from)}%` }} />
    </View>
  ));
}

/** Hidden from screen readers, which get the same facts from the list of lock times. */
export function WeekGlance({
  blocks,
  alwaysLocked,
}: {
  blocks: ScheduleBlock[];
  alwaysLocked: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { weekly, firm } = weekTables({ blocks, alwaysLocked });
  const caption = (text: string) => (
    <Text variant="small" color="muted">
      {text}
    </Text>
  );

  return (
    <Group title={t('schedule.week')}>
      <View aria-hidden className="gap-1 p-4">
        {format.weekOrder.map((day) => (
          <View key={day} className="flex-row items-center">
            <View className="w-1/4">{caption(format.weekday(day, 'short'))}</View>
            <View className="h-4 flex-1 items-center rounded bg-field">
              <View className="h-4 w-px bg-outline" />
              <Bars day={day} ranges={weekly} look={BARS.locked} />
              <Bars day={day} ranges={firm} look={BARS.firm} />
            </View>
          </View>
        ))}
        <View className="w-3/4 items-center self-end">{caption(format.timeOfDay('12:00'))}</View>
        <View className="flex-row flex-wrap gap-x-4">
          {(['locked', 'firm'] as const).map((kind) => (
            <View key={kind} className="flex-row items-center gap-2">
              <View className={`w-5 ${BARS[kind]}`} />
              {caption(t(kind === 'firm' ? 'schedule.legendFirm' : 'schedule.legendLocked'))}
            </View>
          ))}
        </View>
      </View>
    </Group>
  );
}
