import { Router } from 'express';
import type { Context } from '../context';
import { limitByCaller } from '../limits/caller';
import { listPassages } from './controller';

export const passageRoutes = (context: Context): Router =>
  Router().get('/passages', limitByCaller(context.limits.passages), listPassages(context));
