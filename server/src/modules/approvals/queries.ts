import type { ApprovalFilter, FullApproval } from '@watchround/core/routes/approvals';
import type { Shift } from '@watchround/core/routes/shifts';
import { dayBounds } from '@watchround/core/time';
import { oversees, type Context, type MemberContext } from '../../platform/context';
import { contains } from '../../platform/database';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { listHistory } from '../history';
import { attachmentsOf } from '../media/attachments';
import { memberById } from '../members/directory';
import { listShiftsByIds, listShiftsStartingIn } from '../shifts';
import { canDecide, type ApprovalRow } from './assignment';
import { listRestWarnings } from './restWarnings';

const selectDecidedIds = ({ db, me }: MemberContext) =>
  db.selectFrom('approvalDeciders').select('approvalId').where('memberId', '=', me.id);

export const selectVisibleApprovals = (ctx: MemberContext) =>
  ctx.db
    .selectFrom('approvals')
    .selectAll('approvals')
    .$if(!oversees(ctx), (query) =>
      query.where((eb) =>
        eb.or({ requesterId: ctx.me.id, colleagueId: ctx.me.id, approverId: ctx.me.id }),
      ),
    );

const selectNamedApprovals = (ctx: MemberContext) =>
  selectVisibleApprovals(ctx)
    .innerJoin('members as requester', 'requester.id', 'requesterId')
    .leftJoin('members as approver', 'approver.id', 'approverId')
    .leftJoin('members as colleague', 'colleague.id', 'colleagueId')
    .select([
      'requester.name as requesterName',
      'approver.name as approverName',
      'colleague.name as colleagueName',
    ]);

export function listApprovals(
  ctx: MemberContext,
  filter: ApprovalFilter & { cursor?: string; size?: number },
) {
  const { view, search, kind, state, from, to } = filter;
  const { timeZone } = ctx.company;
  let query = selectNamedApprovals(ctx);
  if (search) {
    // A subquery, so that only the matching requests are joined to their members.
    const requesterIds = ctx.db
      .selectFrom('members')
      .select('id')
      .where(contains(['name'], search));
    query = query.where((eb) =>
      eb('requesterId', 'in', requesterIds).or(contains(['reason'], search)),
    );
  }
  if (view === 'mine') query = query.where('requesterId', '=', ctx.me.id);
  if (view === 'toDecide') query = query.where('approverId', '=', ctx.me.id);
  if (view === 'decided') query = query.where('approvals.id', 'in', selectDecidedIds(ctx));
  if (kind) query = query.where('kind', '=', kind);
  if (state) query = query.where('state', '=', state);
  if (from) query = query.where('createdAt', '>=', dayBounds(from, timeZone).from);
  if (to) query = query.where('createdAt', '<', dayBounds(to, timeZone).to);
  return page(query, ['approvals.createdAt', view === 'toDecide' ? 'asc' : 'desc'], filter);
}

export function canWithdraw(
  ctx: MemberContext,
  { requesterId, state, kind, startsAt }: ApprovalRow,
): boolean {
  const isFutureLeave = state === 'approved' && kind === 'leave' && startsAt! > ctx.now;
  return (
    requesterId === ctx.me.id && (state === 'pending' || state === 'returned' || isFutureLeave)
  );
}

async function listAffectedShifts(
  ctx: Context,
  { details, requesterId, startsAt, endsAt }: ApprovalRow,
): Promise<Shift[]> {
  if (details.kind === 'leave') return listShiftsStartingIn(ctx, requesterId, startsAt!, endsAt!);
  if (details.kind === 'swap')
    return listShiftsByIds(ctx, [details.shiftId, details.colleagueShiftId]);
  return details.kind === 'correction' ? listShiftsByIds(ctx, [details.shiftId]) : [];
}

export async function getApproval(
  ctx: MemberContext,
  { approvalId }: { approvalId: string },
): Promise<FullApproval> {
  const approval = await found(selectNamedApprovals(ctx).where('approvals.id', '=', approvalId));
  const steps: FullApproval['steps'] = [];
  for (const { role, deciderId } of approval.steps)
    steps.push({ role, deciderName: deciderId ? (await memberById(ctx, deciderId)).name : null });
  return {
    ...approval,
    steps,
    shifts: await listAffectedShifts(ctx, approval),
    restWarnings: await listRestWarnings(ctx, approval),
    media: await attachmentsOf(ctx, approval.mediaIds),
    history: await listHistory(ctx, approvalId),
    canDecide: await canDecide(ctx, approval),
    canWithdraw: canWithdraw(ctx, approval),
  };
}
