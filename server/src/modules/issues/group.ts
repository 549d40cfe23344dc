import type { TextKey } from '@watchround/core/translate';
import type { Selectable } from 'kysely';
import { oversees, type Context, type MemberContext } from '../../platform/context';
import { found } from '../../platform/refusal';
import type { Tables } from '../../platform/tables';
import { notify } from '../inbox';

export type IssueRow = Selectable<Tables['issues']>;

export const selectVisibleIssues = (ctx: MemberContext) =>
  ctx.db
    .selectFrom('issues')
    .selectAll('issues')
    .$if(!oversees(ctx), (query) =>
      query.where(
        'issues.id',
        'in',
        ctx.db.selectFrom('issueMembers').select('issueId').where('memberId', '=', ctx.me.id),
      ),
    );

export const getVisibleIssue = (ctx: MemberContext, issueId: string): Promise<IssueRow> =>
  found(selectVisibleIssues(ctx).where('id', '=', issueId));

/** Does not check that the caller may see the issue. */
export const lockIssue = ({ db }: Context, issueId: string): Promise<IssueRow> =>
  found(db.selectFrom('issues').selectAll().where('id', '=', issueId).forUpdate());

export const canManageIssue = (ctx: MemberContext, { ownerId, creatorId }: IssueRow): boolean =>
  oversees(ctx) || [ownerId, creatorId].includes(ctx.me.id);

export const listGroup = ({ db }: Context, issueId: string) =>
  db
    .selectFrom('issueMembers')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['id', 'name'])
    .where('issueId', '=', issueId)
    .where('status', '=', 'active')
    .orderBy('name')
    .execute();

/** Refreshes the group's open screens, and returns its member ids. */
export async function announceToGroup(ctx: Context, issueId: string): Promise<string[]> {
  const memberIds = (await listGroup(ctx, issueId)).map(({ id }) => id);
  ctx.live.changed('issues');
  ctx.live.involve(...memberIds);
  return memberIds;
}

/** Returns the ids that were not in the group yet. */
export async function addToGroup(
  { db }: Context,
  issueId: string,
  memberIds: string[],
): Promise<string[]> {
  const rows = await db
    .insertInto('issueMembers')
    .values(memberIds.map((memberId) => ({ issueId, memberId })))
    .onConflict((row) => row.doNothing())
    .returning('memberId')
    .execute();
  return rows.map(({ memberId }) => memberId);
}

/** Notifies `memberIds`, except the caller. */
export const notifyOfIssue = (
  ctx: MemberContext,
  issue: IssueRow,
  memberIds: string[],
  text: TextKey,
  link = `/issues/${issue.id}`,
): Promise<void> =>
  notify(
    ctx,
    memberIds.filter((id) => id !== ctx.me.id),
    { text, params: { title: issue.title, name: ctx.me.name }, link },
  );
