import { z } from 'zod';
import { cellSchema } from '../passage/passage';
import { tidyDigits, typed } from '../text';
import { SUBSCRIPTION_STATUSES } from './subscription';

export const EMAIL_MAX = 254;
export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;

const email = typed()
  .normalize('NFKC')
  .toLowerCase()
  .min(1, { error: 'required', abort: true })
  .max(EMAIL_MAX, { error: 'tooLong', abort: true })
  .regex(/^[^\s@"(),:;<>[\\\]]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u, 'notEmail');

// Keyboards compose accents differently, and a paste can bring its line end along.
const password = typed((text) => text.replace(/[\r\n]+$/, '').normalize('NFKC')).max(
  PASSWORD_LENGTH.max,
  'tooLong',
);
const newPassword = password.min(PASSWORD_LENGTH.min, 'shortPassword');
const code = typed(tidyDigits).regex(/^\d{6}$/, 'notCode');
const secret = typed((text) => text)
  .min(1, 'required')
  .max(4096, 'tooLong');

export const signupSchema = z.object({ email, password: newPassword });
export const loginSchema = z.object({ email, password: password.min(1, 'required') });
export const refreshSchema = z.object({ refreshToken: secret });
export const forgotSchema = z.object({ email, language: cellSchema.shape.language });
export const resetSchema = z.object({ email, code, password: newPassword });
/** `nonce` is the raw value. The identity token carries its SHA-256, in hex. */
export const appleSignInSchema = z.object({ identityToken: secret, nonce: secret });

export type Credentials = z.infer<typeof loginSchema>;
export type CodeRequest = z.infer<typeof forgotSchema>;
export type PasswordReset = z.infer<typeof resetSchema>;
export type AppleProof = z.infer<typeof appleSignInSchema>;

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: z.iso.datetime(),
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  trialEndsAt: z.iso.datetime().nullable(),
  causeId: z.string().nullable(),
  hasPassword: z.boolean(),
});
export type ParentAccount = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  account: accountSchema,
});
export type Session = z.infer<typeof sessionSchema>;
