import { expect, SHORT, test } from './support/phone';

test('a new visitor loads a family and opens a locked app by reading', async ({ page, phone }) => {
  await page.goto('/');
  await phone.restart('Load a set-up family');
  await phone.expectShielded('Blocks');
  await phone.read();
  await phone.expectOpens('Blocks');
});

test('words light up as they are read, and a long passage scrolls along', async ({
  page,
  phone,
}) => {
  await phone.withFamily({ profile: { difficulty: 4 } }, { size: 'small', msPerWord: 60 });
  await phone.tap('Read to unlock');
  const lastWord = page.getByTestId(/^word-/).last();
  await expect(lastWord).not.toBeInViewport();

  await phone.tap('Start reading');
  await expect(page.getByTestId('word-unread')).toHaveCount(0);
  await expect(lastWord).toBeInViewport();
  expect(await phone.system()).toMatchObject({ awake: true, microphoneOpen: true });

  await phone.tap('Back');
  await expect.poll(phone.system).toMatchObject({ awake: false, microphoneOpen: false });
});

test('a rushed reading earns nothing, however long the wait before Finish', async ({
  page,
  phone,
}) => {
  await page.clock.setFixedTime(Date.now());
  await phone.withFamily({}, { msPerWord: 10 });
  await phone.tap('Read to unlock');
  await phone.tap('Start reading');
  await phone.childStops();
  await expect(page.getByTestId('word-unread')).toHaveCount(0);
  await phone.press('+1 min');
  await phone.tap('Finish');
  await phone.sees('A little slower');
  await phone.expectShielded('Blocks');
});

test('the passage stays until three fails, then a child may swap it', async ({ page, phone }) => {
  await phone.withFamily(SHORT);
  const passage = page.getByTestId('passage');
  await phone.read('half');
  await expect(page.getByTestId('word-missed').first()).toBeVisible();
  const dealt = await passage.textContent();
  await phone.readAloud('half');
  await expect(phone.button('Try again')).toBeVisible();
  await expect(phone.button('Another passage')).toHaveCount(0);

  await phone.restart();
  await phone.read('half');
  await expect(passage).toHaveText(dealt);
  await expect(phone.button('A parent listened')).toBeVisible();
  await phone.tap('Another passage');
  await expect(passage).not.toHaveText(dealt);
});

test('with no speech model the microphone stays shut, and a parent can approve', async ({
  phone,
}) => {
  await phone.withFamily(SHORT, { speechModel: false });
  await phone.tap('Read to unlock');
  await phone.tap('Start reading');
  await phone.sees('can’t listen in this language yet');
  expect((await phone.system()).microphoneOpen).toBe(false);

  await phone.tap('A parent listened');
  await phone.enterPasscode('0000');
  await phone.sees('Wrong passcode');
  await phone.enterPasscode();
  await phone.tap('Done');
  await phone.expectOpens('Blocks');
  await phone.openDashboard();
  await phone.sees('Approved by a parent');
});

test('a denied microphone and Dictation switched off each say what to do', async ({ phone }) => {
  await phone.withFamily(SHORT, { microphoneAllowed: false, speechModel: false });
  await phone.tap('Read to unlock');
  await phone.sees('Ask a parent to switch on Microphone');
  await expect(phone.button('A parent listened')).toHaveCount(0);

  await phone.set({ microphoneAllowed: true, speechModel: true, dictation: false });
  await phone.tap('Start reading');
  await phone.sees('Dictation is switched off');
  await phone.expectShielded('Blocks');
});

test('a call, or leaving the app, is not a failed reading', async ({ phone }) => {
  await phone.withFamily();
  await phone.tap('Read to unlock');
  for (const interrupt of [() => phone.press('A call comes in'), phone.leaveAndReturn]) {
    await phone.tap('Start reading');
    await phone.sees('I’m listening');
    await interrupt();
    await phone.sees('The reading was interrupted');
  }
  await phone.tap('Back');
  await phone.openDashboard();
  await phone.sees('No readings yet');
});

test('a young child hears the passage first, and playback alone scores nothing', async ({
  phone,
}) => {
  await phone.withFamily({ profile: { ageBand: '4-6', difficulty: 3 } });
  await phone.tap('Read to unlock');
  await expect(phone.panel.getByRole('status')).toContainText('The phone says');
  await phone.readAloud('typed');
  await phone.sees('We heard 0%');
});

test('a word tapped mid-reading is said with the microphone off, and the reading goes on', async ({
  page,
  phone,
}) => {
  await phone.withFamily();
  await phone.tap('Read to unlock');
  await phone.tap('Start reading');
  await page.getByTestId('word-heard').nth(1).click();
  const whileSaying = await page.waitForFunction(() => {
    const { saying, microphoneOpen } = window.simulator.system.getState();
    return saying && { microphoneOpen };
  });
  expect(await whileSaying.jsonValue()).toEqual({ microphoneOpen: false });

  await phone.childStops();
  await phone.tap('Finish');
  await phone.sees('Well read!');
});

test('the Quran is never synthesised, and its meaning is there offline and in the history', async ({
  page,
  phone,
}) => {
  await phone.withFamily({ profile: { faith: 'muslim', language: 'ar', ageBand: '4-6' } });
  await page.waitForFunction(() => localStorage.getItem('app:lamplit.passages.muslim.en.2'));
  await phone.set({ online: false });
  await phone.restart();

  await phone.tap('Read to unlock');
  await page.getByTestId('word-unread').first().click();
  await expect(phone.button('Listen')).toHaveCount(0);
  await phone.tap('What it means');
  await expect(phone.sheet).toContainText('Meaning in easy words');
  expect((await phone.system()).saying).toBeNull();

  const title = await phone.sheet.getByRole('heading').innerText();
  await phone.tap('Close');
  await phone.readAloud('typed');
  await phone.sees('We heard 0%');
  await phone.tap('Back');
  await phone.openDashboard();
  await phone.sees(title);
});

test('a family passage is tidied, survives fetching text from another app, and comes up next', async ({
  page,
  phone,
}) => {
  await phone.withFamily();
  async function openEditor() {
    await phone.openDashboard();
    await phone.tap('Family passages');
    await phone.tap('Add a passage');
  }
  await openEditor();
  await phone.field('Title').fill('Our thanks');
  await phone.field('Words to read').fill('Thank you kindly');
  await phone.tap('Save');
  await phone.sees('at least 4 words');

  await phone.leaveAndReturn();
  await openEditor();
  await expect(phone.field('Title')).toHaveValue('Our thanks');
  await phone
    .field('Words to read')
    .fill('¹Thank you for  bread,[a]\r\n\r\n²and for our warm home. ');
  await phone.tap('Back');
  await phone.tap('Cancel');
  await phone.tap('Save');
  await expect(phone.button(/^Our thanks/)).toBeVisible();

  await phone.backToChild();
  await phone.tap('Read to unlock');
  await expect(page.getByTestId('passage')).toHaveText(
    'Thank you for bread, and for our warm home.',
    { useInnerText: true },
  );
});

test('old passages stay until new ones arrive, and an empty shelf asks to connect once', async ({
  page,
  phone,
}) => {
  await phone.withFamily();
  await phone.set({ online: false });
  await phone.openDashboard();
  await phone.tap('Reading settings');
  await phone.tap(/^Faith/);
  await phone.radio('Sikh').click();
  await phone.sees('your child keeps the present ones');
  await phone.restart();
  await phone.tap('Read to unlock');
  await expect(page.getByTestId('passage')).toBeVisible();

  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.includes('.passages.')) delete localStorage[key];
  });
  await phone.restart();
  await phone.tap('Read to unlock');
  await phone.sees('Connect once to download passages');
  await phone.set({ online: true });
  await phone.sees('Sri Guru Granth Sahib');
});
