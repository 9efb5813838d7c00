import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createRecogniser } from '../../dev/standIns/recogniser';
import { approvedState } from '../../dev/standIns/screenTime';
import { localise } from '../../src/i18n';
import { SCREENS } from '../../src/navigation/screens';
import { LocaleContext, StoresContext } from '../../src/providers/contexts';
import { ServerDataProvider } from '../../src/providers/ServerDataProvider';
import { ThemeProvider } from '../../src/providers/ThemeProvider';
import { TimePicker } from '../../src/services/device/TimePicker';
import { createSpeech } from '../../src/services/speech/createSpeech';
import stored from '../phone/released/format-1.json';
import { memoryPhone } from '../support/memoryPhone';
import { sampleAttempt, samplePassages } from '../support/samples';

const Stack = createNativeStackNavigator();
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const attempt = sampleAttempt('new');
const [passage] = samplePassages({ faith: 'christian', language: 'en', difficulty: 2 });
const question = {
  prompt: 'Which word is missing?\nThe old _____',
  options: ['lamp', 'boot', 'door', 'path'],
  correctIndex: 0,
};

/** For each screen: words that it must show, and the parameters that it needs. */
const EXPECTED = {
  AppSelection: ['Always allowed'],
  Approval: ['Approve', { attempt, passage }],
  BlockEditor: ['The next day', { id: 'weekend' }],
  ChildHome: ['Claim my time'],
  Dashboard: ['Readings today'],
  FamilyPassageEditor: ['Delete', { id: 'ours' }],
  FamilyPassages: ['Our thanks'],
  ForgotPasscode: ['Reset passcode'],
  Giving: ['My place of worship'],
  History: [/Approved by a parent/],
  Intake: ['First name or nickname'],
  NewPasscode: ['Passcode again'],
  PasscodePrompt: ['For parents'],
  PasscodeSetup: ['Passcode again'],
  Permission: ['Ask for permission'],
  Quiz: ['boot', { attempt, questions: [question, question, question], passage }],
  Reading: ['warm'],
  ReadingSettings: [/old lamp/],
  ResetPassword: ['Send code', { email: '', forPasscode: false }],
  Reward: ['10 minutes', { attemptId: 'a31' }],
  Schedule: ['Week at a glance'],
  SignIn: ['Forgot password?'],
  SignUp: ['At least 8 characters'],
  Sources: ['World English Bible'],
  Subscription: ['Yearly'],
  TrialReading: ['Trial reading'],
  Welcome: ['Create account'],
};

async function show(name) {
  const phone = memoryPhone(stored, approvedState);
  const room = {};
  const recogniser = createRecogniser({
    settings: () => ({ microphoneAllowed: true, dictation: true }),
    source: (_locale, hear) => ((room.say = hear), () => {}),
    onMicrophone() {},
  });
  Object.assign(phone.services, {
    TimePicker,
    appleSignIn: { Button: View },
    speech: createSpeech(recogniser, { isOnDevice: async () => true }, null),
    voice: { speaks: async () => true, hush: async () => {} },
    keepAwake: () => () => {},
    onForegroundChange: () => () => {},
  });
  const stores = await phone.launch();
  stores.api.cause.read = async () => null;
  stores.api.subscription.offer = async () => ({
    trialDays: 7,
    currency: 'USD',
    plans: [{ id: 'yearly', priceCents: 100 }],
  });
  const locale = localise(phone.services.locale);

  render(
    <ServerDataProvider>
      <LocaleContext value={locale}>
        <I18nextProvider i18n={locale.i18n}>
          <SafeAreaProvider initialMetrics={METRICS}>
            <ThemeProvider>
              <StoresContext value={stores}>
                <NavigationContainer>
                  <Stack.Navigator>
                    <Stack.Screen
                      name={name}
                      component={SCREENS[name]}
                      initialParams={EXPECTED[name][1]}
                    />
                  </Stack.Navigator>
                </NavigationContainer>
              </StoresContext>
            </ThemeProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </LocaleContext>
    </ServerDataProvider>,
  );
  await settle();
  return room;
}

async function settle() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(300));
}

let css;
beforeAll(() => {
  // The same classes that Metro compiles for a phone, so that a style which only a browser takes fails here.
  const env = { ...process.env, NATIVEWIND_OS: 'ios' };
  css = execFileSync('npx', ['tailwindcss', '-i', 'src/global.css'], {
    env,
    stdio: 'pipe',
  }).toString();
});

beforeEach(() => {
  jest.useFakeTimers();
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  jest.spyOn(console, 'log');
});

afterEach(() => {
  const complaints = [console.error, console.warn, console.log].flatMap(({ mock }) => mock.calls);
  jest.restoreAllMocks();
  expect(complaints).toEqual([]);
});

test.each(Object.keys(SCREENS))('%s renders natively', async (name) => {
  await show(name);
  expect(screen.getAllByText(EXPECTED[name][0])[0]).toBeOnTheScreen();
});

test('a word lights up in the colours of the theme, and the others are not drawn again', async () => {
  const room = await show('Reading');
  fireEvent.press(screen.getByText('Start reading'));
  await settle();
  const untouched = screen.getByText('home.').props;
  room.say('thank you for', false);
  await settle();

  expect(screen.getByText('home.').props).toBe(untouched);
  expect(screen.getByLabelText('Thank, heard')).toHaveStyle({
    backgroundColor: '#FFC93C',
    borderRadius: 8,
  });
  expect(screen.getByText('warm')).toHaveStyle({
    fontFamily: 'Nunito_600SemiBold',
    fontSize: 32,
    lineHeight: 48,
  });
});
