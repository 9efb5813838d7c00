import { expect, SHORT, test } from './support/phone';
import { setup, setUpThrough } from './support/setup';

test('an email in any case and a passcode in any digits just work', async ({ phone }) => {
  await phone.install();
  await phone.tap('Create account');
  await phone.signIn(
    { ...phone.login, email: ` ${phone.login.email.toUpperCase()} ` },
    'Create account',
  );
  await setup.intake(phone, '4–6');
  await phone.tap('Sign out');
  await phone.tap('Sign in');
  await phone.signIn(phone.login);
  await setup.subscription(phone);
  await setup.passcode(phone, '١٢٣٤');

  await phone.sees('Let Lamplit lock apps');
  await phone.restart();
  await phone.enterPasscode('१२३४');
  for (const step of ['permission', 'apps', 'schedule']) await setup[step](phone);
  await expect(phone.button(/Reading check.*Lenient/)).toBeVisible();
  await expect(phone.button(/Difficulty.*Level 1/)).toBeVisible();
});

test('the production Billing shows a spinner and no plans while it checks, then starts the trial', async ({
  page,
  phone,
}) => {
  await phone.install({ billing: 'api' });
  await phone.restart();
  const held = new Promise((resolve) => page.route('**/subscription', resolve, { times: 1 }));
  await setUpThrough(phone, 'intake');
  await expect(page.getByRole('progressbar', { name: 'Checking your subscription' })).toBeVisible();
  await expect(phone.text('Monthly')).toHaveCount(0);

  await (await held).continue();
  await phone.sees('Try Lamplit free for 7 days');
  await setup.subscription(phone);
  await phone.sees('Choose a parent passcode');
  const reply = await page.request.post('/auth/login', { data: phone.login });
  expect((await reply.json()).account.subscriptionStatus).toBe('trial');
});

test('an Apple account gives the parent’s email and a password, and a phone outside a family is told the risk', async ({
  phone,
}) => {
  await phone.install({ accessError: 'invalidAccountType' });
  await phone.tap('Create account');
  await phone.tap('Continue with Apple');
  await setup.intake(phone);
  await setup.subscription(phone);
  await setup.passcode(phone);
  await phone.sees('Use at least 8 characters');
  await phone.signIn(phone.login, 'Save');

  await phone.tap('Ask for permission');
  await phone.sees('your child can switch the lock off');
  await phone.tap('Go on without Family Sharing');
  await phone.tap('Continue');
  await phone.sees('Which apps should lock?');
});

test('a forgotten password is reset with the emailed code', async ({ page, phone }) => {
  await page.request.post('/auth/signup', { data: phone.login });
  await phone.install();
  await phone.tap('Sign in');
  await phone.signIn({ ...phone.login, password: 'not the password' });
  await phone.sees('is not right');
  await phone.tap('Forgot password?');
  await phone.tap('Send code');

  const mailedCode = async () => (await phone.mail())?.text.match(/\d{6}/)[0];
  await expect.poll(mailedCode).toBeTruthy();
  await phone.field('Code from the email').fill(await mailedCode());
  await phone.field('New password').fill('a brand new password');
  await phone.tap('Save');
  await phone.sees('What should we call your child?');
});

test('when expired, settings are read-only while reading and pausing still work', async ({
  phone,
}) => {
  await phone.withFamily(SHORT);
  await phone.set({ subscription: 'expired', declinesPurchases: true });
  await phone.read();
  await phone.tap('Done');
  await phone.expectOpens('Blocks');

  await phone.openDashboard();
  await expect(phone.button('Pause lock')).toBeEnabled();
  await phone.tap('Schedule');
  await expect(phone.toggle(/^Always locked/)).toBeDisabled();
  await expect(phone.button('Add a lock time')).toHaveCount(0);
  await phone.tap('Renew');
  await phone.sees('Yearly');
  await phone.tap('Renew');
  await phone.sees('Nothing was charged');

  await phone.set({ declinesPurchases: false });
  await phone.tap('Renew');
  await phone.sees('Active');
  await phone.tap('Back');
  await expect(phone.toggle(/^Always locked/)).toBeEnabled();
});

test('signing out keeps the locks unless the parent removes them', async ({ phone }) => {
  await phone.withFamily();
  await phone.openDashboard();
  await phone.tap(/^Sign out/);
  await phone.tap('Sign out and keep the locks');
  await phone.expectShielded('Blocks');

  await phone.openDashboard();
  await phone.tap('Sign in');
  await phone.signIn(phone.login);
  await phone.tap(/^Sign out/);
  await phone.tap('Sign out and remove the locks');
  await phone.expectOpens('Blocks');
});

test('the passcode can be changed', async ({ phone }) => {
  await phone.withFamily();
  await phone.openDashboard();
  await phone.tap('Change passcode');
  await setup.passcode(phone, '55555');
  await phone.sees('Parent dashboard');
  await phone.restart();
  await phone.tap('Parent');
  await phone.enterPasscode();
  await phone.sees('Wrong passcode');
  await phone.enterPasscode('55555');
  await phone.sees('Parent dashboard');
});

test('deleting the account clears the locks and the passcode, and setup can start over', async ({
  page,
  phone,
}) => {
  await phone.withFamily();
  await phone.openDashboard();
  await phone.tap('Delete account');
  await phone.sheet.getByRole('button', { name: 'Delete account' }).click();
  await expect(phone.button('Create account')).toBeVisible();
  await phone.expectOpens('Blocks');
  expect((await page.request.post('/auth/login', { data: phone.login })).status()).toBe(401);

  await phone.set({ subscription: 'none' });
  await phone.press('Revoke the permission');
  await setUpThrough(phone, 'trial');
});
