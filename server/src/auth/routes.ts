import { Router } from 'express';
import type { Context } from '../context';
import { jsonBody } from '../http/jsonBody';
import { limitByCaller } from '../limits/caller';
import { authController } from './controller';

export function authRoutes(context: Context): Router {
  const auth = authController(context);
  const signInLimit = limitByCaller(context.limits.signIn);
  const signedInLimit = limitByCaller(context.limits.signedIn);
  return Router()
    .post('/auth/signup', signInLimit, jsonBody, auth.signup)
    .post('/auth/login', signInLimit, jsonBody, auth.login)
    .post('/auth/apple', signInLimit, jsonBody, auth.apple)
    .post('/auth/forgot', signInLimit, jsonBody, auth.forgot)
    .post('/auth/reset', signInLimit, jsonBody, auth.reset)
    .post('/auth/refresh', signedInLimit, jsonBody, auth.refresh)
    .post('/auth/logout', signedInLimit, jsonBody, auth.logout);
}
