import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LockHero } from '../../components/child/LockHero';
import { RewardNote } from '../../components/child/RewardNote';
import { UnclaimedTime } from '../../components/child/UnclaimedTime';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useRewardOffer, useTally } from '../../hooks/useReward';
import { useSaved, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';

export function ChildHomeScreen({ navigation }: ScreenProps<'ChildHome'>) {
  const { t } = useTranslation();
  const name = useSaved((saved) => saved.profile?.nickname);
  const state = useStore(useStores().lock, ({ lock }) => lock.state);
  const { readings } = useTally();
  const pointless = useRewardOffer().minutes === 0 || state === 'open';
  const label = t(
    pointless ? 'home.readAnyway' : state === 'locked' ? 'home.read' : 'home.readMore',
  );

  return (
    <Screen
      footer={
        <Button
          size="large"
          icon="auto-stories"
          label={label}
          onPress={() => navigation.navigate('Reading')}
        />
      }
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="min-w-[55%] flex-1">
          <Text role="heading" variant="title">
            {name ? t('home.greeting', { name }) : 'Lamplit'}
          </Text>
          <Text color="muted">
            {readings > 0 ? t('home.readToday', { count: readings }) : t('home.ready')}
          </Text>
        </View>
        <Touchable
          onPress={() => navigation.navigate('PasscodePrompt')}
          className="flex-row items-center gap-1 rounded-full bg-parent-tint px-3"
        >
          <Icon name="lock-outline" size={18} color="parent-ink" />
          <Text variant="label" color="parent-ink">
            {t('home.parent')}
          </Text>
        </Touchable>
      </View>
      <UnclaimedTime />
      <LockHero />
      <RewardNote />
    </Screen>
  );
}
