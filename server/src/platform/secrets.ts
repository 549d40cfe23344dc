import type { Claims } from '@watchround/core/routes/auth';
import { MINUTE } from '@watchround/core/time';
import { createSigner, createVerifier } from 'fast-jwt';
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Clock } from './clock';
import { unauthorised } from './refusal';

const ACCESS_TOKEN_MS = 15 * MINUTE;

/** Everything keyed by APP_SECRET. Each purpose hashes differently, so none can stand for another. */
export function createSecrets(appSecret: string, clock: Clock) {
  const hash = (purpose: string, value: string): string =>
    createHmac('sha256', appSecret).update(`${purpose}\n${value}`).digest('base64url');

  const key = hash('access token', '');
  const sign = createSigner({ key, noTimestamp: true });
  // Expiry is checked below, against our own clock.
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: 50_000,
  });

  return {
    hash,
    /** Joins parts that hold no dot into a string that `unseal` will trust. */
    seal(purpose: string, parts: (string | number)[]): string {
      const body = parts.join('.');
      return `${body}.${hash(purpose, body)}`;
    },
    unseal(purpose: string, sealed: string): string[] | null {
      const parts = sealed.split('.');
      const given = Buffer.from(parts.pop() ?? '');
      const expected = Buffer.from(hash(purpose, parts.join('.')));
      return given.length === expected.length && timingSafeEqual(given, expected) ? parts : null;
    },
    accessToken: (claims: Omit<Claims, 'exp'>): string =>
      sign({ ...claims, exp: Math.floor((clock.now() + ACCESS_TOKEN_MS) / 1000) }),
    claimsOf(token: string): Claims {
      let claims: Claims;
      try {
        claims = verify(token);
      } catch {
        throw unauthorised();
      }
      if (claims.exp * 1000 <= clock.now()) throw unauthorised();
      return claims;
    },
  };
}

export type Secrets = ReturnType<typeof createSecrets>;

// Without the letters and digits that people mistake for each other.
const READABLE = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const randomCode = (length: number, alphabet = READABLE): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
