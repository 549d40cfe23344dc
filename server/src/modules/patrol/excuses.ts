import type { MemberContext } from '../../platform/context';
import { chooseReviewer } from '../office/reviewers';

/** A member in `beneficiaryIds` may excuse only as the admin of a company with no impartial reviewer. */
export async function mayExcuseMembers(
  ctx: MemberContext,
  beneficiaryIds: string[],
): Promise<boolean> {
  if (!beneficiaryIds.includes(ctx.me.id)) return true;
  const reviewer = await chooseReviewer(ctx, { partyIds: beneficiaryIds });
  return reviewer.id === ctx.me.id;
}
