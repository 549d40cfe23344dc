import { overseers } from '@watchround/core/roles';
import { plus } from '@watchround/core/time';
import { oversees, type Context, type MemberContext } from '../../platform/context';
import { listApprovedLeave } from '../approvals/periods';

interface ReviewerCriteria {
  /** The members who have an interest in the decision. */
  partyIds: (string | null)[];
  role?: (typeof overseers)[number];
  preferredId?: string | null;
  /** Members who decided an earlier step, and are chosen again only if no peer is available. */
  earlierIds?: (string | undefined)[];
}

const listOverseersByWorkload = ({ db }: Context) =>
  db
    .selectFrom('members')
    .select(['id', 'name', 'role'])
    .where('status', '=', 'active')
    .where('role', 'in', overseers)
    .where('accountId', 'is not', null)
    .orderBy((eb) =>
      eb
        .selectFrom('approvals')
        .select(eb.fn.countAll().as('count'))
        .whereRef('approverId', '=', 'members.id'),
    )
    .orderBy('name')
    .execute();

/** Chooses a supervisor or admin who is not a party. Returns an admin who is one only if there is no other. */
export async function chooseReviewer(
  ctx: Context,
  { partyIds, role = 'supervisor', preferredId, earlierIds = [] }: ReviewerCriteria,
): Promise<{ id: string; name: string }> {
  const members = await listOverseersByWorkload(ctx);
  const currentLeave = await listApprovedLeave(ctx, { from: ctx.now, to: plus(ctx.now, 1) });
  const preferences: ((member: (typeof members)[number]) => boolean)[] = [
    ({ id }) => !currentLeave.some(({ memberId }) => memberId === id),
    (member) => member.role === role,
    ({ id }) => id === preferredId,
    ({ id }) => !earlierIds.includes(id),
  ];
  let candidates = members.filter(({ id }) => !partyIds.includes(id));
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) candidates = candidates.filter(isPreferred);
  }
  return candidates[0] ?? members.find((member) => member.role === 'admin')!;
}

/**
 * The assigned reviewer may decide, and so may any admin who is not a party. A review that fell to
 * a party belongs to any impartial supervisor or admin as soon as the company has one.
 */
export async function canReview(
  ctx: MemberContext,
  reviewerId: string | null,
  partyIds: (string | null)[],
): Promise<boolean> {
  if (!oversees(ctx)) return false;
  const isAssigned = reviewerId === ctx.me.id;
  if (!partyIds.includes(ctx.me.id))
    return isAssigned || ctx.me.role === 'admin' || partyIds.includes(reviewerId);
  return isAssigned && partyIds.includes((await chooseReviewer(ctx, { partyIds })).id);
}
