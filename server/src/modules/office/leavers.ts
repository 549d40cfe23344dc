import type { MemberContext } from '../../platform/context';
import { reassignApprovals } from '../approvals/assignment';
import { withdrawLeaverRequests } from '../approvals/workflow';

export async function reassignOfficeWork(ctx: MemberContext, leaverId: string): Promise<void> {
  await withdrawLeaverRequests(ctx, leaverId);
  await reassignApprovals(ctx, leaverId);
}
