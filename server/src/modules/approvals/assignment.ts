import type { TextKey } from '@watchround/core/translate';
import type { Selectable, UpdateObject } from 'kysely';
import type { Context, MemberContext } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { found } from '../../platform/refusal';
import type { Tables } from '../../platform/tables';
import { addHistoryEntry } from '../history';
import { notify } from '../inbox';
import { memberById } from '../members/directory';
import { canReview, chooseReviewer } from '../office/reviewers';

export type ApprovalRow = Selectable<Tables['approvals']>;

export const listPartyIds = ({ requesterId, colleagueId }: ApprovalRow): string[] =>
  colleagueId ? [requesterId, colleagueId] : [requesterId];

const listEarlierDeciderIds = ({ steps }: ApprovalRow) => steps.map((step) => step.deciderId);

export async function canDecide(ctx: MemberContext, approval: ApprovalRow): Promise<boolean> {
  if (approval.state !== 'pending') return false;
  if (approval.steps[approval.stepIndex]!.role === 'colleague')
    return approval.approverId === ctx.me.id;
  if (approval.approverId !== ctx.me.id && listEarlierDeciderIds(approval).includes(ctx.me.id))
    return false;
  return canReview(ctx, approval.approverId, listPartyIds(approval));
}

export function updateApproval(
  ctx: Context,
  approval: ApprovalRow,
  changes: UpdateObject<Tables, 'approvals'>,
): Promise<ApprovalRow> {
  ctx.live.changed('approvals');
  ctx.live.involve(...listPartyIds(approval));
  if (approval.approverId) ctx.live.involve(approval.approverId);
  return found(
    ctx.db.updateTable('approvals').set(changes).where('id', '=', approval.id).returningAll(),
  );
}

export async function notifyOfApproval(
  ctx: Context,
  approval: ApprovalRow,
  memberId: string,
  text: TextKey,
): Promise<void> {
  const { name } = await memberById(ctx, approval.requesterId);
  const params = { name, kind: `approvals.kind.${approval.kind}` };
  await notify(ctx, [memberId], { text, params, link: `/requests/${approval.id}` });
}

function chooseApprover(ctx: Context, approval: ApprovalRow) {
  const { role, approverId } = approval.steps[approval.stepIndex]!;
  if (role === 'colleague') return memberById(ctx, approverId!);
  return chooseReviewer(ctx, {
    role,
    preferredId: approval.approverId ?? approverId,
    partyIds: listPartyIds(approval),
    earlierIds: listEarlierDeciderIds(approval),
  });
}

/** Gives the current step an approver. One who is assigned and still available is kept. */
export async function assignApprover(ctx: Context, approval: ApprovalRow): Promise<string> {
  const { id, name } = await chooseApprover(ctx, approval);
  if (id === approval.approverId) return id;
  await updateApproval(ctx, approval, { approverId: id, remindedAt: null });
  await addHistoryEntry(ctx, approval.id, {
    text: 'approvals.step.assigned',
    params: { name },
    actorId: null,
  });
  await notifyOfApproval(ctx, approval, id, 'approvals.notice.assigned');
  return id;
}

export async function reassignApprovals(ctx: Context, approverId: string): Promise<void> {
  const approvals = await ctx.db
    .selectFrom('approvals')
    .selectAll()
    .where('approverId', '=', approverId)
    .forUpdate()
    .execute();
  for (const approval of approvals) await assignApprover(ctx, approval);
}

export const leaveStartJob: Job<{ memberId: string }> = {
  name: 'approvals.leaveStart',
  run: (job, { memberId }) => job.transact((ctx) => reassignApprovals(ctx, memberId)),
};
