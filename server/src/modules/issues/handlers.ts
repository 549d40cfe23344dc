import type { issueRoutes } from '@watchround/core/routes/issues';
import { sql } from 'kysely';
import { getToday } from '../../platform/companyTime';
import { oversees, type MemberContext } from '../../platform/context';
import { contains } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { conflict, forbidden, found } from '../../platform/refusal';
import { listHistory } from '../history';
import { redactSourceLink } from '../office/sources';
import { canManageIssue, listGroup, selectVisibleIssues, type IssueRow } from './group';
import { changeIssue, createIssue, editIssue, reopenIssue, resolveIssue } from './lifecycle';
import { getIssueStatistics } from './statistics';

function selectNamedIssues(ctx: MemberContext) {
  const unreadCount = sql<number>`(
    select count(*) from issue_members reader
      join issue_posts unread on unread.issue_id = reader.issue_id and unread.seq > reader.read_seq
    where reader.issue_id = issues.id and reader.member_id = ${ctx.me.id}
      and unread.author_id <> reader.member_id)`;
  return selectVisibleIssues(ctx)
    .innerJoin('members', 'members.id', 'ownerId')
    .leftJoin('posts', 'posts.id', 'issues.postId')
    .select(['members.name as ownerName', 'posts.name as postName', unreadCount.as('unreadCount')]);
}

async function lockManagedIssue(ctx: MemberContext, issueId: string): Promise<IssueRow> {
  const issue = await found(selectVisibleIssues(ctx).where('id', '=', issueId).forUpdate());
  if (!canManageIssue(ctx, issue)) throw forbidden();
  return issue;
}

const createStateError = ({ state }: IssueRow) =>
  conflict('office.stateChanged', { state: `issues.state.${state}` });

export const issueHandlers: Handlers<typeof issueRoutes> = {
  getStatistics: getIssueStatistics,

  list(ctx, filter) {
    let query = selectNamedIssues(ctx)
      .where('state', '=', filter.state)
      .where(contains(['issues.title', 'issues.description'], filter.search));
    if (filter.priority) query = query.where('priority', '=', filter.priority);
    if (filter.postId) query = query.where('issues.postId', '=', filter.postId);
    if (filter.mine) query = query.where('ownerId', '=', ctx.me.id);
    if (filter.overdue)
      query = query.where('dueOn', '<', getToday(ctx)).where('state', '!=', 'resolved');
    return filter.state === 'resolved'
      ? page(query, ['issues.resolvedAt', 'desc'], filter)
      : page(query, ['issues.dueOn', 'asc'], filter);
  },

  async get(ctx, { issueId }) {
    const issue = await found(selectNamedIssues(ctx).where('issues.id', '=', issueId));

    return {
      ...issue,
      sourceLink: await redactSourceLink(ctx, issue.sourceLink),
      members: await listGroup(ctx, issueId),
      history: await listHistory(ctx, issueId),
      canManage: canManageIssue(ctx, issue),
    };
  },

  create(ctx, details) {
    if (details.sourceId && !oversees(ctx)) throw forbidden();
    return createIssue(ctx, details);
  },

  update: async (ctx, { issueId, ...details }) =>
    editIssue(ctx, await lockManagedIssue(ctx, issueId), details),

  async setProgress(ctx, { issueId, progress }) {
    const issue = await lockManagedIssue(ctx, issueId);
    if (issue.state === 'resolved') throw createStateError(issue);
    if (issue.state === 'in_progress' && issue.progress === progress) return;
    await changeIssue(
      ctx,
      issueId,
      { state: 'in_progress', progress },
      { text: 'issues.step.progress', params: { progress } },
    );
  },

  async resolve(ctx, { issueId, result }) {
    const issue = await lockManagedIssue(ctx, issueId);
    if (issue.state === 'resolved') throw createStateError(issue);
    await resolveIssue(ctx, issue, result);
  },

  async reopen(ctx, { issueId, reason }) {
    const issue = await lockManagedIssue(ctx, issueId);
    if (issue.state !== 'resolved') throw createStateError(issue);
    await reopenIssue(ctx, issue, reason);
  },
};
