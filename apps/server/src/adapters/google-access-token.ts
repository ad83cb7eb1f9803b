import { createPrivateKey, type KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { object, string } from 'yup';

export const GOOGLE_TIMEOUT_MS = 10_000;
const EXPIRY_MARGIN_SECONDS = 60;

interface ServiceAccount {
  projectId: string;
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

export interface GoogleAccessToken {
  value: string;
  renewalTimeMs: number;
}

const serviceAccountSchema = object({
  project_id: string().required(),
  client_email: string().required(),
  private_key: string().required(),
  token_uri: string().required(),
});

export function parseServiceAccount(json: string): ServiceAccount {
  const fields = serviceAccountSchema.validateSync(JSON.parse(json));
  return {
    projectId: fields.project_id,
    email: fields.client_email,
    privateKey: createPrivateKey(fields.private_key),
    tokenUrl: fields.token_uri,
  };
}

/** Exchanges a signed assertion for an OAuth 2.0 access token (RFC 7523). */
export async function requestAccessToken(
  { email, privateKey, tokenUrl }: ServiceAccount,
  scope: string,
): Promise<GoogleAccessToken> {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(privateKey);
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`The OAuth token request failed with status ${response.status}`);
  const body = (await response.json()) as { access_token: string; expires_in: number };
  return {
    value: body.access_token,
    renewalTimeMs: Date.now() + (body.expires_in - EXPIRY_MARGIN_SECONDS) * 1000,
  };
}
