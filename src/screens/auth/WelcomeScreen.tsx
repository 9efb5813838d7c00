import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconBadge } from '../../components/common/Icon';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { BobbingLamp } from '../../components/lamp/BobbingLamp';
import { useRoomy } from '../../hooks/useRoomy';
import type { ScreenProps } from '../../navigation/routes';

const POINTS = [
  { key: 'lock', icon: 'lock-outline', tone: 'parent' },
  { key: 'read', icon: 'auto-stories', tone: 'child' },
  { key: 'private', icon: 'verified-user', tone: 'action' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
      <Button
        kind="link"
        size="small"
        label={t('auth.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <View className="grow items-center justify-center rounded-3xl bg-child-tint p-4">
        <BobbingLamp brightness={1} size={useRoomy() ? 210 : 96} />
        <Text role="heading" variant="display" color="action-ink">
          Lamplit
        </Text>
        <Text variant="strong" centred>
          {t('welcome.tagline')}
        </Text>
      </View>
      {POINTS.map(({ key, icon, tone }) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconBadge name={icon} tone={tone} />
          <Text className="flex-1">{t(`welcome.${key}`)}</Text>
        </View>
      ))}
    </Screen>
  );
}
