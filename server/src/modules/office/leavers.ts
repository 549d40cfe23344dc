import type { MemberContext } from '../../platform/context';
import { reassignApprovals } from '../approvals/assignment';
import { withdrawLeaverRequests } from '../approvals/workflow';
import { reassignFeedback } from '../feedback';
import { reassignInspections } from '../inspections/planning';
import { reassignIssues } from '../issues/lifecycle';
import { reassignAppeals } from '../scoring/appeals';

export async function reassignOfficeWork(ctx: MemberContext, leaverId: string): Promise<void> {
  await withdrawLeaverRequests(ctx, leaverId);
  await reassignApprovals(ctx, leaverId);
  await reassignAppeals(ctx, leaverId);
  await reassignFeedback(ctx, leaverId);
  await reassignInspections(ctx, leaverId);
  await reassignIssues(ctx, leaverId);
}
