import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import en from '../../src/i18n/locales/en.json';

export const PASSCODE = '1234';
/** A Wednesday, four in the afternoon in the tests' time zone. */
const START = Date.parse('2027-01-13T16:00:00-06:00');

export const newLogin = () => ({
  email: `${randomUUID().slice(0, 8)}@example.com`,
  password: 'a long enough password',
});

/** The app and the simulator, as a family would handle them. */
function drive(page) {
  const app = page.getByRole('main');
  const sheet = page.getByRole('dialog');
  const panel = page.getByRole('complementary');
  const screen = app.or(page.locator('[aria-modal]'));
  const control = (role) => (name) => screen.getByRole(role, { name, exact: true });
  const button = control('button');
  const text = (words) => screen.getByText(words).filter({ visible: true });

  const phone = {
    app,
    sheet,
    panel,
    button,
    text,
    field: control('textbox'),
    radio: control('radio'),
    toggle: control('switch'),
    login: newLogin(),
    tap: (name) => button(name).last().click(),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    press: (name) => panel.getByRole('button', { name, exact: true }).click(),
    set: (switches) =>
      page.evaluate((next) => void window.simulator.phone.setState(next), switches),
    system: () =>
      page.evaluate(() => JSON.parse(JSON.stringify(window.simulator.system.getState()))),
    mail: async () =>
      (await (await page.request.get('/dev/mail')).json()).find(
        ({ to }) => to === phone.login.email,
      ),

    async install(switches = {}) {
      await page.goto('/');
      await phone.set({ clockOffsetMs: START - Date.now(), msPerWord: 300, ...switches });
    },

    async withFamily(family = {}, switches = {}) {
      await Promise.all([
        phone.install(switches),
        page.request.post('/auth/signup', { data: phone.login }),
      ]);
      await page.evaluate((given) => window.simulator.storeFamily(...given), [family, phone.login]);
      await page.reload();
      await app.getByTestId('lamp').waitFor();
    },

    /** Taps a panel button that restarts the app, and waits for the new launch. */
    restart: (name = 'Kill and reopen') =>
      Promise.all([page.waitForEvent('load'), phone.press(name)]),

    async leaveAndReturn() {
      await phone.press('Leave the app');
      await phone.tap('Return to Lamplit');
    },

    childStops: () =>
      page.waitForFunction(() => window.simulator.system.getState().childDone, null, {
        timeout: 90_000,
      }),

    /** One try, on the Reading screen. */
    async readAloud(reader = 'all', strings = en) {
      await phone.set({ reader });
      await button(strings.reading.start).or(button(strings.common.tryAgain)).click();
      await phone.childStops();
      await phone.tap(strings.reading.finish);
    },

    /** One try, from Child Home. */
    async read(reader) {
      await phone.tap(/^Read /);
      await phone.readAloud(reader);
    },

    async enterPasscode(digits = PASSCODE) {
      await phone.field('Passcode').fill(digits);
      await phone.field('Passcode').press('Enter');
    },

    async failPasscodeFiveTimes() {
      for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
        await phone.enterPasscode('9999');
        await phone.sees(`${left} left`);
      }
      await phone.enterPasscode('9999');
      await phone.sees('Too many wrong tries');
    },

    async openDashboard() {
      await phone.tap('Parent');
      await phone.enterPasscode();
      await phone.sees('Parent dashboard');
    },

    async backToChild() {
      await phone.tap('Back');
      await phone.sees('Parent dashboard');
      await phone.tap('Back');
      await button('Parent').waitFor();
    },

    async signIn({ email, password }, submit = 'Sign in') {
      await phone.field('Email').fill(email);
      await phone.field('Password').fill(password);
      await phone.tap(submit);
    },

    async pickApps(row, ...names) {
      await phone.tap(row);
      for (const name of names) await sheet.getByRole('checkbox', { name, exact: true }).check();
      await sheet.getByRole('button').last().click();
    },

    async expectOpens(name) {
      await phone.press(name);
      await expect(page.getByTestId('other-app')).toHaveText(`${name} is open`);
    },

    async expectShielded(name, strings = en) {
      await phone.press(name);
      await expect(page.getByTestId('other-app')).toContainText(strings.shield.title);
    },

    async secondsLeft() {
      const parts = (await app.getByRole('timer').innerText()).split(':').map(Number);
      return parts.reduce((seconds, part) => seconds * 60 + part);
    },
  };
  return phone;
}

export const test = base.extend({
  async phone({ page }, provide) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await provide(drive(page));
    expect(crashes).toEqual([]);
  },
});

/** Level 1 passages take a few seconds to read. */
export const SHORT = { profile: { difficulty: 1 } };

export { expect };
