import type { profileRoutes } from '@watchround/core/routes/profiles';
import { DAY } from '@watchround/core/time';
import { translator } from '@watchround/core/translate';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { assertMaySee, inCompany, type Context } from '../../platform/context';
import type { Call, Handlers } from '../../platform/handlers';
import { found, Refusal } from '../../platform/refusal';
import { throttle } from '../../platform/throttle';
import { audit } from '../audit';
import { createFeedback } from '../feedback';
import { storedFile } from '../media/attachments';
import { activeMember, memberById } from '../members/directory';
import { renderPrintedCard } from './printedCard';
import { findPortraitId, loadServiceRecord } from './serviceRecord';

const MAX_DAILY_FEEDBACK_PER_PROFILE = 3;
const MAX_DAILY_FEEDBACK = 10;

const getCode = ({ db }: Context, memberId: string) =>
  found(db.selectFrom('profileCodes').select('id').where('memberId', '=', memberId));

const getMemberByCode = ({ db }: Context, profileCodeId: string) =>
  found(
    db
      .selectFrom('profileCodes')
      .innerJoin('members', 'members.id', 'memberId')
      .select(['members.id', 'name', 'status'])
      .where('profileCodes.id', '=', profileCodeId),
  );

/** Authenticates the caller in their own company, and finds the company that issued the code. */
const resolveCode = (call: Call, profileCodeId: string) =>
  call.transact(async ({ db, me, company }) => {
    const { issuerId } = await found(
      db.selectNoFrom(sql<string | null>`company_of_profile_code(${profileCodeId})`.as('issuerId')),
    );
    if (!issuerId) throw new Refusal(404, 'profiles.unknownCode');
    const viewer: { id?: string; name: string } =
      issuerId === company.id ? me : { name: `${me.name} · ${company.name}` };
    return { issuerId, viewer };
  });

export const profileHandlers: Handlers<typeof profileRoutes> = {
  get: {
    async detached(call, { profileCodeId }) {
      const { issuerId, viewer } = await resolveCode(call, profileCodeId);
      return inCompany(call.runtime, issuerId, async (ctx) => {
        const { id, name, status } = await getMemberByCode(ctx, profileCodeId);
        const isEmployed = status === 'active';
        return {
          name,
          companyName: ctx.company.name,
          canGiveFeedback: isEmployed && id !== viewer.id,
          record: isEmployed ? await loadServiceRecord(ctx, id) : null,
        };
      });
    },
  },

  giveFeedback: {
    async detached(call, { profileCodeId, ...details }) {
      const { issuerId, viewer } = await resolveCode(call, profileCodeId);
      const throttleName = `feedback by ${call.caller.claims?.sub}`;
      await throttle(
        call.runtime,
        `${throttleName} on ${profileCodeId}`,
        MAX_DAILY_FEEDBACK_PER_PROFILE,
        DAY,
      );
      await throttle(call.runtime, throttleName, MAX_DAILY_FEEDBACK, DAY);
      await inCompany(call.runtime, issuerId, async (ctx) => {
        const { id: memberId } = await getMemberByCode(ctx, profileCodeId);
        await createFeedback(ctx, { ...details, memberId, author: viewer });
      });
    },
  },

  async getCode(ctx, { memberId }) {
    assertMaySee(ctx, memberId);
    return getCode(ctx, memberId);
  },

  async replaceCode(ctx, { memberId }) {
    await audit(ctx, 'profiles.audit.replaced', { name: (await memberById(ctx, memberId)).name });
    return found(
      ctx.db
        .updateTable('profileCodes')
        .set({ id: randomUUID() })
        .where('memberId', '=', memberId)
        .returning('id'),
    );
  },

  printCard: {
    async detached(call, { memberId }) {
      const { company, holder } = await call.transact(async (ctx) => {
        const { name, role } = await activeMember(ctx, memberId);
        const { id: profileCodeId } = await getCode(ctx, memberId);
        const portraitId = await findPortraitId(ctx, memberId);
        const portrait = portraitId ? await storedFile(ctx, portraitId) : null;
        await audit(ctx, 'profiles.audit.printed', { name });
        return { company: ctx.company, holder: { name, role, profileCodeId, portrait } };
      });
      return renderPrintedCard(
        { runtime: call.runtime, company },
        translator(call.caller.language),
        holder,
      );
    },
  },
};
