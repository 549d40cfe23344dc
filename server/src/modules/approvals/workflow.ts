import type { Parsed } from '@watchround/core/route';
import type { ApprovalRequest, approvalRoutes } from '@watchround/core/routes/approvals';
import { between, HOUR } from '@watchround/core/time';
import type { TextKey } from '@watchround/core/translate';
import type { Context, MemberContext } from '../../platform/context';
import { asJson } from '../../platform/database';
import { enqueue } from '../../platform/jobs';
import { conflict, forbidden, found, invalid } from '../../platform/refusal';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { claimMedia } from '../media/attachments';
import { memberById, supervisorIds } from '../members/directory';
import { exchangeShifts, markShiftsUncovered, restoreUncoveredShifts } from '../shiftChanges';
import { refreshShiftClockIn } from '../shifts';
import {
  assignApprover,
  canDecide,
  leaveStartJob,
  listPartyIds,
  notifyOfApproval,
  updateApproval,
  type ApprovalRow,
} from './assignment';
import { canWithdraw, selectVisibleApprovals } from './queries';
import { prepareSubmission } from './validation';

type ApprovalKey = { approvalId: string };
type Decision = Parsed<typeof approvalRoutes.decide>;

const createStaleError = ({ state }: ApprovalRow) =>
  conflict('approvals.alreadyChanged', { state: `approvals.state.${state}` });

const lockApproval = (ctx: MemberContext, approvalId: string) =>
  selectVisibleApprovals(ctx).where('approvals.id', '=', approvalId).forUpdate();

const lockOwnApproval = (ctx: MemberContext, approvalId: string) =>
  found(lockApproval(ctx, approvalId).where('requesterId', '=', ctx.me.id));

async function startReview(ctx: MemberContext, approval: ApprovalRow, photoIds: string[]) {
  await claimMedia(ctx, 'photo', photoIds);
  await addHistoryEntry(ctx, approval.id, { text: 'approvals.step.submitted' });
  await assignApprover(ctx, approval);
}

export async function createApproval(
  ctx: MemberContext,
  { details, reason, photoIds }: ApprovalRequest,
) {
  const columns = await prepareSubmission(ctx, details);
  const approval = await found(
    ctx.db
      .insertInto('approvals')
      .values({
        ...columns,
        reason,
        mediaIds: photoIds,
        requesterId: ctx.me.id,
        createdAt: ctx.now,
      })
      .returningAll(),
  );
  await startReview(ctx, approval, photoIds);
  return approval;
}

export async function resubmitApproval(ctx: MemberContext, input: ApprovalRequest & ApprovalKey) {
  const approval = await lockOwnApproval(ctx, input.approvalId);
  if (approval.state !== 'returned') throw createStaleError(approval);
  const updated = await updateApproval(ctx, approval, {
    ...(await prepareSubmission(ctx, input.details)),
    reason: input.reason,
    mediaIds: [...approval.mediaIds, ...input.photoIds],
    version: approval.version + 1,
  });
  await startReview(ctx, updated, input.photoIds);
}

async function notifySupervisors(
  ctx: Context,
  approval: ApprovalRow,
  text: TextKey,
  count: number,
) {
  if (count === 0) return;
  const { name } = await memberById(ctx, approval.requesterId);
  await notify(ctx, await supervisorIds(ctx), {
    text,
    params: { name, count },
    link: `/requests/${approval.id}`,
  });
}

async function applyApproval(ctx: Context, approval: ApprovalRow): Promise<void> {
  const { id, details, requesterId: memberId, startsAt, endsAt } = approval;
  if (details.kind === 'correction') {
    await refreshShiftClockIn(ctx, details.shiftId);
    ctx.live.changed('attendance');
  }
  if (details.kind === 'swap')
    await exchangeShifts(
      ctx,
      { shiftId: details.shiftId, memberId },
      { shiftId: details.colleagueShiftId, memberId: details.colleagueId },
    );
  if (details.kind === 'leave') {
    const count = await markShiftsUncovered(ctx, {
      id,
      memberId,
      startsAt: startsAt!,
      endsAt: endsAt!,
    });
    await notifySupervisors(ctx, approval, 'approvals.notice.uncovered', count);
    await enqueue(ctx, leaveStartJob, { memberId }, { at: startsAt! });
  }
}

/** Returns whether the caller decides as a party, which only a company's sole reviewer may. */
async function authorizeDecision(
  ctx: MemberContext,
  approval: ApprovalRow,
  input: Decision,
): Promise<boolean> {
  if (approval.state !== 'pending' || approval.version !== input.version)
    throw createStaleError(approval);
  if (!(await canDecide(ctx, approval))) throw forbidden('approvals.ownRequest');
  const isSelfReview =
    approval.steps[approval.stepIndex]!.role !== 'colleague' &&
    listPartyIds(approval).includes(ctx.me.id);
  if (!input.comment && (isSelfReview || input.decision !== 'approved'))
    throw invalid('comment', 'approvals.commentRequired');
  return isSelfReview;
}

export async function decideApproval(ctx: MemberContext, input: Decision): Promise<void> {
  const { approvalId, decision } = input;
  const approval = await found(lockApproval(ctx, approvalId));
  const isSelfReview = await authorizeDecision(ctx, approval, input);
  await ctx.db
    .insertInto('approvalDeciders')
    .values({ approvalId, memberId: ctx.me.id })
    .onConflict((row) => row.doNothing())
    .execute();
  await addHistoryEntry(ctx, approvalId, {
    text: `approvals.state.${decision}`,
    note: input.comment,
  });

  const isApproved = decision === 'approved';
  const hasNextStep = isApproved && approval.stepIndex + 1 < approval.steps.length;
  const steps = approval.steps.map((step, index) =>
    isApproved && index === approval.stepIndex ? { ...step, deciderId: ctx.me.id } : step,
  );
  const updated = await updateApproval(ctx, approval, {
    ...(hasNextStep
      ? { stepIndex: approval.stepIndex + 1 }
      : { state: decision, decidedAt: ctx.now }),
    steps: asJson(steps),
    approverId: null,
    version: approval.version + 1,
    isSelfReviewed: isSelfReview,
  });
  if (hasNextStep) {
    await assignApprover(ctx, updated);
    return;
  }
  if (isApproved) await applyApproval(ctx, updated);
  await notifyOfApproval(ctx, updated, updated.requesterId, `approvals.notice.${decision}`);
  if (updated.colleagueId && updated.stepIndex > 0 && !isApproved)
    await notifyOfApproval(ctx, updated, updated.colleagueId, 'approvals.notice.swapStopped');
}

export async function withdrawApproval(ctx: MemberContext, { approvalId }: ApprovalKey) {
  const approval = await lockOwnApproval(ctx, approvalId);
  if (!canWithdraw(ctx, approval)) throw createStaleError(approval);
  await updateApproval(ctx, approval, { state: 'withdrawn', approverId: null });
  await addHistoryEntry(ctx, approvalId, { text: 'approvals.state.withdrawn' });
  if (approval.colleagueId && approval.state === 'pending')
    await notifyOfApproval(ctx, approval, approval.colleagueId, 'approvals.notice.swapStopped');
  if (approval.state !== 'approved') return;
  const count = await restoreUncoveredShifts(ctx, ctx.me.id, approvalId);
  await notifySupervisors(ctx, approval, 'approvals.notice.leaveWithdrawn', count);
}

export async function remindApprover(ctx: MemberContext, { approvalId }: ApprovalKey) {
  const approval = await lockOwnApproval(ctx, approvalId);
  if (approval.state !== 'pending') throw createStaleError(approval);
  if (approval.remindedAt && between(approval.remindedAt, ctx.now) < HOUR)
    throw conflict('approvals.remindedRecently');
  const approverId = await assignApprover(ctx, approval);
  await updateApproval(ctx, approval, { remindedAt: ctx.now });
  await addHistoryEntry(ctx, approvalId, { text: 'approvals.reminded' });
  await notifyOfApproval(ctx, approval, approverId, 'approvals.notice.reminder');
}

/** Closes the open leave and swaps of a leaver. Claims for money and hours are still decided. */
export async function withdrawLeaverRequests(ctx: Context, leaverId: string): Promise<void> {
  const { name } = await memberById(ctx, leaverId);
  const approvals = await ctx.db
    .selectFrom('approvals')
    .selectAll()
    .where('state', 'in', ['pending', 'returned'])
    .where('kind', 'in', ['leave', 'swap'])
    .where((eb) => eb.or({ requesterId: leaverId, colleagueId: leaverId }))
    .forUpdate()
    .execute();
  for (const approval of approvals) {
    await updateApproval(ctx, approval, { state: 'withdrawn', approverId: null });
    const message = { text: 'approvals.step.memberLeft', params: { name } } as const;
    await addHistoryEntry(ctx, approval.id, { ...message, actorId: null });
    const remainingIds = listPartyIds(approval).filter((id) => id !== leaverId);
    await notify(ctx, remainingIds, { ...message, link: `/requests/${approval.id}` });
  }
}
