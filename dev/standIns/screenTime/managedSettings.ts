import { countTokens } from '@lamplit/core';
import type { State } from './state';

export interface InstalledApp {
  token: string;
  /** The token of its category. */
  category?: string;
}

const MOST_TOKENS = 50;

const overflows = (tokens: readonly string[]) =>
  Math.max(...Object.values(countTokens(tokens))) > MOST_TOKENS;

/** How iOS reads the shield settings. An exception lifts a category's shield, never an app's own. */
export function isShielded({ status, shield, voidTokens }: State, app: InstalledApp): boolean {
  if (status !== 'approved' || !shield) return false;
  if (overflows(shield.tokens) || overflows(shield.except)) return false;
  const isIn = (tokens: readonly string[], token?: string) =>
    token !== undefined && tokens.includes(token) && !voidTokens.includes(token);
  return (
    isIn(shield.tokens, app.token) ||
    (isIn(shield.tokens, app.category) && !isIn(shield.except, app.token))
  );
}
