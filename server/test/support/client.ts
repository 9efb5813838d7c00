import { randomUUID } from 'node:crypto';
import { PROBLEM_STATUS, problemSchema, sessionSchema, type ProblemCode } from '@lamplit/core';
import request, { type Response } from 'supertest';
import { expect } from 'vitest';

export const PASSWORD = 'a wick and some oil';

export const newEmail = () => `parent-${randomUUID()}@example.com`;

export function clientOf(port: number) {
  const url = `http://127.0.0.1:${port}`;

  /** `from` is the caller's address as a proxy would report it. */
  function call(route: string, { body, token, from } = {}) {
    const [method, path] = route.split(' ');
    const pending = request(url)[method.toLowerCase()](path);
    if (token) pending.auth(token, { type: 'bearer' });
    if (from) pending.set('X-Forwarded-For', from);
    return body === undefined ? pending : pending.type('json').send(body);
  }

  return {
    url,
    call,
    async signUp(email = newEmail()) {
      const response = await call('POST /auth/signup', { body: { email, password: PASSWORD } });
      expect(response.status).toBe(201);
      return { ...sessionSchema.parse(response.body), email };
    },
    logIn: (email, password = PASSWORD, from = undefined) =>
      call('POST /auth/login', { body: { email, password }, from }),
    refresh: ({ refreshToken }) => call('POST /auth/refresh', { body: { refreshToken } }),
    account: ({ token }) => call('GET /account', { token }),
    passages: (query) => call('GET /passages').query(query),
    quiz: (text, language = 'en') => call('POST /quiz', { body: { text, language } }),
  };
}

export async function expectProblem(pending: Promise<Response>, code: ProblemCode, field?: string) {
  const { status, body } = await pending;
  expect(status).toBe(PROBLEM_STATUS[code]);
  const { error } = problemSchema.parse(body);
  expect([error.code, error.field]).toEqual([code, field]);
  expect(error.message).toMatch(new RegExp(`^${field ?? '[A-Z]'}.* .*\\.$`));
  return error.message;
}

export const times = (count, send) => Promise.all(Array.from({ length: count }, (_, n) => send(n)));

/** How many of the responses had each status. */
export const tally = (responses) =>
  responses.reduce(
    (counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }),
    {},
  );
