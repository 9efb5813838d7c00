import type { AccountHandler } from '../auth/guard';
import type { Context } from '../context';
import { deleteAccount, readAccount, setFirstPassword } from './service';
import { validFirstPassword } from './validation';

export const accountController = ({ db, now }: Context) =>
  ({
    async show(_req, res) {
      res.json(await readAccount(db, res.locals.accountId, now()));
    },
    async setPassword(req, res) {
      await setFirstPassword(db, res.locals.accountId, validFirstPassword(req.body));
      res.json(await readAccount(db, res.locals.accountId, now()));
    },
    async remove(_req, res) {
      await deleteAccount(db, res.locals.accountId);
      res.status(204).end();
    },
  }) satisfies Record<string, AccountHandler>;
