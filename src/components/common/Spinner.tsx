import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';

export function Spinner({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator
        size="large"
        color={usePalette().action}
        aria-label={label ?? t('common.loading')}
      />
    </View>
  );
}
