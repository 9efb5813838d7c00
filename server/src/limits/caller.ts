import { isIPv4 } from 'node:net';
import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { Limit } from './limits';

/** The address that limits count by. One IPv6 customer owns a whole /64, so that counts as one. */
export function callerOf({ ip = '' }: Request): string {
  const address = ip.replace(/^::ffff:(?=\d+\.)/, '');
  if (isIPv4(address)) return address;
  if (!ipaddr.IPv6.isValid(address)) return 'unknown';
  return ipaddr.IPv6.parse(address).toByteArray().slice(0, 8).join();
}

export const emailFrom = (email: string, caller: string): string => `${email} ${caller}`;

export const limitByCaller =
  (limit: Limit): RequestHandler =>
  async (req, _res, next) => {
    await limit.spend(callerOf(req));
    next();
  };
