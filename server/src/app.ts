import express, { type Express, type RequestHandler } from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import type { Context } from './context';
import { givingRoutes } from './giving/routes';
import { healthRoutes } from './health/routes';
import { answerProblems, unknownRoute } from './http/problems';
import { logRequests } from './http/requestLog';
import { passageRoutes } from './passages/routes';
import { quizRoutes } from './quiz/routes';
import { subscriptionRoutes } from './subscription/routes';

/** How many proxies stand in front, or their addresses. Only they may name the caller. */
export type TrustedProxies = number | string[];

const neverCached: RequestHandler = (_req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(context: Context, trustedProxies: TrustedProxies): Express {
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.disable('etag');
  app.disable('x-powered-by');
  // Helmet's other headers protect web pages, and this server has none.
  app.use(strictTransportSecurity(), xContentTypeOptions(), neverCached);

  // These come before the request log, so that a child's reading leaves no line in it.
  app.use(passageRoutes(context), quizRoutes(context), healthRoutes(context));

  app.use(logRequests(context.log));
  app.use(authRoutes(context), accountRoutes(context));
  app.use(subscriptionRoutes(context), givingRoutes(context));
  app.use(unknownRoute, answerProblems(context.log));
  return app;
}
