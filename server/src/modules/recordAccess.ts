import { id } from '@watchround/core/fields';
import { activeResponderStates } from '@watchround/core/routes/emergencies';
import { sql, type RawBuilder } from 'kysely';
import { oversees, type MemberContext } from '../platform/context';
import { selectVisibleIssues } from './issues/group';

/** A condition on a table's rows, true for those that the caller may open. */
type Visibility = (ctx: MemberContext) => RawBuilder<boolean>;

export const isIncidentVisible: Visibility = (ctx) =>
  oversees(ctx)
    ? sql`true`
    : sql`(reporter_id = ${ctx.me.id}
        or exists (select from tasks where source_id = incidents.id and assignee_id = ${ctx.me.id}))`;

const isActiveResponder: Visibility = (
  ctx,
) => sql`exists (select from emergency_responders where emergency_id = emergencies.id
        and member_id = ${ctx.me.id} and state = any(${activeResponderStates}))`;

const isIssueVisible: Visibility = (ctx) =>
  sql`id in ${selectVisibleIssues(ctx).clearSelect().select('issues.id')}`;

/** Until it is submitted, only its inspector and the admins see an inspection, so no post is warned. */
export const isInspectionVisible: Visibility = (ctx) => {
  const { me } = ctx;
  if (me.role === 'admin') return sql`true`;
  return oversees(ctx)
    ? sql`(inspector_id = ${me.id} or inspected_at is not null)`
    : sql`(${me.id} in (inspector_id, owner_id) or ${me.id} = any(guard_ids))`;
};

const isMeetingVisible: Visibility = ({ me }) =>
  sql`exists (select from meeting_invitations where meeting_id = meetings.id and member_id = ${me.id})`;

/** The subject of feedback sees it only as the company's sole reviewer. */
export const isFeedbackVisible: Visibility = (ctx) =>
  oversees(ctx)
    ? sql`(member_id <> ${ctx.me.id} or reviewer_id = ${ctx.me.id})`
    : sql`author_id = ${ctx.me.id}`;

/** By the first segment of a link, which is also the table's name. */
const rulesByTable = new Map([
  ['incidents', { isVisible: isIncidentVisible, limitsOverseers: false }],
  ['emergencies', { isVisible: isActiveResponder, limitsOverseers: false }],
  ['issues', { isVisible: isIssueVisible, limitsOverseers: false }],
  ['inspections', { isVisible: isInspectionVisible, limitsOverseers: true }],
  ['meetings', { isVisible: isMeetingVisible, limitsOverseers: true }],
  ['feedback', { isVisible: isFeedbackVisible, limitsOverseers: true }],
]);

/** Whether the caller may open a screen such as `/issues/<id>`. Unlisted kinds need an overseer. */
export async function canOpenLink(ctx: MemberContext, link: string): Promise<boolean> {
  const [, table = '', recordId] = link.split('/');
  const rule = rulesByTable.get(table);
  if (oversees(ctx) && !rule?.limitsOverseers) return true;
  if (!rule || !id.safeParse(recordId).success) return false;
  const query = sql`select from ${sql.table(table)} where id = ${recordId} and ${rule.isVisible(ctx)}`;
  return (await query.execute(ctx.db)).rows.length > 0;
}
