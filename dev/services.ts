import { createApiBilling } from '../src/services/apiBilling';
import { crypto } from '../src/services/device/crypto';
import { createScreenTime } from '../src/services/screenTime/createScreenTime';
import { createSpeech } from '../src/services/speech/createSpeech';
import type { Services } from '../src/services/types';
import { now, usePhone, useSystem } from './phone';
import { createAppleSignIn } from './standIns/appleSignIn';
import { createFakeBilling } from './standIns/billing';
import { hasLocalModel, localMicrophone } from './standIns/localMicrophone';
import { pretendChild } from './standIns/pretendChild';
import { createRecogniser } from './standIns/recogniser';
import { createScreenTimeStandIn } from './standIns/screenTime';
import { browserStore } from './standIns/storage';
import { TimePicker } from './standIns/TimePicker';
import { voice } from './standIns/voice';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? location.origin;
const phone = usePhone.getState;

export const ios = createScreenTimeStandIn({
  now,
  saved: phone().screenTime,
  save: (screenTime) => usePhone.setState({ screenTime }),
  prompt: () =>
    new Promise<boolean>((answer) => useSystem.setState({ alert: { answer } })).finally(() =>
      useSystem.setState({ alert: null }),
    ),
  pick: (request) =>
    new Promise<string[] | null>((answer) =>
      useSystem.setState({ picker: { request, answer } }),
    ).finally(() => useSystem.setState({ picker: null })),
});

const fakeBilling = createFakeBilling(now, phone().subscription);
fakeBilling.onChange(({ status }) => usePhone.setState({ subscription: status }));

function followSwitches() {
  ios.failAccessWith(phone().accessError);
  ios.failMonitoring(phone().monitoringFails);
  fakeBilling.setStatus(phone().subscription);
  fakeBilling.decline(phone().declinesPurchases);
}
followSwitches();
usePhone.subscribe(followSwitches);

const usesMicrophone = () => phone().reader === 'microphone';

export const recogniser = createRecogniser({
  settings: phone,
  source: (...run) => (usesMicrophone() ? localMicrophone : pretendChild)(...run),
  onMicrophone: (microphoneOpen) => useSystem.setState({ microphoneOpen }),
});
const models = {
  isOnDevice: async (locale: string) =>
    phone().speechModel && (!usesMicrophone() || hasLocalModel(locale)),
};

/** Stand-ins replace the device only. The real speech and Screen Time adapters run over them. */
export const services: Services = {
  api: { baseURL: apiUrl },
  now,
  crypto,
  storage: browserStore('app:'),
  secrets: browserStore('keychain:'),
  screenTime: createScreenTime(ios.bridge),
  speech: createSpeech(recogniser, models, null),
  voice,
  createBilling: (api) => (phone().billing === 'api' ? createApiBilling(api) : fakeBilling),
  appleSignIn: createAppleSignIn(apiUrl, phone().appleAccount),
  TimePicker,
  locale: { tags: [phone().language], uses24HourClock: null, firstWeekday: 0 },
  onConnectionChange(listener) {
    listener(phone().online);
    return usePhone.subscribe(({ online }) => listener(online));
  },
  onForegroundChange: (listener) =>
    useSystem.subscribe(({ inFront }, before) => inFront !== before.inFront && listener(inFront)),
  keepAwake() {
    useSystem.setState({ awake: true });
    return () => useSystem.setState({ awake: false });
  },
  openSettings: async () => useSystem.setState({ inFront: false }),
  askToNotify: async () => true,
};
