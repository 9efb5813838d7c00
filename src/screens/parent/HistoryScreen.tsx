import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Failure } from '../../components/common/Failure';
import { Group } from '../../components/common/Group';
import { COLUMN, Screen } from '../../components/common/Screen';
import { AttemptRow } from '../../components/parent/AttemptRow';
import { useHistory } from '../../hooks/useHistory';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { attempts, error, loadMore } = useHistory();
  return (
    <Screen unscrolled title={t('history.title')} footer={error && <Failure error={error} />}>
      <FlatList
        tabIndex={0}
        data={attempts}
        onEndReached={loadMore}
        renderItem={({ item }) => (
          <View className={`px-5 py-1 ${COLUMN}`}>
            <Group>
              <AttemptRow attempt={item} />
            </Group>
          </View>
        )}
      />
    </Screen>
  );
}
