// One provider's signing keys, and the ID tokens it signs, with the real provider's claims.
import { createPublicKey, type KeyObject } from 'node:crypto';
import { calculateJwkThumbprint, CompactSign, exportJWK, type JWK } from 'jose';
import { z } from 'zod';
import { BUNDLE_ID } from '../stand-in';

export const provider = z.enum(['google', 'apple']);
export type Provider = z.infer<typeof provider>;

export const PROVIDERS = {
  google: {
    name: 'Google',
    issuer: 'https://accounts.google.com',
    webClientId: 'stand-in.apps.googleusercontent.com',
    emailVerified: true,
  },
  apple: {
    name: 'Apple',
    issuer: 'https://appleid.apple.com',
    webClientId: `${BUNDLE_ID}.web`,
    emailVerified: 'true',
  },
};

type Claims = Record<string, unknown>;

async function publish(key: KeyObject): Promise<JWK> {
  const jwk = await exportJWK(createPublicKey(key));
  return { ...jwk, kid: await calculateJwkThumbprint(jwk), alg: 'RS256', use: 'sig' };
}

export class Issuer {
  private readonly retired: KeyObject[] = [];

  constructor(
    readonly provider: Provider,
    private key: KeyObject,
  ) {}

  /** Signs with a new key from now on. The old ones stay published, ahead of it. */
  rotate(key: KeyObject): void {
    this.retired.push(this.key);
    this.key = key;
  }

  publishedKeys(): Promise<JWK[]> {
    return Promise.all([...this.retired, this.key].map(publish));
  }

  /** A token with the provider's usual claims, then `claims` on top. A null removes a claim. */
  async sign(claims: Claims): Promise<string> {
    const { issuer, webClientId, emailVerified } = PROVIDERS[this.provider];
    const iat = Math.floor(Date.now() / 1000);
    const all: Claims = {
      iss: issuer,
      aud: webClientId,
      iat,
      exp: iat + 3600,
      email_verified: emailVerified,
      ...claims,
    };
    const payload = JSON.stringify(all, (_name, value: unknown) => value ?? undefined);
    const { kid } = await publish(this.key);
    return new CompactSign(new TextEncoder().encode(payload))
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT', kid })
      .sign(this.key);
  }
}
