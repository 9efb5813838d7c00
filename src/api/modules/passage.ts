import { passageSchema, type Cell } from '@lamplit/core';
import type { Client } from '../client';

// An empty answer is a failure, so that it never replaces passages that the phone has.
const shelfSchema = passageSchema.array().min(1);

export const passageCalls = ({ open }: Client) => ({
  // Picked out by name: callers pass the whole profile, and the nickname stays on the phone.
  list: ({ faith, language, difficulty }: Cell) =>
    open(shelfSchema, { url: '/passages', params: { faith, language, difficulty } }),
});
