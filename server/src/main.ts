import { readFile } from 'node:fs/promises';
import { openApi } from './api';
import { appleSettings } from './auth/apple';
import { listen } from './http/listen';
import { createLog } from './log';
import { smtpMailer } from './mail/mailer';
import { runProgram, stopRequested } from './process';
import { readSettings } from './settings';

// The build writes it beside the bundle.
const CATALOGUE = new URL('./catalogue.json', import.meta.url);

runProgram(async () => {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const mailer = settings.SMTP_URL ? smtpMailer(settings.SMTP_URL, settings.MAIL_FROM) : undefined;
  const apple = settings.APPLE_CLIENT_ID ? appleSettings(settings.APPLE_CLIENT_ID) : undefined;

  const api = await openApi({
    databaseUrl: settings.DATABASE_URL,
    catalogue: JSON.parse(await readFile(CATALOGUE, 'utf8')),
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimitScale: settings.RATE_LIMIT_SCALE,
    log,
    mailer,
    apple,
  });
  const stop = stopRequested();
  const listener = await listen(api.app, settings.PORT, settings.HOST);
  log.info({ port: listener.port, mail: Boolean(mailer), apple: Boolean(apple) }, 'listening');

  await stop;
  log.info('draining');
  await listener.drain();
  await api.close();
});
