import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { buildCatalogue } from '@lamplit/content';
import { cellKey, DIFFICULTIES, FAITHS, LANGUAGES } from '@lamplit/core';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createScratchDatabase } from '../../dev/server/database';
import { buildServer } from '../build/buildServer';
import { SENTENCE } from './support/catalogue';
import { clientOf, newEmail, PASSWORD, times } from './support/client';

const catalogue = await buildCatalogue();
const folder = await mkdtemp(join(tmpdir(), 'lamplit-server-'));
const sources = await buildServer(folder, catalogue);

// Outside the checkout, the bundle can find the packages that its own manifest names and no others.
const { dependencies } = JSON.parse(await readFile(join(folder, 'package.json'), 'utf8'));
for (const name of Object.keys(dependencies)) {
  const link = join(folder, 'node_modules', name);
  await mkdir(dirname(link), { recursive: true });
  await symlink(fileURLToPath(new URL(`../../node_modules/${name}`, import.meta.url)), link);
}

const database = await createScratchDatabase();
afterAll(() => Promise.all([database.drop(), rm(folder, { recursive: true })]));

const withSettings = (settings) => ({
  cwd: folder,
  env: { DATABASE_URL: database.url, PORT: '0', HOST: '127.0.0.1', ...settings },
});
const run = (args, settings) => promisify(execFile)(process.execPath, args, withSettings(settings));

async function start(settings) {
  const child = spawn(process.execPath, ['main.js'], withSettings(settings));
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exited;
  });

  const log = [];
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  async function logged(message) {
    while (log.at(-1)?.msg !== message) {
      const { done, value } = await lines.next();
      if (done) throw new Error(await text(child.stderr));
      log.push(JSON.parse(value));
    }
    return log.at(-1);
  }
  return { ...clientOf((await logged('listening')).port), child, exited, log, logged };
}

it('is built from the server and core alone', () => {
  expect(sources).toContain('server/src/app.ts');
  expect(sources.filter((source) => !/^(server|core)\/src\//.test(source))).toEqual([]);
});

it('starts twice at once on an empty database, and either process serves a session', async () => {
  const [first, second] = await times(2, () => start());

  const loads = [...first.log, ...second.log].filter(({ msg }) => msg === 'catalogue loaded');
  expect(loads).toMatchObject([{ passages: catalogue.length }]);
  const { body: session } = await second.refresh(await first.signUp()).expect(200);
  await first.account(session).expect(200);
  await second.quiz(SENTENCE).expect(200);
});

it('serves all 512 cells in a row, exactly as they were built', async () => {
  const server = await start();
  const keys = catalogue.map(cellKey);
  for (const faith of FAITHS) {
    for (const language of LANGUAGES) {
      for (const difficulty of DIFFICULTIES) {
        const key = cellKey({ faith, language, difficulty });
        const built = catalogue.filter((_, index) => keys[index] === key);
        await server.passages({ faith, language, difficulty }).expect(200, built);
      }
    }
  }
});

it('answers a request under way on SIGTERM, then exits cleanly', async () => {
  const server = await start();
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const signup = request(`${server.url}/auth/signup`, { method: 'POST', headers });
  await once(signup, 'continue');

  server.child.kill('SIGTERM');
  await server.logged('draining');
  signup.end(JSON.stringify({ email: newEmail(), password: PASSWORD }));

  const [response] = await once(signup, 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await server.exited).toEqual([0, null]);
});

it('sends a working reset code through SMTP_URL', async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      smtp.emit('mail', envelope, await text(stream));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const server = await start({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Lamplit <help@example.org>',
  });
  const { email } = await server.signUp("o'lamp+home@example.com");

  const delivery = once(smtp, 'mail');
  await server.call('POST /auth/forgot', { body: { email } }).expect(202);
  const [envelope, message] = await delivery;

  expect(envelope).toMatchObject({
    mailFrom: { address: 'help@example.org' },
    rcptTo: [{ address: email }],
  });
  const [, code] = message.match(/Your code is (\d{6})/);
  await server.call('POST /auth/reset', { body: { email, code, password: PASSWORD } }).expect(200);
});

it('runs the operator’s commands', async () => {
  const server = await start();
  const parent = await server.signUp();
  const payment = `--email ${parent.email} --plan yearly --reference bank-7 --cents 4000`;

  await run(['operator.js', 'record-payment', ...payment.split(' ')]);

  expect((await server.account(parent)).body.subscriptionStatus).toBe('active');
  const { stdout } = await run(['operator.js', 'giving-totals']);
  expect(JSON.parse(stdout)).toMatchObject([{ type: 'nonprofit', totalCents: 1000 }]);
});

it.each([
  ['is not set', ''],
  ['names no database', database.url.replace('_scratch_', '_missing_')],
])('stops with one line when DATABASE_URL %s', async (_name, DATABASE_URL) => {
  await expect(run(['main.js'], { DATABASE_URL })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^.*DATABASE_URL.*\n$/),
  });
});
