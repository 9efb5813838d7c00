import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { TouchWatcher } from '../components/common/TouchWatcher';
import { useDirection } from '../hooks/useLocale';
import { usePalette } from '../hooks/usePalette';
import { usePassageDownload } from '../hooks/usePassages';
import { useGate, useSaved } from '../hooks/useStores';
import { useEntitlementCheck } from '../hooks/useSubscription';
import type { RouteName, Routes } from './routes';
import { SCREENS } from './screens';
import { stageOf } from './stages';

const Stack = createNativeStackNavigator<Routes>();

/** A finger that follows the line from the edge would swipe these away. */
const READ_WITH_A_FINGER: RouteName[] = ['Reading', 'TrialReading'];

/** Refreshes what the server knows, with no screen waiting for it. */
function BackgroundRefresh() {
  usePassageDownload();
  useEntitlementCheck();
  return null;
}

export function RootNavigator() {
  const gate = useGate();
  const key = useSaved((saved) => stageOf(saved, gate).key);
  const routes = useSaved((saved) => stageOf(saved, gate).routes);
  const animation = useReducedMotion() ? 'fade' : 'default';
  const contentStyle = { backgroundColor: usePalette().page };

  return (
    <TouchWatcher>
      <StatusBar style="auto" />
      <BackgroundRefresh />
      <NavigationContainer direction={useDirection()} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            fullScreenGestureEnabled: false,
            animation,
            contentStyle,
          }}
        >
          {routes.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              navigationKey={key}
              options={{ gestureEnabled: !READ_WITH_A_FINGER.includes(name) }}
              component={SCREENS[name] as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </TouchWatcher>
  );
}
