import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { APPLE_ISSUER } from '../../server/src/auth/apple';
import type { AppleSettings } from '../../server/src/context';

const CLIENT_ID = 'dev.lamplit.stand-in';
const KEY = { alg: 'RS256', kid: 'stand-in' };
const TOKEN_LIFE_SEC = 600;

export interface AppleStandIn extends AppleSettings {
  /** An identity token as Apple would sign it. The given claims replace the usual ones. */
  sign(claims: JWTPayload): Promise<string>;
}

export async function createAppleStandIn(): Promise<AppleStandIn> {
  const { publicKey, privateKey } = await generateKeyPair(KEY.alg);
  return {
    clientId: CLIENT_ID,
    keys: createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), ...KEY }] }),
    sign(claims) {
      const iat = Math.floor(Date.now() / 1000);
      const usual = { iss: APPLE_ISSUER, aud: CLIENT_ID, iat, exp: iat + TOKEN_LIFE_SEC };
      return new SignJWT({ ...usual, email_verified: true, ...claims })
        .setProtectedHeader(KEY)
        .sign(privateKey);
    },
  };
}
