import { parseArgs } from 'node:util';
import { buildCatalogue } from '@lamplit/content';
import { openApi } from '../../server/src/api';
import { signUp } from '../../server/src/auth/service';
import { listen } from '../../server/src/http/listen';
import { createLog } from '../../server/src/log';
import { runProgram, stopRequested } from '../../server/src/process';
import { Refusal } from '../../server/src/refusal';
import { readSettings } from '../../server/src/settings';
import { createAppleStandIn } from './appleStandIn';
import { createScratchDatabase, ensureDevDatabase, nameOf } from './database';
import { createDevApp } from './devApp';
import { createMailbox } from './mailbox';
import { TEST_LOGIN } from './testLogin';

const HOST = '127.0.0.1';

async function serve(databaseUrl: string, stop: Promise<unknown>): Promise<void> {
  const { PORT } = readSettings({ DATABASE_URL: databaseUrl, PORT: process.env.PORT });
  const apple = await createAppleStandIn();
  const mailer = createMailbox(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
  );
  const api = await openApi({
    databaseUrl,
    catalogue: await buildCatalogue(),
    log: createLog('warn'),
    // A whole browser test run comes from one address.
    rateLimitScale: 1000,
    mailer,
    apple,
  });

  try {
    await signUp(api.context, TEST_LOGIN).catch((error: unknown) => {
      if (!(error instanceof Refusal && error.code === 'emailTaken')) throw error;
    });
    const listener = await listen(createDevApp(api, mailer.sent, apple), PORT, HOST);
    console.log(`API: http://${HOST}:${listener.port}, database ${nameOf(databaseUrl)}`);
    console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
    await stop;
    await listener.drain();
  } finally {
    await api.close();
  }
}

runProgram(async () => {
  const { values } = parseArgs({ options: { scratch: { type: 'boolean' } } });
  // Heard from the very start, so that a stop during start-up still drops the scratch database.
  const stop = stopRequested();
  if (!values.scratch) return serve(await ensureDevDatabase(), stop);
  const scratch = await createScratchDatabase();
  await serve(scratch.url, stop).finally(scratch.drop);
});
