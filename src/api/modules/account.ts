import { accountSchema } from '@lamplit/core';
import { z } from 'zod';
import type { Client } from '../client';

export const accountCalls = ({ signed }: Client) => ({
  setFirstPassword: (password: string) =>
    signed(accountSchema, { method: 'put', url: '/account/password', data: { password } }),
  remove: () => signed(z.unknown(), { method: 'delete', url: '/account' }),
});
