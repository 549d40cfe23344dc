import { MAX_WAITING_PER_SOURCE, type WaitingItem } from '@watchround/core/routes/waiting';
import type { MemberContext } from '../../platform/context';

export async function listSubmissionsToReview({ db, me }: MemberContext): Promise<WaitingItem[]> {
  if (me.role !== 'admin') return [];
  const rows = await db
    .selectFrom('staffSubmissions')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['staffSubmissions.id', 'memberId', 'name', 'submittedAt'])
    .where('state', '=', 'pending')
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
