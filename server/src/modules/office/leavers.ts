import type { MemberContext } from '../../platform/context';

export const reassignOfficeWork: (
  ctx: MemberContext,
  leaverId: string,
) => Promise<void> = async () => {};
