import type { MemberContext } from '../../platform/context';

export const reassignMeetings: (
  ctx: MemberContext,
  leaverId: string,
) => Promise<void> = async () => {};
