import { z } from 'zod';
import { because, text, typedCode } from '../fields';
import { roles } from '../roles';
import { nothing, type RouteTable } from '../route';

const contact = text(254);
export const oneTimeCode = typedCode
  .regex(/^\d{6}$/, because('auth.sixDigits'))
  .meta({ examples: ['123456'] });

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

/** What an access token says. An account that has not joined a company has no `member`. */
export interface Claims {
  sub: string;
  sessionId: string;
  member?: { id: string; companyId: string };
  exp: number;
}

const session = z.object({ refreshToken: text(200) });

export const authRoutes = {
  options: {
    summary: 'Tell how this server can deliver codes',
    method: 'GET',
    path: '/auth/options',
    audience: 'public',
    input: nothing,
    output: z.object({ sms: z.boolean() }),
  },
  requestCode: {
    summary: 'Send a one-time code to a phone number or e-mail address',
    method: 'POST',
    path: '/auth/request-code',
    audience: 'public',
    input: z.object({ contact }),
    output: nothing,
  },
  verify: {
    summary: 'Exchange a one-time code for tokens',
    method: 'POST',
    path: '/auth/verify',
    audience: 'public',
    input: z.object({ contact, code: oneTimeCode }),
    output: tokens,
  },
  refresh: {
    summary: 'Exchange a refresh token for new tokens',
    method: 'POST',
    path: '/auth/refresh',
    audience: 'public',
    input: session,
    output: tokens,
  },
  signOut: {
    summary: 'End a session',
    method: 'POST',
    path: '/auth/sign-out',
    audience: 'public',
    input: session,
    output: nothing,
  },
  changeContact: {
    summary: 'Add or replace my phone number or e-mail address, with the code sent to it',
    method: 'PUT',
    path: '/me/contact',
    audience: roles,
    input: z.object({ contact, code: oneTimeCode }),
    output: nothing,
    changes: ['members'],
  },
} as const satisfies RouteTable;
