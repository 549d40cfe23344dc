import type { Role } from '@watchround/core/roles';
import type { inviteRoutes } from '@watchround/core/routes/invites';
import { DAY, HOUR, plus } from '@watchround/core/time';
import { translator } from '@watchround/core/translate';
import { sql } from 'kysely';
import { inCompany, outsideCompany, type Caller, type Context } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { enqueue } from '../platform/jobs';
import { page } from '../platform/paging';
import { found, invalid } from '../platform/refusal';
import { randomCode } from '../platform/secrets';
import { throttle } from '../platform/throttle';
import { audit } from './audit';
import { letterJob, reachableContacts } from './auth/contacts';
import { endAllSessions, newcomerOf, tokensOf } from './auth/sessions';
import {
  addMember,
  assertRoleAllowed,
  dropSockets,
  memberById,
  updateMember,
} from './members/directory';

const LIFETIME_MS = 7 * DAY;
const MAX_ATTEMPTS_PER_HOUR = 20;
const createCodeError = () => invalid('code', 'people.badInvite');

type Account = Awaited<ReturnType<typeof newcomerOf>>['account'];

/** A rehire or a lost contact. The old contacts are told, in case it is neither. */
async function joinRecord(ctx: Context, memberId: string, role: Role, account: Account) {
  const member = await memberById(ctx, memberId);
  const hadAccount = member.accountId !== null || member.status === 'left';
  await updateMember(ctx, memberId, {
    ...account,
    status: 'active',
    // Someone still employed keeps their role, which may have changed since the invite.
    role: member.status === 'left' ? role : member.role,
    rejoinedAt: hadAccount ? ctx.now : null,
  });
  if (!hadAccount) return;

  if (member.accountId && member.accountId !== account.accountId)
    await endAllSessions(ctx, member.accountId);
  dropSockets(ctx, memberId);
  await audit({ ...ctx, me: member }, 'audit.rejoined');
  const t = translator(member.language);
  const text = t('auth.rejoinedText', { company: ctx.company.name });
  for (const to of reachableContacts(ctx.runtime, member)) {
    await enqueue(ctx, letterJob, { to, subject: t('auth.accessSubject'), text });
  }
}

async function redeemInvite(ctx: Context, caller: Caller, codeHash: string) {
  const { session, account } = await newcomerOf(ctx, caller.claims);
  const invite = await ctx.db
    .deleteFrom('invites')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', ctx.now)
    .returning(['name', 'role', 'memberId'])
    .executeTakeFirst();
  if (!invite) throw createCodeError();
  const { name, role, memberId } = invite;
  if (memberId) await joinRecord(ctx, memberId, role, account);
  else await addMember(ctx, { ...account, name, role, language: caller.language });
  ctx.live.changed('members', 'invites');
  return tokensOf(ctx, session);
}

/** An unused code for a record would let its holder take the record over, or rehire a leaver. */
export async function revokeInvitesOfMember(ctx: Context, memberId: string): Promise<void> {
  await ctx.db.deleteFrom('invites').where('memberId', '=', memberId).execute();
  ctx.live.changed('invites');
}

export const inviteHandlers: Handlers<typeof inviteRoutes> = {
  async create(ctx, input) {
    if (input.memberId) {
      await memberById(ctx, input.memberId);
      await revokeInvitesOfMember(ctx, input.memberId);
    }
    await assertRoleAllowed(ctx, input.role);
    const code = randomCode(10);
    const invite = await ctx.db
      .insertInto('invites')
      .values({
        ...input,
        codeHash: ctx.runtime.secrets.hash('invite', code),
        expiresAt: plus(ctx.now, LIFETIME_MS),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await audit(ctx, 'audit.invited', { name: input.name, role: `people.role.${input.role}` });
    return { ...invite, code: `${code.slice(0, 5)}-${code.slice(5)}` };
  },

  list: ({ db, now }, input) =>
    page(
      db.selectFrom('invites').selectAll().where('expiresAt', '>', now),
      ['invites.expiresAt', 'desc'],
      input,
    ),

  revoke: ({ db }, { inviteId }) =>
    found(db.deleteFrom('invites').where('id', '=', inviteId).returning('id')),

  async accept({ runtime, caller }, { code }) {
    await throttle(runtime, `invites of ${caller.claims?.sub}`, MAX_ATTEMPTS_PER_HOUR, HOUR);
    const codeHash = runtime.secrets.hash('invite', code);
    const { rows } = await outsideCompany(runtime, ({ db }) =>
      sql<{ id: string | null }>`select company_of_invite(${codeHash}) as id`.execute(db),
    );
    if (!rows[0]?.id) throw createCodeError();
    return inCompany(runtime, rows[0].id, (ctx) => redeemInvite(ctx, caller, codeHash));
  },
};
