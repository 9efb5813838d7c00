import { expect, test } from './support/phone';
import { readAndAnswer, WITH_QUIZ } from './support/quiz';
import { NICKNAME, setUpThrough } from './support/setup';

test('no request holds the nickname, a transcript or a family passage', async ({
  page,
  phone,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await phone.install({ typedWords: 'marmalade zeppelin' });
  await setUpThrough(phone, 'trial');
  await phone.openDashboard();
  await phone.tap('Reading settings');
  await phone.toggle(/^Quiz after reading/).click();
  await phone.tap('Back');
  await phone.tap('Family passages');
  await phone.tap('Add a passage');
  await phone.field('Title').fill('Quince');
  await phone.field('Words to read').fill('Thank you for our quince tree');
  await phone.tap('Save');
  await phone.button(/^Quince/).waitFor();
  await phone.backToChild();

  await phone.read('typed');
  await phone.readAloud('all');
  await phone.tap('Done');
  await readAndAnswer(page, phone, 2);
  await phone.sees('Well read!');

  const sent = await Promise.all(
    requests.map(async (request) => ({
      url: request.url(),
      headers: await request.allHeaders(),
      body: request.postData(),
    })),
  );
  expect(sent.filter(({ url }) => !url.startsWith(baseURL))).toEqual([]);
  expect(JSON.stringify(sent)).not.toMatch(new RegExp(`${NICKNAME}|marmalade|quince`, 'i'));
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage, phone: null }))).not.toContain(
    'marmalade',
  );

  const quizzes = sent.filter(({ url }) => url.endsWith('/quiz'));
  expect(quizzes.map(({ body }) => Object.keys(JSON.parse(body)))).toEqual([['text', 'language']]);
  for (const { headers } of sent.filter(({ url }) => /\/(quiz|passages)/.test(url))) {
    expect([headers.authorization, headers.cookie]).toEqual([undefined, undefined]);
  }
});

test('a quiz service that hangs or fails costs the child nothing, and a score of 0 is not a skip', async ({
  page,
  phone,
}) => {
  await phone.withFamily(WITH_QUIZ);
  await readAndAnswer(page, phone, 0);
  await phone.sees('Not quite this time');
  await phone.tap('Back');
  for (const answer of [() => undefined, (route) => route.fulfill({ status: 503 })]) {
    await page.route('**/quiz', answer, { times: 1 });
    await phone.read();
    await phone.tap('Done');
  }

  await phone.openDashboard();
  await phone.sees('Quiz: 0 of 3');
  await phone.sees('Quiz skipped: it took too long');
  await phone.sees('Quiz skipped: not available');
});

test('Child Home and a whole reading need no answer from the API', async ({ page, phone }) => {
  await phone.withFamily({ profile: { difficulty: 1 } });
  await page.route(/passages|subscription/, () => undefined);
  await phone.set({ billing: 'api' });
  await phone.restart();
  await phone.read();
  await phone.expectOpens('Blocks');
});
