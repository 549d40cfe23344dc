import type { Claims, Tokens } from '@watchround/core/routes/auth';
import { DAY, plus } from '@watchround/core/time';
import { sql } from 'kysely';
import type { Scope } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import { conflict, unauthorised } from '../../platform/refusal';

const IDLE_LIFETIME_MS = 90 * DAY;

interface Session {
  id: string;
  accountId: string;
  generation: number;
}

export async function membershipOf({ db }: Scope, accountId: string): Promise<Claims['member']> {
  const { rows } = await sql<Claims['member']>`select * from membership_of(${accountId})`.execute(
    db,
  );
  return rows[0];
}

export async function tokensOf(scope: Scope, session: Session): Promise<Tokens> {
  const { secrets } = scope.runtime;
  const member = await membershipOf(scope, session.accountId);
  return {
    accessToken: secrets.accessToken({ sub: session.accountId, sessionId: session.id, member }),
    refreshToken: secrets.seal('refresh token', [session.id, session.generation]),
  };
}

export async function startSession(scope: Scope, accountId: string): Promise<Tokens> {
  const session = await scope.db
    .insertInto('sessions')
    .values({ accountId, expiresAt: plus(scope.now, IDLE_LIFETIME_MS) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return tokensOf(scope, session);
}

/**
 * A token and the one before it both lead to the next generation, so a lost reply does no harm.
 * An older one must have been copied, and ends the session.
 */
export async function rotateSession(scope: Scope, refreshToken: string): Promise<Tokens | null> {
  const [id, generation] = scope.runtime.secrets.unseal('refresh token', refreshToken) ?? [];
  if (!id) return null;
  const next = Number(generation) + 1;
  const session = await scope.db
    .updateTable('sessions')
    .set({ generation: next, expiresAt: plus(scope.now, IDLE_LIFETIME_MS) })
    .where('id', '=', id)
    .where('generation', 'in', [next - 1, next])
    .where('expiresAt', '>', scope.now)
    .returningAll()
    .executeTakeFirst();
  if (session) return tokensOf(scope, session);
  await endSession(scope, refreshToken);
  return null;
}

export async function endSession({ db, runtime }: Scope, refreshToken: string): Promise<void> {
  const [id] = runtime.secrets.unseal('refresh token', refreshToken) ?? [];
  if (id) await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function endAllSessions({ db }: Scope, accountId: string): Promise<void> {
  await db.deleteFrom('sessions').where('accountId', '=', accountId).execute();
}

/** The session and contacts of a signed-in account that is about to join its one company. */
export async function newcomerOf(scope: Scope, claims: Claims | null) {
  if (!claims) throw unauthorised();
  await takeTurn(scope.db, `account ${claims.sub}`);
  const newcomer = await scope.db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['sessions.id', 'accountId', 'generation', 'email', 'phone'])
    .where('sessions.id', '=', claims.sessionId)
    .executeTakeFirst();
  if (!newcomer) throw unauthorised();
  if (await membershipOf(scope, claims.sub)) throw conflict('auth.alreadyMember');
  const { accountId, email, phone } = newcomer;
  return { session: newcomer, account: { accountId, email, phone } };
}
