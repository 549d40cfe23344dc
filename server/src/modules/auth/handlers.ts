import type { authRoutes } from '@watchround/core/routes/auth';
import { translator } from '@watchround/core/translate';
import { outsideCompany, type MemberContext, type Scope } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { enqueue } from '../../platform/jobs';
import { invalid, unauthorised } from '../../platform/refusal';
import { audit } from '../audit';
import { memberById, updateMember } from '../members/directory';
import { sendCode, spendCode } from './codes';
import { letterJob, reachableContacts, readContact, type Contact } from './contacts';
import { endSession, membershipOf, rotateSession, startSession } from './sessions';

const PURPOSE = 'sign-in';

function accountFor({ db, now }: Scope, { kind, value }: Contact) {
  return db
    .insertInto('accounts')
    .values({ [kind]: value, createdAt: now })
    .onConflict((row) => row.column(kind).doUpdateSet({ [kind]: value }))
    .returning('id')
    .executeTakeFirstOrThrow();
}

async function adoptContact(ctx: MemberContext, { kind, value }: Contact): Promise<void> {
  const member = await memberById(ctx, ctx.me.id);
  const holder = await ctx.db
    .selectFrom('accounts')
    .select('id')
    .where(kind, '=', value)
    .executeTakeFirst();
  if (holder?.id === member.accountId) return;
  if (holder) {
    if (await membershipOf(ctx, holder.id)) throw invalid('contact', 'auth.contactTaken');
    // An account in no company holds nothing but this contact, which its owner has just proved.
    await ctx.db.deleteFrom('accounts').where('id', '=', holder.id).execute();
  }
  await ctx.db
    .updateTable('accounts')
    .set({ [kind]: value })
    .where('id', '=', member.accountId)
    .execute();
  await updateMember(ctx, member.id, { [kind]: value });
  await audit(ctx, 'audit.contactChanged');
  const t = translator(member.language);
  for (const to of reachableContacts(ctx.runtime, member)) {
    await enqueue(ctx, letterJob, {
      to,
      subject: t('auth.accessSubject'),
      text: t('auth.contactChangedText'),
    });
  }
}

export const authHandlers: Handlers<typeof authRoutes> = {
  options: async ({ runtime }) => ({ sms: runtime.sms !== null }),

  requestCode(call, { contact }) {
    const t = translator(call.caller.language);
    return sendCode(call, PURPOSE, readContact(call.runtime, contact), (code) => ({
      subject: t('auth.codeSubject'),
      text: t('auth.codeText', { code }),
    }));
  },

  async verify(call, input) {
    const contact = readContact(call.runtime, input.contact);
    await spendCode(call, PURPOSE, contact, input.code);
    return outsideCompany(call.runtime, async (scope) =>
      startSession(scope, (await accountFor(scope, contact)).id),
    );
  },

  async refresh({ runtime }, { refreshToken }) {
    const tokens = await outsideCompany(runtime, (scope) => rotateSession(scope, refreshToken));
    if (!tokens) throw unauthorised();
    return tokens;
  },

  signOut: ({ runtime }, { refreshToken }) =>
    outsideCompany(runtime, (scope) => endSession(scope, refreshToken)),

  changeContact: {
    async detached(call, input) {
      await call.transact(async () => {});
      const contact = readContact(call.runtime, input.contact);
      await spendCode(call, PURPOSE, contact, input.code);
      await call.transact((ctx) => adoptContact(ctx, contact));
    },
  },
};
