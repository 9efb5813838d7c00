import { expect, SHORT, test } from './support/phone';
import { readAndAnswer, WITH_QUIZ } from './support/quiz';
import { setUpThrough } from './support/setup';

test('1. Schedule lock', async ({ phone }) => {
  await phone.install();
  await setUpThrough(phone, 'trial');
  await phone.expectOpens('Blocks');

  await phone.openDashboard();
  await phone.tap('Schedule');
  await phone.tap('Add a lock time');
  await phone.field('Name').fill('Homework');
  await phone.tap('Save');
  await phone.sees('Week at a glance');
  await phone.tap('Back');
  await phone.tap('Apps');
  await phone.pickApps(/Choose apps to lock/, 'Videos');
  await phone.tap('Save');

  await phone.expectShielded('Videos');
  await phone.expectShielded('Blocks');
  await phone.expectOpens('Phone');
  await phone.expectOpens('Messages');
});

test('2. Passing read', async ({ phone }) => {
  await phone.withFamily();
  await phone.sees('Apps are locked');
  await phone.expectShielded('Blocks');

  await phone.read('all');
  await phone.sees('Well read!');
  await phone.sees(/^10 minutes$/);
  await phone.sees(/unlocked until 4:1[01]\sPM/);
  await phone.tap('Done');
  await phone.press('+5 min');
  await phone.expectOpens('Blocks');

  await phone.press('+5 min');
  await phone.sees('Apps are locked');
  await phone.expectShielded('Blocks');
});

test('3. Failing read', async ({ phone }) => {
  await phone.withFamily();
  await phone.read('half');

  await phone.sees(/We heard 5[0-4]%/);
  await expect(phone.button('Try again')).toBeVisible();
  await phone.tap('Back');
  await phone.sees('Apps are locked');
  await phone.expectShielded('Blocks');
});

test('4. Lenient tolerance', async ({ phone }) => {
  await phone.withFamily({}, { msPerWord: 450 });
  await phone.read('most');
  await phone.sees(/We heard (6[5-9]|70)%/);
  await phone.tap('Back');

  await phone.openDashboard();
  await phone.tap('Reading settings');
  await phone.tap(/^Reading check/);
  await phone.radio(/^Lenient/).click();
  await phone.backToChild();

  await phone.read('most');
  await phone.sees('Well read!');
});

test('5. Stacked rewards', async ({ phone }) => {
  await phone.withFamily(SHORT);
  await phone.read();
  await phone.tap('Done');
  await phone.press('+5 min');
  await expect.poll(phone.secondsLeft).toBeLessThanOrEqual(5 * 60);

  await phone.read();
  await phone.tap('Done');
  expect(Math.round((await phone.secondsLeft()) / 60 + 0.4)).toBe(15);
});

test('6. Passcode guard', async ({ phone }) => {
  await phone.withFamily();
  await phone.tap('Parent');
  await phone.failPasscodeFiveTimes();

  await expect(phone.field('Passcode')).toHaveCount(0);
  expect(Math.ceil((await phone.secondsLeft()) / 60)).toBe(5);

  await phone.press('+5 min');
  await phone.enterPasscode();
  await phone.sees('Parent dashboard');
});

test('7. Quiz offline', async ({ phone }) => {
  await phone.withFamily(SHORT);
  await phone.openDashboard();
  await phone.tap('Reading settings');
  await phone.toggle(/^Quiz after reading/).click();
  await phone.backToChild();
  await phone.panel.getByLabel('Online').uncheck();

  await phone.read();
  await phone.tap('Done');
  await phone.expectOpens('Blocks');
  await phone.openDashboard();
  await phone.sees('Quiz skipped: offline');
});

test('8. Quiz fail', async ({ page, phone }) => {
  await phone.withFamily(WITH_QUIZ);
  const asked = page.waitForRequest('**/quiz', { timeout: 60_000 });
  await readAndAnswer(page, phone, 1);

  await phone.sees('Right answers: 1 of 3');
  await phone.expectShielded('Blocks');
  await phone.tap('Read a new passage');
  const shown = await page.getByTestId('passage').textContent();
  expect(shown).not.toBe((await asked).postDataJSON().text.replace(/\s/g, ''));
});

test('9. Delete a block', async ({ phone }) => {
  const block = {
    id: 'b',
    label: 'Homework',
    weekdays: [3],
    start: '15:00',
    end: '18:00',
    enabled: true,
  };
  await phone.withFamily({ blocks: [block] });
  await phone.sees(/Until 6:00\sPM/);
  await phone.expectShielded('Blocks');

  await phone.openDashboard();
  await phone.tap('Schedule');
  await phone.tap(/^Homework/);
  await phone.tap('Delete');
  await phone.sheet.getByRole('button', { name: 'Delete' }).click();

  await phone.sees('No lock times yet');
  await phone.backToChild();
  await phone.sees('Apps are open');
  await phone.expectOpens('Blocks');
});

test('10. Permission recovery', async ({ page, phone }) => {
  await phone.install();
  await setUpThrough(phone, 'passcode');
  await phone.tap('Ask for permission');
  await phone.tap('Don’t Allow');

  await phone.tap('Try again');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Continue' }).click();
  await phone.sees('Which apps should lock?');
});

test('11. Giving', async ({ phone }) => {
  await phone.withFamily();
  await phone.openDashboard();
  await phone.tap('Giving');
  await phone.radio('My place of worship').click();
  await expect(phone.button('Save')).toBeDisabled();
  await phone.field('Name').fill('   ');
  await expect(phone.button('Save')).toBeDisabled();

  await phone.field('Name').fill(' Hillside  Chapel ');
  await phone.tap('Save');
  await phone.sees('Hillside Chapel');
  await phone.sees(/^25%$/);

  await phone.restart();
  await phone.openDashboard();
  await phone.tap('Giving');
  await phone.sees('Hillside Chapel');
});
