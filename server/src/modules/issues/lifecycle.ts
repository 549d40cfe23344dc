import type { IssueDetails } from '@watchround/core/routes/issues';
import { between, DAY } from '@watchround/core/time';
import type { Updateable } from 'kysely';
import type { Context, MemberContext } from '../../platform/context';
import { found } from '../../platform/refusal';
import type { Tables } from '../../platform/tables';
import { addHistoryEntry, type NewHistoryEntry } from '../history';
import { activeMember, memberById } from '../members/directory';
import { chooseReviewer } from '../office/reviewers';
import { addSourceEntry } from '../office/sources';
import { postById } from '../posts';
import { addToGroup, announceToGroup, notifyOfIssue, type IssueRow } from './group';
import { scheduleReminder } from './reminders';

type NewIssue = IssueDetails & { sourceId?: string; sourceLink?: string };

async function assertReferences(
  ctx: Context,
  { ownerId, memberIds, postId }: IssueDetails,
): Promise<void> {
  for (const memberId of new Set([ownerId, ...memberIds])) await activeMember(ctx, memberId);
  if (postId) await postById(ctx, postId);
}

/** Applies `changes` with their history entry, and returns the group's member ids. */
export async function changeIssue(
  ctx: Context,
  issueId: string,
  changes: Updateable<Tables['issues']>,
  entry: NewHistoryEntry,
): Promise<string[]> {
  await ctx.db.updateTable('issues').set(changes).where('id', '=', issueId).execute();
  await addHistoryEntry(ctx, issueId, entry);
  return announceToGroup(ctx, issueId);
}

async function assignOwner(ctx: MemberContext, issue: IssueRow, ownerId: string): Promise<void> {
  const { name } = await memberById(ctx, ownerId);
  await addToGroup(ctx, issue.id, [ownerId]);
  await changeIssue(ctx, issue.id, { ownerId }, { text: 'issues.step.assigned', params: { name } });
  await notifyOfIssue(ctx, issue, [ownerId], 'issues.notice.assigned');
}

async function setGroup(ctx: MemberContext, issue: IssueRow, memberIds: string[]): Promise<void> {
  const groupIds = [issue.creatorId, issue.ownerId, ...memberIds];
  await ctx.db
    .deleteFrom('issueMembers')
    .where('issueId', '=', issue.id)
    .where('memberId', 'not in', groupIds)
    .execute();
  await notifyOfIssue(ctx, issue, await addToGroup(ctx, issue.id, groupIds), 'issues.notice.added');
}

/** The caller must have checked that the member may add to the history of `sourceId`. */
export async function createIssue(ctx: MemberContext, details: NewIssue): Promise<IssueRow> {
  await assertReferences(ctx, details);
  const { memberIds, ...columns } = details;
  const issue = await found(
    ctx.db
      .insertInto('issues')
      .values({ ...columns, creatorId: ctx.me.id, createdAt: ctx.now })
      .returningAll(),
  );
  await addHistoryEntry(ctx, issue.id, { text: 'issues.created' });
  await assignOwner(ctx, issue, issue.ownerId);
  await setGroup(ctx, issue, memberIds);
  await scheduleReminder(ctx, issue.id, issue.dueOn);
  if (issue.sourceId)
    await addSourceEntry(ctx, issue.sourceId, {
      text: 'issues.step.linked',
      params: { title: issue.title },
      link: `/issues/${issue.id}`,
    });

  return issue;
}

export async function editIssue(
  ctx: MemberContext,
  issue: IssueRow,
  details: IssueDetails,
): Promise<void> {
  await assertReferences(ctx, details);
  const { memberIds, ownerId, ...columns } = details;
  const editedIssue = { ...issue, ...columns, ownerId };
  await changeIssue(ctx, issue.id, columns, { text: 'issues.step.edited' });
  if (ownerId !== issue.ownerId) await assignOwner(ctx, editedIssue, ownerId);
  await setGroup(ctx, editedIssue, memberIds);
  await changeDueDate(ctx, issue, details.dueOn);
}

export async function changeDueDate(
  ctx: MemberContext,
  issue: IssueRow,
  dueOn: string,
): Promise<void> {
  if (dueOn === issue.dueOn) return;
  await changeIssue(
    ctx,
    issue.id,
    { dueOn, remindedOn: null },
    { text: 'issues.step.dueChanged', params: { days: between(issue.dueOn, dueOn) / DAY } },
  );
  await scheduleReminder(ctx, issue.id, dueOn);
}

export async function resolveIssue(
  ctx: MemberContext,
  issue: IssueRow,
  result: string,
): Promise<void> {
  const groupIds = await changeIssue(
    ctx,
    issue.id,
    { state: 'resolved', progress: 100, result, resolvedAt: ctx.now },
    { text: 'issues.state.resolved', note: result },
  );
  await notifyOfIssue(ctx, issue, groupIds, 'issues.notice.resolved');
}

export async function reopenIssue(
  ctx: MemberContext,
  issue: IssueRow,
  reason: string,
): Promise<void> {
  const groupIds = await changeIssue(
    ctx,
    issue.id,
    { state: 'open', progress: 0, result: '', resolvedAt: null, remindedOn: null },
    { text: 'issues.step.reopened', note: reason },
  );
  await notifyOfIssue(ctx, issue, groupIds, 'issues.notice.reopened');
  await scheduleReminder(ctx, issue.id, issue.dueOn);
  if ((await memberById(ctx, issue.ownerId)).status === 'left')
    await reassignIssues(ctx, issue.ownerId);
}

export async function reassignIssues(ctx: MemberContext, leaverId: string): Promise<void> {
  const issues = await ctx.db
    .selectFrom('issues')
    .selectAll()
    .where('ownerId', '=', leaverId)
    .where('state', '!=', 'resolved')
    .forUpdate()
    .execute();
  const successor = await chooseReviewer(ctx, { partyIds: [] });
  for (const issue of issues) await assignOwner(ctx, issue, successor.id);
}
