import type { AccountHandler } from '../auth/guard';
import type { Context } from '../context';
import { chooseCause, readCause } from './service';
import { validCauseChoice } from './validation';

export const givingController = ({ db }: Context) =>
  ({
    async show(_req, res) {
      res.json(await readCause(db, res.locals.accountId));
    },
    async choose(req, res) {
      res.json(await chooseCause(db, res.locals.accountId, validCauseChoice(req.body)));
    },
  }) satisfies Record<string, AccountHandler>;
