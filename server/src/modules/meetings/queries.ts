import type { Meeting } from '@watchround/core/routes/meetings';
import { isTaskOpen } from '@watchround/core/routes/tasks';
import type { Selectable } from 'kysely';
import type { Context, MemberContext } from '../../platform/context';
import { conflict, forbidden, found } from '../../platform/refusal';
import type { Tables } from '../../platform/tables';
import { attachmentsOf } from '../media/attachments';
import { redactSourceLink } from '../office/sources';
import { listAttendance } from '../rooms/rooms';
import { listTasksOfSources } from '../tasks';

export type MeetingRow = Selectable<Tables['meetings']>;

/** The meetings that `memberId` is invited to. A host is an invitee too. */
export const selectMeetingsOfMember = ({ db }: Context, memberId: string) =>
  db
    .selectFrom('meetings')
    .innerJoin('meetingInvitations', 'meetingId', 'meetings.id')
    .where('memberId', '=', memberId)
    .selectAll('meetings')
    .select('response')
    .select((eb) =>
      eb
        .selectFrom('members')
        .select('name')
        .whereRef('members.id', '=', 'hostId')
        .$asScalar()
        .$notNull()
        .as('hostName'),
    );

const selectOwnMeeting = (ctx: MemberContext, meetingId: string) =>
  selectMeetingsOfMember(ctx, ctx.me.id).where('meetings.id', '=', meetingId);

export const getOwnMeeting = (ctx: MemberContext, meetingId: string) =>
  found(selectOwnMeeting(ctx, meetingId));

export const selectSeries = ({ db }: Context, { seriesId }: MeetingRow) =>
  db.selectFrom('meetings').selectAll().where('seriesId', '=', seriesId).orderBy('seriesIndex');

export const listInvitees = ({ db }: Context, meetingId: string) =>
  db
    .selectFrom('meetingInvitations')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['members.id', 'name', 'response'])
    .where('meetingId', '=', meetingId)
    .orderBy('name')
    .execute();

/** Makes the transaction's changed topics reach the invitees' open screens, and returns their ids. */
export async function involveInvitees(ctx: Context, meetingId: string): Promise<string[]> {
  const inviteeIds = (await listInvitees(ctx, meetingId)).map(({ id }) => id);
  ctx.live.involve(...inviteeIds);
  return inviteeIds;
}

export async function lockHostedMeeting(
  ctx: MemberContext,
  meetingId: string,
): Promise<MeetingRow> {
  const meeting = await found(selectOwnMeeting(ctx, meetingId).forNoKeyUpdate('meetings'));
  if (meeting.hostId !== ctx.me.id) throw forbidden('meetings.hostOnly');
  return meeting;
}

export function assertScheduled({ state }: MeetingRow): void {
  if (state !== 'scheduled') throw conflict(`meetings.already.${state}`);
}

/** The invitations that await the caller's response, earliest first. A weekly series counts once. */
export function listPendingInvitations(ctx: MemberContext) {
  const firstOfEachSeries = selectMeetingsOfMember(ctx, ctx.me.id)
    .where('response', '=', 'pending')
    .where('state', '=', 'scheduled')
    .distinctOn('seriesId')
    .orderBy('seriesId')
    .orderBy('seriesIndex');
  return ctx.db
    .selectFrom(firstOfEachSeries.as('invitations'))
    .select(['id', 'title', 'startsAt', 'hostName'])
    .orderBy('startsAt')
    .execute();
}

export async function getMeetingDetails(ctx: MemberContext, meetingId: string): Promise<Meeting> {
  const meeting = await getOwnMeeting(ctx, meetingId);
  const earlierMeetings = await selectSeries(ctx, meeting)
    .where('seriesIndex', '<', meeting.seriesIndex)
    .execute();
  const earlierTasks = await listTasksOfSources(
    ctx,
    earlierMeetings.map(({ id }) => id),
  );
  const fileNames = new Map(meeting.files.map(({ fileId, name }) => [fileId, name]));
  const attachments = await attachmentsOf(ctx, [...fileNames.keys()]);
  return {
    ...meeting,
    sourceLink: await redactSourceLink(ctx, meeting.sourceLink),
    files: attachments.map((file) => ({ ...file, name: fileNames.get(file.id)! })),
    invitees: await listInvitees(ctx, meetingId),
    attendance: await listAttendance(ctx, meetingId),
    actionItems: await listTasksOfSources(ctx, [meetingId]),
    carriedActionItems: earlierTasks.filter(isTaskOpen),
  };
}
