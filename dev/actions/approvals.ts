import type { Input } from '@watchround/core/route';
import { approvalRoutes } from '@watchround/core/routes/approvals';
import type { ApiClient } from '../server/apiClient';

type Request = Input<typeof approvalRoutes.create>;

/** Returns the request's id. */
export const submitRequest = async (
  member: ApiClient,
  details: Request['details'],
  options: Omit<Request, 'details'> = {},
): Promise<string> => (await member.call(approvalRoutes.create, { details, ...options })).id;

export const requestLeave = (
  member: ApiClient,
  from: string,
  to = from,
  reason = '',
): Promise<string> =>
  submitRequest(member, { kind: 'leave', leaveType: 'annual', from, to }, { reason });

/** Decides the request's current version. */
export async function decideRequest(
  approver: ApiClient,
  approvalId: string,
  decision: Input<typeof approvalRoutes.decide>['decision'] = 'approved',
  comment = '',
): Promise<void> {
  const { version } = await approver.call(approvalRoutes.get, { approvalId });
  await approver.call(approvalRoutes.decide, { approvalId, version, decision, comment });
}
