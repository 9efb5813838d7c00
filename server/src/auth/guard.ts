import type { Request, RequestHandler, Response } from 'express';
import type { Context } from '../context';
import { callerOf } from '../limits/caller';
import { notSignedIn } from '../refusal';
import { authenticate } from './sessions';

/** A handler that runs after `requireAccount`. */
export type AccountHandler = (
  req: Request,
  res: Response<unknown, { accountId: string }>,
) => Promise<void>;

export const requireAccount =
  (context: Context): RequestHandler =>
  async (req, res, next) => {
    const token = /^bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
    if (!token) throw notSignedIn();
    await context.limits.signedIn.spend(callerOf(req));
    res.locals.accountId = await authenticate(context, token);
    next();
  };
