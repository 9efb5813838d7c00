import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';
import type { Api } from '../../server/src/api';
import { jsonBody } from '../../server/src/http/jsonBody';
import { answerProblems } from '../../server/src/http/problems';
import type { Mail } from '../../server/src/mail/mailer';
import { validator } from '../../server/src/validate';
import type { AppleStandIn } from './appleStandIn';

const LOCAL_PAGE = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const validTokenRequest = validator(
  z.object({
    nonce: z.string('required'),
    subject: z.string('required').optional(),
    email: z.string('required').optional(),
  }),
);

/** The real API, opened to pages on this machine, beside the stand-ins' own routes. */
export function createDevApp(api: Api, mail: Mail[], apple: AppleStandIn): Express {
  const app = express();
  app.use(cors({ origin: LOCAL_PAGE, exposedHeaders: ['ETag', 'Retry-After'] }));
  app.get('/dev/mail', (_req, res) => {
    res.json(mail);
  });
  app.post('/dev/apple-token', jsonBody, async (req, res) => {
    const { nonce, subject, email } = validTokenRequest(req.body);
    const sub = subject ?? email ?? 'apple-parent';
    const claims = { nonce, sub, email: email ?? `${sub}@example.com` };
    res.json({ identityToken: await apple.sign(claims) });
  });
  // The simulator as `npm run build -w dev` exports it, for the browser tests and the benchmark.
  app.use(express.static(fileURLToPath(new URL('../dist', import.meta.url))));
  app.use(api.app);
  app.use(answerProblems(api.context.log));
  return app;
}
