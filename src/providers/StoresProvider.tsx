import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { FONT_FILES } from '../constants/fonts';
import { useLocale } from '../hooks/useLocale';
import type { Services } from '../services/types';
import { openStores } from '../stores';
import { startUpkeep } from '../stores/upkeep';
import { StoresContext } from './contexts';

export function StoresProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  const { t } = useTranslation();
  const { language, shield } = useLocale();
  const launch = useQuery({
    queryKey: ['launch'],
    queryFn: () => Promise.all([openStores(services, language, shield), loadAsync(FONT_FILES)]),
    staleTime: 'static',
    structuralSharing: false,
  });
  const stores = launch.data?.[0];

  // A layout effect runs before the screens' own, so their first requests know if the phone is online.
  useLayoutEffect(() => stores && startUpkeep(stores), [stores]);
  useEffect(() => {
    if (!launch.isPending) void hideAsync();
  }, [launch.isPending]);

  if (stores) return <StoresContext value={stores}>{children}</StoresContext>;
  if (launch.isPending) return null;
  // Storage that cannot be read is not an empty phone, so setup is never offered from here.
  return (
    <View className="flex-1 justify-center bg-page p-6">
      <EmptyState icon="error-outline" title={t('failure.unknown')} />
      <Button label={t('common.tryAgain')} onPress={() => void launch.refetch()} />
    </View>
  );
}
