import { expect, SHORT, test } from './support/phone';
import { setup } from './support/setup';

const daily = (start, end, more = {}) => ({
  id: start,
  label: `From ${start}`,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  start,
  end,
  enabled: true,
  ...more,
});

test('a pause opens the apps, and Lock now ends it along with the reward', async ({ phone }) => {
  await phone.withFamily(SHORT);
  await phone.read();
  await phone.tap('Done');
  await phone.openDashboard();
  await phone.tap('Pause lock');
  await phone.tap('Pause lock for 30 minutes');
  await phone.sees('The lock is paused');
  await phone.expectOpens('Blocks');

  await phone.tap('Lock now');
  await phone.sees('Apps are locked');
  await phone.expectShielded('Blocks');
});

test('a window that has ended stays ended when the clock is put back', async ({ phone }) => {
  await phone.withFamily(SHORT);
  await phone.read();
  await phone.tap('Done');
  await phone.press('+1 h');
  await phone.sees('Apps are locked');
  await phone.press('−1 h');
  await phone.restart();
  await phone.sees('Apps are locked');
  await phone.expectShielded('Blocks');
});

test('the daily limit cuts a reward, and the child is told before reading', async ({ phone }) => {
  await phone.withFamily({ ...SHORT, settings: { dailyLimitMinutes: 5 } });
  await phone.sees('all that is left for today');
  await phone.read();
  await phone.sees(/^5 minutes$/);
  await phone.tap('Done');
  await phone.sees('You have earned all of today’s time');
  await phone.read();
  await phone.sees('No minutes this time');
});

test('no reading unlocks a firm block', async ({ phone }) => {
  await phone.withFamily({ ...SHORT, blocks: [daily('15:00', '07:00', { firm: true })] });
  await phone.sees('No more unlocking for now');
  await phone.sees(/Until Thursday, 7:00\sAM/);
  await phone.read();
  await phone.sees('No minutes this time');
  await phone.expectShielded('Blocks');
});

test('when iOS refuses the re-lock, the shield stays and the time can be claimed later', async ({
  phone,
}) => {
  await phone.withFamily(SHORT);
  await phone.set({ monitoringFails: true });
  await phone.read();
  await phone.sees('Your time is safe: 10 minutes');
  await phone.expectShielded('Blocks');

  await phone.set({ monitoringFails: false });
  await phone.press('+1 h');
  await phone.restart();
  await phone.tap('Claim my time');
  await phone.expectOpens('Blocks');
  expect(Math.ceil((await phone.secondsLeft()) / 60)).toBe(10);
});

test('a revoked permission is noticed, and repaired through the picker even when expired', async ({
  phone,
}) => {
  await phone.withFamily();
  await phone.openDashboard();
  await phone.tap('Apps');
  await phone.pickApps(/Choose apps to lock/, 'Sums');
  await phone.leaveAndReturn();
  await phone.set({ subscription: 'expired' });
  await phone.press('Revoke the permission');
  await phone.sees('Ask a parent');

  await phone.openDashboard();
  await phone.sees('Screen Time permission is off');
  await phone.tap('Repair the lock');
  await setup.permission(phone);
  await expect(phone.button('Save')).toBeDisabled();
  await phone.pickApps(/Choose apps to lock/, 'Games');
  await phone.tap('Save');
  await phone.sees('Apps are locked');
  await phone.expectShielded('Blocks');
});

test('allowed beats locked, a choice survives a visit to Settings, and a selection past the cap is refused', async ({
  phone,
}) => {
  await phone.withFamily();
  await phone.openDashboard();
  await phone.tap('Apps');
  await phone.pickApps(/Choose apps to allow/, 'Blocks');
  await phone.leaveAndReturn();
  await phone.openDashboard();
  await phone.tap('Apps');
  await phone.tap('Save');
  await phone.expectOpens('Blocks');

  await phone.tap('Apps');
  await phone.pickApps(/Choose apps to lock/, '51 other apps');
  await phone.tap('Save');
  await phone.sees('up to 50 single apps');
  await phone.expectShielded('Videos');
});

test('the editor refuses equal times, no days, and more times than iOS can follow', async ({
  phone,
}) => {
  const blocks = [1, 2, 3, 4, 5, 6, 7].map((hour) => daily(`0${hour}:00`, `0${hour}:30`));
  await phone.withFamily({ blocks });
  await phone.openDashboard();
  await phone.tap('Schedule');
  await phone.tap('Add a lock time');
  await phone.field('Name').fill('Dinner');
  const wednesday = phone.app.getByRole('checkbox', { name: 'Wednesday' });
  await wednesday.click();
  await phone.app.getByLabel('Starts').fill('18:00');
  await phone.app.getByLabel('Ends').fill('18:00');
  await phone.sees('Choose at least one day');
  await phone.sees('can’t be the same time');

  await wednesday.click();
  await phone.app.getByLabel('Ends').fill('19:00');
  await phone.tap('Save');
  await phone.sees('up to 15 different start and end times');
});
