import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApi } from '.';
import { sampleSession } from '../../test/support/samples';

async function connect(answer) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const [status, body = null] = answer(request) ?? [];
    if (status)
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    vi.useRealTimers();
    server.close().closeAllConnections();
  });

  const phone = { session: sampleSession('old') };
  const api = createApi(
    { baseURL: `http://127.0.0.1:${server.address().port}` },
    {
      isOnline: () => true,
      session: () => phone.session,
      keepSession: async (next) => (phone.session = next),
    },
  );
  return { api, phone, server, requests };
}

test.each([
  ['sign-in', 10_000, (api) => api.auth.signIn({ email: 'a@example.com', password: 'x' })],
  ['the quiz', 8000, (api) => api.quiz.make({ text: 'four words of ours', language: 'en' })],
])('%s gives up on a server that hangs after %d ms', async (_name, limit, call) => {
  const { api, server } = await connect(() => undefined);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const failed = vi.fn();
  const calling = call(api).catch(failed);
  await once(server, 'request');

  await vi.advanceTimersByTimeAsync(limit - 1);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await calling;
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

describe('a 401', () => {
  const refreshAnswers =
    (refresh, afterwards = [200]) =>
    ({ url, headers }) =>
      url === '/auth/refresh'
        ? refresh
        : headers.authorization === 'Bearer new'
          ? afterwards
          : [401];

  test('is cured by one refresh, however many requests met it', async () => {
    const { api, phone, requests } = await connect(refreshAnswers([200, sampleSession('new')]));
    expect(await Promise.all([api.cause.read(), api.cause.read(), api.cause.read()])).toEqual([
      null,
      null,
      null,
    ]);
    expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
    expect(phone.session.token).toBe('new');
  });

  test.each([
    ['signs out when the refresh is refused', refreshAnswers([401]), 'unauthorized', undefined],
    [
      'signs out when the new token is refused too',
      refreshAnswers([200, sampleSession('new')], [401]),
      'unauthorized',
      undefined,
    ],
    ['keeps the session when the refresh meets a 503', refreshAnswers([503]), 'unavailable', 'old'],
    [
      'keeps the session when the refresh answers nonsense',
      refreshAnswers([200, '<html>']),
      'internal',
      'old',
    ],
  ])('%s', async (_name, answer, kind, token) => {
    const { api, phone } = await connect(answer);
    await expect(api.cause.read()).rejects.toMatchObject({ kind });
    expect(phone.session?.token).toBe(token);
  });
});
