import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { callerOf } from '../limits/caller';
import { signInWithApple } from './apple';
import { resetPassword, sendResetCode } from './reset';
import { logIn, signUp } from './service';
import { endSession, refreshSession } from './sessions';
import { valid } from './validation';

export const authController = (context: Context) =>
  ({
    async signup(req, res) {
      res.status(201).json(await signUp(context, valid.signup(req.body)));
    },
    async login(req, res) {
      res.json(await logIn(context, valid.login(req.body), callerOf(req)));
    },
    async apple(req, res) {
      res.json(await signInWithApple(context, valid.apple(req.body)));
    },
    async forgot(req, res) {
      await sendResetCode(context, valid.forgot(req.body), callerOf(req));
      res.status(202).json({});
    },
    async reset(req, res) {
      res.json(await resetPassword(context, valid.reset(req.body), callerOf(req)));
    },
    async refresh(req, res) {
      res.json(await refreshSession(context, valid.refresh(req.body).refreshToken));
    },
    async logout(req, res) {
      await endSession(context.db, valid.refresh(req.body).refreshToken);
      res.status(204).end();
    },
  }) satisfies Record<string, RequestHandler>;
