import { PROBLEM_STATUS, type Problem } from '@lamplit/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '../refusal';

export const unknownRoute: RequestHandler = () => {
  throw new Refusal('notFound', 'No route has this method and path.');
};

/** Gives every failure the API's one error shape. */
export const answerProblems =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, req, res, _next) => {
    const { code, message, details } =
      error instanceof Refusal
        ? error
        : new Refusal('internal', 'Something went wrong on the server.', { cause: error });
    if (details.cause) log.error({ route: req.route?.path, fault: details.cause }, message);

    const status = PROBLEM_STATUS[code];
    if (status === 401) res.set('WWW-Authenticate', 'Bearer');
    if (details.retryAfterSec) res.set('Retry-After', String(details.retryAfterSec));
    res.status(status).json({ error: { code, message, field: details.field } } satisfies Problem);
  };
