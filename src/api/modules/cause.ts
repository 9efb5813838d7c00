import { causeSchema, type CauseChoice } from '@lamplit/core';
import type { Client } from '../client';

export const causeCalls = ({ signed }: Client) => ({
  read: () => signed(causeSchema.nullable(), { url: '/cause' }),
  choose: (data: CauseChoice) => signed(causeSchema, { method: 'put', url: '/cause', data }),
});
