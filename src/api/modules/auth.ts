import {
  sessionSchema,
  type AppleProof,
  type CodeRequest,
  type Credentials,
  type PasswordReset,
} from '@lamplit/core';
import { z } from 'zod';
import type { Client } from '../client';

export function authCalls({ open }: Client) {
  const post = <T>(reply: z.ZodType<T>, route: string, data: object) =>
    open(reply, { method: 'post', url: `/auth/${route}`, data });

  return {
    signUp: (credentials: Credentials) => post(sessionSchema, 'signup', credentials),
    signIn: (credentials: Credentials) => post(sessionSchema, 'login', credentials),
    signInWithApple: (proof: AppleProof) => post(sessionSchema, 'apple', proof),
    sendResetCode: (request: CodeRequest) => post(z.unknown(), 'forgot', request),
    redeemResetCode: (reset: PasswordReset) => post(sessionSchema, 'reset', reset),
    signOut: (refreshToken: string) => post(z.unknown(), 'logout', { refreshToken }),
  };
}
