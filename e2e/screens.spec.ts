import { inspect } from './support/inspect';
import { test } from './support/phone';
import { WITH_QUIZ } from './support/quiz';
import { NICKNAME, setup } from './support/setup';

const DEVICES = {
  phone: { size: 'phone' },
  'small dark': { size: 'small', colorScheme: 'dark' },
  'double text': { size: 'phone', doubleText: true },
  tablet: { size: 'tablet' },
};

const TOURS = {
  async setup(phone, look, switches) {
    await phone.install(switches);
    await look('welcome', 'A little scripture first');
    await phone.tap('Sign in');
    await phone.signIn({ email: 'nobody', password: '' });
    await look('sign-in', 'look like an email');
    await phone.tap('Forgot password?');
    await phone.field('Email').fill(phone.login.email);
    await phone.tap('Send code');
    await look('reset-password', 'on its way');
    await phone.restart();
    await setup.account(phone);
    await phone.field('First name or nickname').fill(NICKNAME);
    await look('intake-name', 'stays on this phone');
    await phone.tap('Continue');
    for (const answer of ['7–9', 'Catholic', 'English']) {
      await phone.radio(answer).click();
      await look('intake', 'Step 1');
      await phone.tap('Continue');
    }
    await look('subscription', 'Yearly');
    await setup.subscription(phone);
    await look('passcode', 'Choose a parent passcode');
    await setup.passcode(phone);
    await look('permission', 'Let Lamplit lock apps');
    await phone.set({ accessError: 'invalidAccountType' });
    await phone.tap('Ask for permission');
    await look('permission-refused', 'wasn’t given');
    await phone.tap('Go on without Family Sharing');
    await phone.tap('Continue');
    await look('apps', 'Which apps');
    await setup.apps(phone);
    await look('schedule', 'No lock times yet');
    await setup.schedule(phone);
    await look('reading-settings', 'Sample passage');
    await setup.settings(phone);
    await look('giving', 'My place of worship');
    await setup.giving(phone);
    await look('trial', 'Read this aloud together');
  },

  async child(phone, look, switches) {
    await phone.withFamily(WITH_QUIZ, switches);
    await look('locked', 'Apps are locked');
    await phone.tap('Read to unlock');
    await look('reading', 'Start reading');
    await phone.set({ reader: 'half' });
    await phone.tap('Start reading');
    await phone.childStops();
    await look('listening', 'I’m listening');
    await phone.tap('Finish');
    await phone.readAloud('typed');
    await phone.readAloud('half');
    await look('missed', 'Another passage');
    await phone.tap('A parent listened');
    await look('approval', 'Did you hear');
    await phone.enterPasscode();
    await look('reward', 'Well read!');
    await phone.restart();
    await look('unlocked', 'Apps are unlocked');
    await phone.read();
    for (const number of [1, 2, 3]) {
      await phone.app.getByRole('radio').first().click();
      await look('quiz', `Question ${number}`);
      await phone.tap(/^(Next|Done)$/);
    }
    await look('after-quiz', /Not quite|Well read/);
    await phone.restart();
    await phone.read('typed');
    await phone.sees('We heard 0%');
    await phone.set({ speechModel: false });
    await phone.tap('Try again');
    await look('no-model', 'can’t listen');
    await phone.tap('Back');
    await phone.openDashboard();
    await look('dashboard', 'Approved by a parent');
    await phone.tap('All readings');
    await look('history', 'Not passed');
    await phone.press('Revoke the permission');
    await look('ask-a-parent', 'Ask a parent');
    await phone.openDashboard();
    await look('revoked', 'permission is off');
  },

  async parent(phone, look, switches) {
    await phone.withFamily({ blocks: [] }, switches);
    await look('open', 'Apps are open');
    await phone.tap('Parent');
    await phone.failPasscodeFiveTimes();
    await look('locked-out', 'Too many');
    await phone.tap('Forgot passcode?');
    await look('forgot-passcode', 'set this phone up');
    await phone.signIn(phone.login);
    await setup.passcode(phone);
    await look('dashboard', 'No readings yet');
    await phone.tap('Pause lock');
    await look('pause', 'Length of the pause');
    await phone.tap('Close');
    await phone.tap('Schedule');
    await phone.tap(/^Add “School”/);
    await phone.tap(/^Add “Bedtime”/);
    await phone.tap(/^Bedtime/);
    await phone.toggle(/^No unlocking/).click();
    await look('block-editor', 'The next day');
    await phone.tap('Save');
    await look('schedule', 'Week at a glance');
    await phone.tap('Back');
    await phone.tap('Reading settings');
    await phone.tap(/^Reading language/);
    await look('languages', 'Deutsch');
    await phone.radio('ਪੰਜਾਬੀ').click();
    await phone.text('Easy-reading rendering').scrollIntoViewIfNeeded();
    await look('reading-settings', 'heard through Hindi');
    await phone.tap('Back');
    await phone.tap('Family passages');
    await look('family', 'No family passages yet');
    await phone.tap('Add a passage');
    await look('family-editor', 'Words to read');
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.tap('Sources');
    await look('sources', 'written by an AI model');
    await phone.tap('Back');
    await phone.tap('Giving');
    await phone.radio('My place of worship').click();
    await phone.field('Name').fill('Hillside Chapel');
    await phone.tap('Save');
    await look('giving', 'Set aside so far');
    await phone.tap('Back');
    await phone.tap(/^Sign out/);
    await look('sign-out', 'Should the locks stay');
    await phone.tap('Cancel');
    await phone.tap(/^Subscription/);
    await look('subscription', 'Yearly');
  },
};

for (const [device, { colorScheme, ...switches }] of Object.entries(DEVICES)) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name} screens, ${device}`, async ({ page, phone }) => {
      test.slow();
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      let count = 10;
      async function look(screen, words) {
        await phone.sees(words);
        await inspect(page, phone, `${count++}-${screen}`);
      }
      await tour(phone, look, switches);
    });
  }
}
