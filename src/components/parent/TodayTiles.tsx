import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TINT, type Tone } from '../../constants/theme';
import { useFormat } from '../../hooks/useLocale';
import { useTally } from '../../hooks/useReward';
import { Text } from '../common/Text';

function Tile({ value, label, tone }: { value: number; label: string; tone: Tone }) {
  return (
    <View accessible className={`flex-1 rounded-2xl px-3 py-3 ${TINT[tone]}`}>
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
    <View className="flex-row gap-3">
      <Tile tone="child" value={readings} label={t('dashboard.readingsToday')} />
      <Tile tone="action" value={minutes} label={t('dashboard.minutesToday')} />
    </View>
  );
}
