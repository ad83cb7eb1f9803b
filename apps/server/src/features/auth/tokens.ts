import { webcrypto } from 'node:crypto';

import type { Role } from '@relais/contracts';
import { addSeconds } from 'date-fns/addSeconds';
import { jwtVerify, SignJWT } from 'jose';

import { UnauthenticatedError } from '../../http/errors';
import type { Services } from '../../services';

export const TOKEN_LIFETIMES_SECONDS = { access: 15 * 60, refresh: 90 * 24 * 60 * 60 };
type TokenType = keyof typeof TOKEN_LIFETIMES_SECONDS;
type TokenServices = Pick<Services, 'config' | 'clock'>;

export interface TokenClaims {
  uid: string;
  role: Role;
  /** The authSession id. */
  sid: string;
  generation: number;
}

const signingKeys = new Map<string, Promise<webcrypto.CryptoKey>>();

/** Cached: jose would otherwise import the key on every request. */
function getSigningKey(tokenSecret: string): Promise<webcrypto.CryptoKey> {
  const signingKey =
    signingKeys.get(tokenSecret) ??
    webcrypto.subtle.importKey(
      'raw',
      Buffer.from(tokenSecret),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  signingKeys.set(tokenSecret, signingKey);
  return signingKey;
}

export async function signToken(
  { config, clock }: TokenServices,
  tokenType: TokenType,
  claims: TokenClaims,
): Promise<string> {
  return new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(tokenType)
    .setExpirationTime(addSeconds(clock.getCurrentTime(), TOKEN_LIFETIMES_SECONDS[tokenType]))
    .sign(await getSigningKey(config.tokenSecret));
}

export async function verifyToken(
  { config, clock }: TokenServices,
  tokenType: TokenType,
  token: string,
): Promise<TokenClaims> {
  const signingKey = await getSigningKey(config.tokenSecret);
  try {
    const options = {
      algorithms: ['HS256'],
      audience: tokenType,
      currentDate: clock.getCurrentTime(),
    };
    return (await jwtVerify<TokenClaims>(token, signingKey, options)).payload;
  } catch {
    throw new UnauthenticatedError(`The ${tokenType} token is invalid or expired`);
  }
}
