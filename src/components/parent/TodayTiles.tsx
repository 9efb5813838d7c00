import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TINT, type Tone } from '../../constants/theme';
import { useFormat } from '../../hooks/useLocale';
import { useTally } from '../../hooks/useReward';
import { Text } from '../common/Text';

function Tile({ value, label, tone }: { value: number; label: string; tone: Tone }) {
  return (
    <View accessible className={`min-w-[45%] max-w-full grow rounded-2xl px-4 py-3 ${TINT[tone]}`}>
      <Text variant="display" color={`${tone}-ink`}>
        {useFormat().number(value)}
      </Text>
      <Text variant="small">{label}</Text>
    </View>
  );
}

export function TodayTiles() {
  const { t } = useTranslation();
  const { readings, minutes } = useTally();
  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile tone="child" value={readings} label={t('dashboard.readingsToday')} />
      <Tile tone="action" value={minutes} label={t('dashboard.minutesToday')} />
    </View>
  );
}
