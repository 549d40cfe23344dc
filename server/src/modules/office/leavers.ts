import type { MemberContext } from '../../platform/context';
import { reassignApprovals } from '../approvals/assignment';
import { withdrawLeaverRequests } from '../approvals/workflow';
import { reassignAppeals } from '../credit/appeals';
import { reassignFeedback } from '../feedback';
import { reassignIssues } from '../issues/lifecycle';

/** For a member who is no longer a supervisor or admin. */
export async function reassignReviews(ctx: MemberContext, reviewerId: string): Promise<void> {
  await reassignApprovals(ctx, reviewerId);
  await reassignAppeals(ctx, reviewerId);
  await reassignFeedback(ctx, reviewerId);
}

export async function reassignOfficeWork(ctx: MemberContext, leaverId: string): Promise<void> {
  await withdrawLeaverRequests(ctx, leaverId);
  await reassignReviews(ctx, leaverId);
  await reassignIssues(ctx, leaverId);
}
