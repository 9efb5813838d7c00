import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route that matched and never the URL, which is the caller's own text. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (req, res, next) => {
    const startedAt = performance.now();
    res.once('finish', () => {
      const ms = Math.round(performance.now() - startedAt);
      log.info(
        { method: req.method, route: req.route?.path, status: res.statusCode, ms },
        'request',
      );
    });
    next();
  };
