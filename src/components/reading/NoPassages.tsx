import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePassageDownload } from '../../hooks/usePassages';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function NoPassages({ title }: { title: string }) {
  const { t } = useTranslation();
  const { isFetching, refetch } = usePassageDownload();
  return (
    <Screen
      title={title}
      footer={
        <Button label={t('common.tryAgain')} busy={isFetching} onPress={() => void refetch()} />
      }
    >
      <View className="grow justify-center">
        <EmptyState
          icon="cloud-download"
          title={t('reading.empty')}
          hint={t('reading.emptyHint')}
        />
      </View>
    </Screen>
  );
}
