import { hasRole, overseers, type Role } from '@watchround/core/roles';
import type { Claims } from '@watchround/core/routes/auth';
import { plus, toInstant } from '@watchround/core/time';
import type { Language } from '@watchround/core/translate';
import { Announcer } from './announcer';
import type { Db } from './database';
import { notFound, unauthorised } from './refusal';
import type { Runtime } from './runtime';

/** A transaction. */
export interface Scope {
  runtime: Runtime;
  db: Db;
  now: string;
}

/** A transaction that sees one company. */
export interface Context extends Scope {
  company: { id: string; name: string; timeZone: string };
  live: Announcer;
}

/** What is known of a request's sender before the database is asked. */
export interface Caller {
  claims: Claims | null;
  language: Language;
  /** What to add to the device's clock to get the server's. */
  clockOffsetMs: number;
}

export interface MemberContext extends Context {
  me: { id: string; name: string; role: Role };
  caller: Caller;
}

export const nowOf = (runtime: Runtime): string => toInstant(runtime.clock.now());

/** For accounts, sessions and throttles, which belong to no company. */
export const outsideCompany = <T>(runtime: Runtime, work: (scope: Scope) => Promise<T>) =>
  runtime.database.transaction(null, (db) => work({ runtime, db, now: nowOf(runtime) }));

async function announcing<T>(
  runtime: Runtime,
  companyId: string,
  work: (scope: Omit<Context, 'company'>) => Promise<T>,
): Promise<T> {
  const live = new Announcer();
  const result = await runtime.database.transaction(companyId, (db) =>
    work({ runtime, db, live, now: nowOf(runtime) }),
  );
  live.flush(runtime.bus, companyId);
  return result;
}

export function inCompany<T>(
  runtime: Runtime,
  companyId: string,
  work: (ctx: Context) => Promise<T>,
) {
  return announcing(runtime, companyId, async (scope) => {
    const company = await scope.db
      .selectFrom('companies')
      .select(['id', 'name', 'timeZone'])
      .executeTakeFirstOrThrow();
    return work({ ...scope, company });
  });
}

/** Role and status come from the database, so a leaver's token stops working at once. */
export async function asMember<T>(
  runtime: Runtime,
  caller: Caller,
  work: (ctx: MemberContext) => Promise<T>,
) {
  const { claims } = caller;
  if (!claims?.member) throw unauthorised();
  const { id, companyId } = claims.member;
  return announcing(runtime, companyId, async (scope) => {
    const row = await scope.db
      .selectFrom('members')
      .innerJoin('companies', 'companies.id', 'members.companyId')
      .select(['members.name', 'role', 'companies.name as companyName', 'timeZone'])
      .where('members.id', '=', id)
      .where('accountId', '=', claims.sub)
      .where('status', '=', 'active')
      .executeTakeFirst();
    if (!row) throw unauthorised();
    scope.live.involve(id);
    const company = { id: companyId, name: row.companyName, timeZone: row.timeZone };
    return work({ ...scope, caller, company, me: { id, name: row.name, role: row.role } });
  });
}

export const oversees = (ctx: MemberContext): boolean => hasRole(ctx.me, overseers);

/** A member's records are their own and the supervisors' to see. */
export function assertMaySee(ctx: MemberContext, ownerId: string): void {
  if (ownerId !== ctx.me.id && !oversees(ctx)) throw notFound();
}

/** A time from the caller's device, moved onto the server's clock. It is never in the future. */
export function correctedTime(ctx: MemberContext, deviceTime: string): string {
  const corrected = plus(deviceTime, ctx.caller.clockOffsetMs);
  return corrected < ctx.now ? corrected : ctx.now;
}
