import { getCreditEventLink } from '@watchround/core/routes/credit';
import {
  MAX_WAITING_PER_SOURCE,
  type WaitingItem,
  type waitingRoutes,
} from '@watchround/core/routes/waiting';
import { getDayDeadline } from '../../platform/companyTime';
import type { MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { listSubmissionsToReview } from '../archive/waiting';
import { listContractsToSign, listFaceChecksToVouchFor } from '../contracts/waiting';
import { selectCreditEvents } from '../credit/queries';
import { listMonthsToEvaluate } from '../evaluations/waiting';
import { listPendingInvitations } from '../meetings/queries';
import { openTaskCondition } from '../tasks';

type WaitingSource = (ctx: MemberContext) => Promise<WaitingItem[]>;

const listWaitingApprovals: WaitingSource = async ({ db, me }) => {
  const rows = await db
    .selectFrom('approvals')
    .innerJoin('members', 'members.id', 'requesterId')
    .select(['approvals.id', 'kind', 'state', 'name', 'createdAt'])
    .where((eb) =>
      eb('approverId', '=', me.id).or(eb.and({ requesterId: me.id, state: 'returned' })),
    )
    .orderBy('createdAt')
    .limit(MAX_WAITING_PER_SOURCE)
    .execute();
  return rows.map(({ id, kind, state, name, createdAt }) => ({
    id,
    text: state === 'returned' ? 'waiting.returnedApproval' : 'waiting.approval',
    params: { name, kind: `approvals.kind.${kind}` },
    link: `/requests/${id}`,
    at: createdAt,
    hasDeadline: false,
  }));
};

const listWaitingAppeals: WaitingSource = async (ctx) => {
  const rows = await selectCreditEvents(ctx)
    .select('respondedAt')
    .where('state', '=', 'appealed')
    .where('reviewerId', '=', ctx.me.id)
    .orderBy('respondedAt')
    .limit(MAX_WAITING_PER_SOURCE)
    .execute();
  return rows.map(({ id, memberName, respondedAt }) => ({
    id,
    text: 'waiting.appeal',
    params: { name: memberName },
    link: `/rewards/${id}`,
    at: respondedAt!,
    hasDeadline: false,
  }));
};

const listUnacknowledgedCredit: WaitingSource = async (ctx) => {
  const rows = await selectCreditEvents(ctx)
    .where('memberId', '=', ctx.me.id)
    .where('issuerId', 'is not', null)
    .where('state', 'is', null)
    .orderBy('at')
    .limit(MAX_WAITING_PER_SOURCE)
    .execute();
  return rows.map(({ id, kind, at }) => ({
    id,
    text: 'waiting.creditEntry',
    params: { kind: `credit.kind.${kind}` },
    link: getCreditEventLink(id),
    at,
    hasDeadline: false,
  }));
};

const listWaitingFeedback: WaitingSource = async ({ db, me }) => {
  const rows = await db
    .selectFrom('feedback')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['feedback.id', 'name', 'createdAt'])
    .where('state', '=', 'pending')
    .where('reviewerId', '=', me.id)
    .orderBy('createdAt')
    .limit(MAX_WAITING_PER_SOURCE)
    .execute();
  return rows.map(({ id, name, createdAt }) => ({
    id,
    text: 'waiting.feedback',
    params: { name },
    link: `/feedback/${id}`,
    at: createdAt,
    hasDeadline: false,
  }));
};

const listWaitingRewards: WaitingSource = async ({ db, me }) => {
  if (me.role !== 'admin') return [];
  const rows = await db
    .selectFrom('evaluations')
    .distinctOn('month')
    .select(({ fn }) => [
      'id',
      'month',
      'publishedAt',
      fn
        .countAll<number>()
        .over((window) => window.partitionBy('month'))
        .as('count'),
    ])
    .where('reward', '=', 'proposed')
    .where('memberId', '!=', me.id)
    .execute();
  return rows.map(({ id, month, publishedAt, count }) => ({
    id,
    text: 'waiting.rewards',
    params: { count },
    link: `/evaluations?month=${month}`,
    at: publishedAt!,
    hasDeadline: false,
  }));
};

const listWaitingInspections: WaitingSource = async (ctx) => {
  const rows = await ctx.db
    .selectFrom('inspections')
    .innerJoin('posts', 'posts.id', 'postId')
    .select(['inspections.id', 'name', 'plannedOn', 'parentId'])
    .where('inspectorId', '=', ctx.me.id)
    .where('state', '=', 'planned')
    .orderBy('plannedOn')
    .limit(MAX_WAITING_PER_SOURCE)
    .execute();
  return rows.map(({ id, name, plannedOn, parentId }) => ({
    id,
    text: parentId ? 'waiting.recheck' : 'waiting.inspection',
    params: { post: name },
    link: `/inspections/${id}`,
    at: getDayDeadline(ctx, plannedOn),
    hasDeadline: true,
  }));
};

const listWaitingIssues: WaitingSource = async (ctx) => {
  const rows = await ctx.db
    .selectFrom('issues')
    .select(['id', 'title', 'dueOn'])
    .where('ownerId', '=', ctx.me.id)
    .where('state', '!=', 'resolved')
    .orderBy('dueOn')
    .limit(MAX_WAITING_PER_SOURCE)
    .execute();
  return rows.map(({ id, title, dueOn }) => ({
    id,
    text: 'waiting.issue',
    params: { title },
    link: `/issues/${id}`,
    at: getDayDeadline(ctx, dueOn),
    hasDeadline: true,
  }));
};

const listWaitingInvitations: WaitingSource = async (ctx) =>
  (await listPendingInvitations(ctx)).map(({ id, title, startsAt }) => ({
    id,
    text: 'waiting.invitation',
    params: { title },
    link: `/meetings/${id}`,
    at: startsAt,
    hasDeadline: true,
  }));

const listWaitingTasks: WaitingSource = async ({ db, me }) => {
  const rows = await db
    .selectFrom('tasks')
    .select(['id', 'title', 'dueAt'])
    .where('assigneeId', '=', me.id)
    .where(openTaskCondition)
    .orderBy('dueAt')
    .limit(MAX_WAITING_PER_SOURCE)
    .execute();
  return rows.map(({ id, title, dueAt }) => ({
    id,
    text: 'waiting.task',
    params: { title },
    link: `/tasks/${id}`,
    at: dueAt,
    hasDeadline: true,
  }));
};

/** A new source also needs its topic in the `reads` of `waitingRoutes.list`. */
const sources: WaitingSource[] = [
  listWaitingApprovals,
  listWaitingAppeals,
  listUnacknowledgedCredit,
  listWaitingFeedback,
  listMonthsToEvaluate,
  listWaitingRewards,
  listWaitingInspections,
  listWaitingIssues,
  listWaitingTasks,
  listWaitingInvitations,
  listSubmissionsToReview,
  listContractsToSign,
  listFaceChecksToVouchFor,
];

export const waitingHandlers: Handlers<typeof waitingRoutes> = {
  async list(ctx) {
    const items: WaitingItem[] = [];
    for (const listItems of sources) items.push(...(await listItems(ctx)));
    return items.sort((a, b) => a.at.localeCompare(b.at));
  },
};
