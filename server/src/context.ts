import type { JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Limits } from './limits/limits';
import type { Mailer } from './mail/mailer';

export interface AppleSettings {
  /** The app's bundle identifier, which Apple writes into a token as its audience. */
  clientId: string;
  keys: JWTVerifyGetKey;
}

/** All that a feature needs from outside itself. */
export interface Context {
  db: Database;
  limits: Limits;
  log: Logger;
  now(): Date;
  mailer?: Mailer;
  apple?: AppleSettings;
}
