import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import { tidyDigits, typed } from '../text';

const FREE_TRIES = 5;
const LOCKOUT_MINUTES = { first: 5, later: 15 };

export const passcodeSchema = z.object({
  hash: z.string().min(1),
  salt: z.string().min(1),
  failedAttempts: z.int().min(0),
  lockedUntil: z.iso.datetime().nullable(),
  /** The account that set this phone up: the only one that can reset the passcode. */
  accountId: z.string(),
  resetAt: z.iso.datetime().nullable(),
});
export type Passcode = z.infer<typeof passcodeSchema>;

const digits = typed(tidyDigits).regex(/^\d{4,6}$/, 'notPasscode');

export const passcodeEntrySchema = z.object({ passcode: digits });

export const newPasscodeSchema = z
  .object({ passcode: digits, repeated: typed(tidyDigits) })
  .refine(({ passcode, repeated }) => passcode === repeated, {
    error: 'passcodesDiffer',
    path: ['repeated'],
  });

export function countFailure(passcode: Passcode, now: Date): Passcode {
  const failedAttempts = passcode.failedAttempts + 1;
  if (failedAttempts < FREE_TRIES) return { ...passcode, failedAttempts };
  const minutes = failedAttempts === FREE_TRIES ? LOCKOUT_MINUTES.first : LOCKOUT_MINUTES.later;
  return { ...passcode, failedAttempts, lockedUntil: addMinutes(now, minutes).toISOString() };
}

export const forgiveFailures = (passcode: Passcode): Passcode => ({
  ...passcode,
  failedAttempts: 0,
  lockedUntil: null,
});

export const triesLeft = ({ failedAttempts }: Passcode): number =>
  Math.max(1, FREE_TRIES - failedAttempts);

/** When entry opens again, or null while it is open. */
export function lockedOutUntil({ lockedUntil }: Passcode, now: Date): Date | null {
  return lockedUntil !== null && now < new Date(lockedUntil) ? new Date(lockedUntil) : null;
}
