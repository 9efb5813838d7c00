import { accountSchema, type Credentials } from '@lamplit/core';
import { z } from 'zod';
import type { Client } from '../client';

export const accountCalls = ({ signed }: Client) => ({
  setFirstPassword: (data: Credentials) =>
    signed(accountSchema, { method: 'put', url: '/account/password', data }),
  remove: () => signed(z.unknown(), { method: 'delete', url: '/account' }),
});
