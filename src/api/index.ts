import { createClient, type ApiConfig, type ApiContext } from './client';
import { accountCalls } from './modules/account';
import { authCalls } from './modules/auth';
import { causeCalls } from './modules/cause';
import { passageCalls } from './modules/passage';
import { quizCalls } from './modules/quiz';
import { subscriptionCalls } from './modules/subscription';

export type { ApiConfig } from './client';
export { ApiError } from './error';

export type Api = ReturnType<typeof createApi>;

export function createApi(config: ApiConfig, context: ApiContext) {
  const client = createClient(config, context);
  return {
    account: accountCalls(client),
    auth: authCalls(client),
    cause: causeCalls(client),
    passage: passageCalls(client),
    quiz: quizCalls(client),
    subscription: subscriptionCalls(client),
  };
}
