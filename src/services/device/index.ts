import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { requestPermissionsAsync } from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { AppState, Linking } from 'react-native';
import { screenTimeBridge } from '../../../modules/screen-time';
import { speechModels } from '../../../modules/speech-models';
import { createApiBilling } from '../apiBilling';
import { createScreenTime } from '../screenTime/createScreenTime';
import { createSpeech } from '../speech/createSpeech';
import type { Services } from '../types';
import { appleSignIn } from './appleSignIn';
import { crypto } from './crypto';
import { secrets } from './secrets';
import { TimePicker } from './TimePicker';
import { voice } from './voice';

export function createDeviceServices(apiUrl: string): Services {
  // NetInfo's reachability probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const locales = getLocales();
  const [calendar] = getCalendars();

  // Hermes keeps the time zone that it started in, so after a journey the screens would disagree with the shield.
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && getCalendars()[0].timeZone !== calendar.timeZone)
      void reloadAppAsync();
  });

  return {
    // Left alone, iOS fills these two with its version and the phone's languages.
    api: { baseURL: apiUrl, headers: { 'User-Agent': 'Lamplit', 'Accept-Language': '*' } },
    now: () => new Date(),
    crypto,
    storage: AsyncStorage,
    secrets,
    screenTime: createScreenTime(screenTimeBridge),
    speech: createSpeech(ExpoSpeechRecognitionModule, speechModels, locales[0].regionCode),
    voice,
    createBilling: createApiBilling,
    appleSignIn,
    TimePicker,
    locale: {
      tags: locales.map((locale) => locale.languageTag),
      uses24HourClock: calendar.uses24hourClock,
      firstWeekday: (calendar.firstWeekday ?? 1) - 1,
    },
    onConnectionChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
    keepAwake() {
      const tag = crypto.randomId();
      const held = activateKeepAwakeAsync(tag);
      return () => void held.then(() => deactivateKeepAwake(tag));
    },
    openSettings: () => Linking.openSettings(),
    askToNotify: () => requestPermissionsAsync(),
  };
}
