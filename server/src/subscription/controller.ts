import type { RequestHandler } from 'express';
import type { AccountHandler } from '../auth/guard';
import type { Context } from '../context';
import { OFFER, purchase, readEntitlement } from './service';
import { validPurchase } from './validation';

export const showOffer: RequestHandler = (_req, res) => {
  res.json(OFFER);
};

export const subscriptionController = ({ db, now }: Context) =>
  ({
    async show(_req, res) {
      res.json(await readEntitlement(db, res.locals.accountId, now()));
    },
    async purchase(req, res) {
      res.json(await purchase(db, res.locals.accountId, validPurchase(req.body).planId, now()));
    },
  }) satisfies Record<string, AccountHandler>;
