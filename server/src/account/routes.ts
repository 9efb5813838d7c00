import { Router } from 'express';
import { requireAccount } from '../auth/guard';
import type { Context } from '../context';
import { jsonBody } from '../http/jsonBody';
import { accountController } from './controller';

export function accountRoutes(context: Context): Router {
  const account = accountController(context);
  const signedIn = requireAccount(context);
  return Router()
    .get('/account', signedIn, account.show)
    .put('/account/password', signedIn, jsonBody, account.setPassword)
    .delete('/account', signedIn, account.remove);
}
