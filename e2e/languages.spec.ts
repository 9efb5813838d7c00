import { readFileSync } from 'node:fs';
import { inspect } from './support/inspect';
import { expect, PASSCODE, test } from './support/phone';

const FAMILIES = {
  es: 'catholic',
  ar: 'muslim',
  hi: 'hindu',
  zh: 'buddhist',
  he: 'jewish',
  pa: 'sikh',
  de: 'christian',
  ko: 'lds',
};

const stringsOf = (language) =>
  JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));

for (const [language, faith] of Object.entries(FAMILIES)) {
  test(`the loop in ${language}`, async ({ page, phone }) => {
    const strings = stringsOf(language);
    await phone.withFamily({ profile: { faith, language } }, { language });
    await phone.sees(strings.lock.locked);
    await phone.expectShielded('Blocks', strings);
    await inspect(page, phone, '1-home');

    const parentButton = await phone.button(strings.home.parent).boundingBox();
    const greeting = await phone.app.getByRole('heading').first().boundingBox();
    expect(parentButton.x < greeting.x, 'mirrored').toBe(['ar', 'he'].includes(language));

    await phone.tap(strings.home.read);
    await phone.readAloud('half', strings);
    await phone.sees(strings.reading.incomplete);
    await inspect(page, phone, '2-reading');
    await phone.readAloud('all', strings);
    await phone.sees(strings.reward.title);
    await inspect(page, phone, '3-reward');
    await phone.expectOpens('Blocks');

    await phone.restart();
    await phone.tap(strings.home.parent);
    await phone.field(strings.passcode.label).fill(PASSCODE);
    await phone.tap(strings.common.continue);
    await phone.sees(strings.dashboard.readingsToday);
    await inspect(page, phone, '4-dashboard');
  });
}

test('the reset mail comes in the language of the screens', async ({ page, phone }) => {
  const { auth } = stringsOf('es');
  await page.request.post('/auth/signup', { data: phone.login });
  await phone.install({ language: 'es' });
  await phone.restart();
  await phone.tap(auth.signIn);
  await phone.field(auth.email).fill(phone.login.email);
  await phone.tap(auth.forgot);
  await phone.tap(auth.sendCode);
  await phone.sees(auth.code);
  expect((await phone.mail()).subject).toMatch('contraseña');
});
