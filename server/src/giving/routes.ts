import { Router } from 'express';
import { requireAccount } from '../auth/guard';
import type { Context } from '../context';
import { jsonBody } from '../http/jsonBody';
import { givingController } from './controller';

export function givingRoutes(context: Context): Router {
  const cause = givingController(context);
  const signedIn = requireAccount(context);
  return Router()
    .get('/cause', signedIn, cause.show)
    .put('/cause', signedIn, jsonBody, cause.choose);
}
