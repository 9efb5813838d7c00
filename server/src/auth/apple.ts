import { signupSchema, type AppleProof, type Session } from '@lamplit/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { createAccount } from '../account/service';
import type { AppleSettings, Context } from '../context';
import type { Sql } from '../db/database';
import { sha256 } from '../digest';
import { Refusal } from '../refusal';
import { invalid } from '../validate';
import { startSession } from './sessions';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export const appleSettings = (clientId: string): AppleSettings => ({
  clientId,
  keys: createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER)),
});

const claimsSchema = z.looseObject({ sub: z.string().min(1), exp: z.number(), nonce: z.string() });
type Claims = z.infer<typeof claimsSchema>;

// Apple writes this flag sometimes as a boolean and sometimes as a string.
const verifiedEmailSchema = z.object({
  email: signupSchema.shape.email,
  email_verified: z.literal([true, 'true']),
});

const notAccepted = () =>
  new Refusal('wrongCredentials', 'identityToken was not accepted. Sign in with Apple again.', {
    field: 'identityToken',
  });

/** Tells keys that cannot be fetched from a token that names none of them. */
const orUnavailable =
  (keys: JWTVerifyGetKey): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await keys(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      throw new Refusal('unavailable', 'Apple is not answering. Try again shortly.', { cause });
    }
  };

async function verify(apple: AppleSettings, proof: AppleProof, now: Date): Promise<Claims> {
  const { payload } = await jwtVerify(proof.identityToken, orUnavailable(apple.keys), {
    algorithms: ['RS256'],
    issuer: APPLE_ISSUER,
    audience: apple.clientId,
    currentDate: now,
  }).catch((error) => Promise.reject(error instanceof Refusal ? error : notAccepted()));
  const claims = claimsSchema.safeParse(payload).data;
  if (claims?.nonce !== sha256(proof.nonce)) throw notAccepted();
  return claims;
}

/** Goes by Apple's subject alone. An email that another account has is refused, never joined. */
async function accountFor(sql: Sql, claims: Claims, now: Date): Promise<string> {
  const [known] = await sql.query<{ id: string }>(
    'SELECT id FROM accounts WHERE apple_subject = $1 FOR KEY SHARE',
    [claims.sub],
  );
  if (known) return known.id;
  const email = verifiedEmailSchema.safeParse(claims).data?.email;
  if (!email) throw invalid('identityToken', 'holds no verified email, which a new account needs');
  return createAccount(sql, { email, appleSubject: claims.sub }, now);
}

export async function signInWithApple(
  { apple, db, now }: Context,
  proof: AppleProof,
): Promise<Session> {
  if (!apple) throw new Refusal('notConfigured', 'Apple sign-in is not set up on this server.');
  const claims = await verify(apple, proof, now());

  return db.transaction(async (sql) => {
    // The phone chooses the nonce, so only remembering it stops a copied request from signing in.
    const [firstUse] = await sql.query(
      'INSERT INTO spent_nonces VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING nonce_hash',
      [claims.nonce, new Date(claims.exp * 1000)],
    );
    if (!firstUse) throw notAccepted();
    return startSession(sql, await accountFor(sql, claims, now()), now());
  });
}
