import { expect, newLogin, test } from './support/phone';
import { WITH_QUIZ } from './support/quiz';
import { setup, setUpThrough } from './support/setup';

test.describe('a child cannot get out', () => {
  test('by a new account: only the one that set the phone up resets the passcode', async ({
    page,
    phone,
  }) => {
    await phone.withFamily();
    const childsOwn = newLogin();
    await page.request.post('/auth/signup', { data: childsOwn });
    await phone.tap('Parent');
    await phone.tap('Forgot passcode?');
    await expect(phone.button('Continue with Apple')).toHaveCount(0);
    await phone.signIn(childsOwn);
    await phone.sees('isn’t the account that set this phone up');

    await phone.leaveAndReturn();
    await expect(phone.field('Password')).toHaveValue('');

    await phone.signIn(phone.login);
    await setup.passcode(phone, '246810');
    await phone.sees(/Last reset: Jan 13/);
  });

  test('by a restart during the lock-out, and the next failure costs 15 minutes', async ({
    phone,
  }) => {
    await phone.withFamily();
    await phone.tap('Parent');
    await phone.failPasscodeFiveTimes();
    await phone.restart();
    await expect(phone.button('Read to unlock')).toBeEnabled();
    await phone.tap('Parent');
    await phone.sees('Too many wrong tries');

    await phone.press('+5 min');
    await phone.enterPasscode('9999');
    expect(Math.ceil((await phone.secondsLeft()) / 60)).toBe(15);
  });

  test('by a 401', async ({ page, phone }) => {
    await phone.withFamily();
    await page.route(/subscription|refresh/, (route) => route.fulfill({ status: 401 }));
    await phone.set({ billing: 'api' });
    await Promise.all([page.waitForResponse('**/auth/refresh'), phone.restart()]);

    await phone.sees('Apps are locked');
    await phone.expectShielded('Blocks');
    await phone.openDashboard();
    await phone.sees('You’re signed out');
  });

  test('by the back gesture or a deep link', async ({ page, phone }) => {
    await phone.withFamily();
    await phone.openDashboard();
    await page.evaluate(() => history.pushState({}, '', '/Dashboard'));
    await phone.tap('Back');
    await page.goBack();
    await page.goForward();
    await phone.sees('Ready to read?');
    await expect(page.getByText('Parent dashboard')).toHaveCount(0);

    await page.route('**/Schedule*', async (route) =>
      route.fulfill({ response: await page.request.get('/') }),
    );
    await page.goto('/Schedule?screen=Dashboard');
    await phone.sees('Ready to read?');
  });

  test('by waiting for a parent to leave the dashboard open', async ({ phone }) => {
    await phone.withFamily();
    for (const walkAway of [phone.leaveAndReturn, () => phone.press('+5 min')]) {
      await phone.openDashboard();
      await phone.tap('Schedule');
      await phone.tap('Add a lock time');
      await phone.field('Name').fill('Half typed');
      await walkAway();
      await phone.sees('Ready to read?');
    }
  });

  test('by reinstalling, or by taking over a setup that was left unfinished', async ({ phone }) => {
    await phone.install();
    await setUpThrough(phone, 'apps');
    await phone.restart();
    await phone.enterPasscode();
    await phone.sees('When should they lock?');

    await phone.restart('Reinstall');
    await phone.sees('For parents');
    await phone.enterPasscode();
    await phone.sees('What should we call your child?');
  });

  test('by killing the app during the quiz', async ({ phone }) => {
    await phone.withFamily(WITH_QUIZ);
    await phone.read();
    await phone.sees('Question 1 of 3');
    await phone.tap('Back');
    await phone.sees('This reading will earn no time');
    await phone.restart();
    await phone.sees('Apps are locked');
    await phone.expectShielded('Blocks');
  });

  test('when the rules cannot be read: a parent is led to set them again', async ({
    page,
    phone,
  }) => {
    await phone.withFamily();
    await page.evaluate(() => {
      for (const key of Object.keys(localStorage))
        if (/schedule|policy/.test(key)) localStorage[key] = '{';
    });
    await phone.restart();
    await phone.sees('Ask a parent');
    await phone.expectShielded('Blocks');

    await phone.tap('Parent');
    await phone.enterPasscode();
    await phone.pickApps(/Choose apps to lock/, 'Games');
    await phone.tap('Save');
    await setup.schedule(phone);
    await phone.sees('couldn’t be read');
    await phone.expectShielded('Blocks');
  });
});
