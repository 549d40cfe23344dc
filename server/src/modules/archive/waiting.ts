import { MAX_WAITING_PER_SOURCE, type WaitingItem } from '@watchround/core/routes/waiting';
import type { MemberContext } from '../../platform/context';
import { listOtherAdminIds } from './submissions';

export async function listSubmissionsToReview(ctx: MemberContext): Promise<WaitingItem[]> {
  if (ctx.me.role !== 'admin') return [];
  const hasOtherAdmin = (await listOtherAdminIds(ctx)).length > 0;
  const rows = await ctx.db
    .selectFrom('staffSubmissions')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['staffSubmissions.id', 'memberId', 'name', 'submittedAt'])
    .where('state', '=', 'pending')
    .where('members.status', '=', 'active')
    .$if(hasOtherAdmin, (query) => query.where('memberId', '!=', ctx.me.id))
    .orderBy('submittedAt')
    .limit(MAX_WAITING_PER_SOURCE)
    .execute();
  return rows.map(({ id, memberId, name, submittedAt }) => ({
    id,
    text: 'waiting.submission',
    params: { name },
    link: `/people/${memberId}`,
    at: submittedAt,
    hasDeadline: false,
  }));
}
