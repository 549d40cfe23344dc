import type { staffSubmissionRoutes } from '@watchround/core/routes/staff';
import type { Context, MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { conflict, forbidden, found } from '../../platform/refusal';
import { audit } from '../audit';
import { digestIdNumber, storeIdDigests } from '../idNumbers';
import { notify } from '../inbox';
import { idsInRole, memberById } from '../members/directory';
import { getStaffRecord } from '../members/records';
import { lockStaffRecords, saveStaffDetails } from './staffDetails';

const findSubmission = ({ db }: Context, memberId: string) =>
  db.selectFrom('staffSubmissions').selectAll().where('memberId', '=', memberId).executeTakeFirst();

export const listOtherAdminIds = async (ctx: MemberContext): Promise<string[]> =>
  (await idsInRole(ctx, 'admin')).filter((id) => id !== ctx.me.id);

async function decideSubmission(
  ctx: MemberContext,
  submissionId: string,
  decision: { state: 'accepted' | 'rejected'; rejectionReason?: string },
) {
  await lockStaffRecords(ctx);
  const submission = await ctx.db
    .updateTable('staffSubmissions')
    .set(decision)
    .where('id', '=', submissionId)
    .where('state', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
  if (!submission) throw conflict('archive.submissionOutdated');
  const isOwn = submission.memberId === ctx.me.id;
  if (isOwn && (await listOtherAdminIds(ctx)).length > 0) throw forbidden('archive.ownSubmission');

  const { name } = await memberById(ctx, submission.memberId);
  await audit(ctx, isOwn ? 'archive.auditSelfReview' : `archive.audit.${decision.state}`, { name });
  await notify(ctx, [submission.memberId], {
    text: `archive.submission.${decision.state}`,
    params: {},
    link: '/my-details',
  });
  return submission;
}

export const staffSubmissionHandlers: Handlers<typeof staffSubmissionRoutes> = {
  getOwn: async (ctx) => ({
    record: await getStaffRecord(ctx, ctx.me.id),
    submission: (await findSubmission(ctx, ctx.me.id)) ?? null,
  }),

  async submit(ctx, input) {
    const { db, me } = ctx;
    // Uniqueness is checked on acceptance: here it would reveal a colleague's ID number.
    const digest = input.idNumber ? digestIdNumber(ctx, input.idNumber) : undefined;
    await lockStaffRecords(ctx);
    const previous = await db
      .deleteFrom('staffSubmissions')
      .where('memberId', '=', me.id)
      .returningAll()
      .executeTakeFirst();
    const pending = previous?.state === 'pending' ? previous : undefined;
    if (!pending)
      await notify(ctx, await listOtherAdminIds(ctx), {
        text: 'archive.submittedNotice',
        params: { name: me.name },
        link: `/people/${me.id}`,
      });
    return found(
      db
        .insertInto('staffSubmissions')
        .values({
          memberId: me.id,
          licenceNo: input.licenceNo || null,
          licenceExpiresOn: input.licenceExpiresOn,
          address: input.address || null,
          emergencyContact: input.emergencyContact || null,
          // The form cannot show the pending number again, so a blank field keeps it.
          idHash: digest?.hash ?? pending?.idHash,
          idLastFour: digest?.lastFour ?? pending?.idLastFour,
          submittedAt: ctx.now,
        })
        .returning('id'),
    );
  },

  async getPending(ctx, { memberId }) {
    await memberById(ctx, memberId);
    const submission = await findSubmission(ctx, memberId);
    return { submission: submission?.state === 'pending' ? submission : null };
  },

  async accept(ctx, { staffSubmissionId }) {
    const submission = await decideSubmission(ctx, staffSubmissionId, { state: 'accepted' });
    const { memberId, idHash, idLastFour } = submission;
    const record = await getStaffRecord(ctx, memberId);
    await saveStaffDetails(ctx, [
      {
        ...record,
        licenceNo: submission.licenceNo ?? record.licenceNo,
        licenceExpiresOn: submission.licenceExpiresOn ?? record.licenceExpiresOn,
        address: submission.address ?? record.address,
        emergencyContact: submission.emergencyContact ?? record.emergencyContact,
      },
    ]);
    if (idHash && idLastFour)
      await storeIdDigests(ctx, [{ memberId, hash: idHash, lastFour: idLastFour }]);
  },

  reject: (ctx, { staffSubmissionId, reason }) =>
    decideSubmission(ctx, staffSubmissionId, { state: 'rejected', rejectionReason: reason }),
};
