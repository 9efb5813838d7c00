import { hash, verify } from '@node-rs/argon2';

/** argon2id at the library's default cost: 19 MiB, two passes. */
export const hashSecret = (secret: string): Promise<string> => hash(secret);

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function secretMatches(secret: string, stored?: string | null): Promise<boolean> {
  if (stored) return verify(stored, secret);
  await hashSecret(secret);
  return false;
}
