import type { Parsed } from '@watchround/core/route';
import type { attendanceRoutes } from '@watchround/core/routes/attendance';
import { canVouch } from '@watchround/core/rules/attendance';
import { oversees, type MemberContext } from '../../platform/context';
import { conflict, forbidden, found, invalid } from '../../platform/refusal';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { chooseReviewer } from '../office/reviewers';
import { refreshShiftClockIn } from '../shifts';
import { records } from './queries';

/** Only an admin with no other supervisor or admin in the company may review their own record. */
export async function mayReviewAttendance(ctx: MemberContext, memberId: string): Promise<boolean> {
  if (!oversees(ctx)) return false;
  return (
    memberId !== ctx.me.id || (await chooseReviewer(ctx, { partyIds: [memberId] })).id === memberId
  );
}

export async function reviewAttendance(
  ctx: MemberContext,
  { attendanceId, decision, reason }: Parsed<typeof attendanceRoutes.review>,
): Promise<void> {
  const record = await found(
    records(ctx).where('attendance.id', '=', attendanceId).forUpdate('attendance'),
  );
  const isSelfReview = record.memberId === ctx.me.id;
  if (!(await mayReviewAttendance(ctx, record.memberId))) throw forbidden('attendance.ownRecord');
  if (!record.needsReview) throw conflict('attendance.alreadyReviewed');
  if (decision === 'vouched' && !canVouch(record.flags)) throw conflict('attendance.cannotVouch');
  if (!reason && (decision === 'rejected' || isSelfReview))
    throw invalid('reason', 'field.required');

  const { shiftId } = await ctx.db
    .updateTable('attendance')
    .set({ review: decision, reviewedFlags: record.flags, valid: decision !== 'rejected' })
    .where('id', '=', attendanceId)
    .returning('shiftId')
    .executeTakeFirstOrThrow();
  if (shiftId) await refreshShiftClockIn(ctx, shiftId);
  await addHistoryEntry(ctx, attendanceId, { text: `attendance.review.${decision}`, note: reason });
  if (isSelfReview) await addHistoryEntry(ctx, attendanceId, { text: 'approvals.selfReviewed' });
  ctx.live.involve(record.memberId);
  if (decision === 'rejected')
    await notify(ctx, [record.memberId], {
      text: 'attendance.rejectedNotice',
      params: { name: ctx.me.name },
      link: `/duty/${attendanceId}`,
    });
}
