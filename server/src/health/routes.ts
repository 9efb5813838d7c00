import { Router } from 'express';
import type { Context } from '../context';

export const healthRoutes = ({ db }: Context): Router =>
  Router().get('/health', async (_req, res) => {
    await db.query('SELECT 1');
    res.json({ status: 'ok' });
  });
