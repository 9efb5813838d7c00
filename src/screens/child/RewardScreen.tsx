import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnclaimedTime } from '../../components/child/UnclaimedTime';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { BobbingLamp } from '../../components/lamp/BobbingLamp';
import { StarBurst } from '../../components/lamp/StarBurst';
import { useFormat } from '../../hooks/useLocale';
import { useRoomy } from '../../hooks/useRoomy';
import { useSaved } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { haptics } from '../../utils/haptics';

/** The minutes are already running, and Child Home goes on showing them. */
const RETURN_AFTER_MS = 15_000;

export function RewardScreen({ navigation, route }: ScreenProps<'Reward'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { attempts, window, unclaimed } = useSaved((saved) => saved.ledger);
  const { attemptId } = route.params;
  const minutes = attempts.find(({ id }) => id === attemptId)?.rewardMinutes ?? 0;
  const waiting = unclaimed?.attemptId === attemptId;

  useEffect(() => {
    haptics.success();
    const timer = setTimeout(() => navigation.popTo('ChildHome'), RETURN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  return (
    <Screen
      footer={
        <Button
          size="large"
          icon="check"
          label={t('common.done')}
          onPress={() => navigation.popTo('ChildHome')}
        />
      }
    >
      <UnclaimedTime />
      <View className="grow items-center justify-center gap-1 rounded-3xl bg-child-tint p-4">
        <StarBurst />
        <BobbingLamp brightness={1} size={useRoomy() ? 240 : 150} />
        <Text role="heading" variant="title" centred className="mt-2">
          {t('reward.title')}
        </Text>
        {minutes > 0 ? (
          <Text variant="display" color="action-ink" centred>
            {format.duration(minutes)}
          </Text>
        ) : (
          <Text centred>{t('reward.none')}</Text>
        )}
        {minutes > 0 && window && !waiting && (
          <Text centred>{format.unlockedUntil(window.endsAt)}</Text>
        )}
      </View>
    </Screen>
  );
}
