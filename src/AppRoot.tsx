import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { localise } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { LocaleContext } from './providers/contexts';
import { RoomProvider } from './providers/RoomProvider';
import { ServerDataProvider } from './providers/ServerDataProvider';
import { StoresProvider } from './providers/StoresProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import type { Services } from './services/types';

export function AppRoot({ services }: { services: Services }) {
  const [locale] = useState(() => localise(services.locale));

  return (
    <ServerDataProvider>
      <LocaleContext value={locale}>
        <I18nextProvider i18n={locale.i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <StoresProvider services={services}>
                <RoomProvider>
                  <RootNavigator />
                </RoomProvider>
              </StoresProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </LocaleContext>
    </ServerDataProvider>
  );
}
