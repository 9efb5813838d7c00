import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { openDatabase } from '../../server/src/db/database';
import { sha256 } from '../../server/src/digest';
import { reasonOf } from '../../server/src/log';
import { clientOf } from '../../server/test/support/client';
import { createScratchDatabase, ensureDevDatabase } from './database';
import { TEST_LOGIN } from './testLogin';

const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));

afterEach(() => vi.unstubAllEnvs());

it('creates the development database when it is missing, also twice at once', async () => {
  const missing = await createScratchDatabase();
  await missing.drop();
  onTestFinished(missing.drop);
  vi.stubEnv('DATABASE_URL', missing.url);

  const [url] = await Promise.all([ensureDevDatabase(), ensureDevDatabase()]);

  const db = openDatabase(url);
  expect(await db.query('SELECT 1 AS one').finally(db.close)).toEqual([{ one: 1 }]);
});

it('says in one line what to set when PostgreSQL cannot be reached', async () => {
  const dead = createServer((socket) => socket.destroy());
  await once(dead.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void dead.close());
  vi.stubEnv('DATABASE_URL', `postgres://me:hush@127.0.0.1:${dead.address().port}/lamplit`);

  const line = await ensureDevDatabase().catch(reasonOf);

  expect(line).toMatch(/^Cannot use PostgreSQL.*set DATABASE_URL.*$/);
  expect(line).not.toContain('hush');
});

it('serves the test login and the stand-ins to local pages, then drops its scratch database', async () => {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, '--scratch'], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill());
  const exited = once(child, 'exit');
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), exited]);
  const [, port, name] = /:(\d+), database (\w+)$/.exec(line);
  const api = clientOf(port);

  await api.logIn(TEST_LOGIN.email, TEST_LOGIN.password).expect(200);
  await api.call('POST /auth/forgot', { body: TEST_LOGIN }).expect(202);
  expect((await api.call('GET /dev/mail')).body).toMatchObject([{ to: TEST_LOGIN.email }]);

  const { body } = await api.call('POST /dev/apple-token', { body: { nonce: sha256('raw') } });
  await api.call('POST /auth/apple', { body: { ...body, nonce: 'raw' } }).expect(200);

  const allowed = async (origin) =>
    (await api.call('GET /dev/mail').set('Origin', origin)).get('Access-Control-Allow-Origin');
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('http://localhost.example.com')).toBeUndefined();

  child.kill('SIGINT');
  expect(await exited).toEqual([0, null]);
  const other = await createScratchDatabase();
  const db = openDatabase(other.url);
  onTestFinished(() => db.close().then(other.drop));
  expect(await db.query('SELECT FROM pg_database WHERE datname = $1', [name])).toEqual([]);
});
