import { sessionSchema, type Session } from '@lamplit/core';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { createQueue } from '../utils/queue';
import { ApiError, isUnauthorized, toApiError } from './error';

const TIMEOUT_MS = 10_000;

export interface ApiConfig {
  baseURL: string;
  headers?: Record<string, string>;
}

export interface ApiContext {
  isOnline(): boolean;
  session(): Session | null;
  keepSession(session: Session | null): Promise<unknown>;
}

export type Client = ReturnType<typeof createClient>;

export function createClient(config: ApiConfig, context: ApiContext) {
  const http = axios.create({ ...config, withCredentials: false });
  const inTurn = createQueue();

  /** Sends no token. */
  async function open<T>(reply: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    if (!context.isOnline()) throw new ApiError('offline');
    // On iOS the request's own time-out counts only silence, so a trickling reply would outlast it.
    const { timeout = TIMEOUT_MS, ...rest } = request;
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeout);
    try {
      return reply.parse((await http.request({ ...rest, signal: deadline.signal })).data);
    } catch (error) {
      throw toApiError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  const isCurrent = (session: Session | null) => context.session()?.token === session?.token;

  /** Requests that are refused together share one refresh, and a sign-out meanwhile stands. */
  const renew = (stale: Session) =>
    inTurn(async () => {
      if (!isCurrent(stale)) return;
      const data = { refreshToken: stale.refreshToken };
      const fresh = await open(sessionSchema, { method: 'post', url: '/auth/refresh', data });
      if (isCurrent(stale)) await context.keepSession(fresh);
    });

  async function signed<T>(reply: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    let used: Session | null = null;
    async function send() {
      used = context.session();
      if (!used) throw new ApiError('unauthorized');
      return open(reply, { ...request, headers: { Authorization: `Bearer ${used.token}` } });
    }

    try {
      return await send().catch(async (error: unknown) => {
        if (!used || !isUnauthorized(error)) throw error;
        await renew(used);
        return send();
      });
    } catch (error) {
      if (isUnauthorized(error) && isCurrent(used)) await context.keepSession(null);
      throw error;
    }
  }

  return { open, signed };
}
