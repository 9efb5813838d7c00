import { Router } from 'express';
import { requireAccount } from '../auth/guard';
import type { Context } from '../context';
import { jsonBody } from '../http/jsonBody';
import { showOffer, subscriptionController } from './controller';

export function subscriptionRoutes(context: Context): Router {
  const subscription = subscriptionController(context);
  const signedIn = requireAccount(context);
  return Router()
    .get('/plans', showOffer)
    .get('/subscription', signedIn, subscription.show)
    .post('/subscription/purchase', signedIn, jsonBody, subscription.purchase);
}
