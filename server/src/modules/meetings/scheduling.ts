import type { Parsed } from '@watchround/core/route';
import type { MeetingDetails, meetingRoutes } from '@watchround/core/routes/meetings';
import { dayOf, instantAt, plusDays, timeOf } from '@watchround/core/time';
import type { TextKey } from '@watchround/core/translate';
import { randomUUID } from 'node:crypto';
import type { Context, MemberContext } from '../../platform/context';
import { asJson } from '../../platform/database';
import { found, invalid } from '../../platform/refusal';
import { claimMedia } from '../media/attachments';
import { createRoom } from '../rooms/rooms';
import { notifyGuests, resetResponses, resolveInviteeIds, setInvitees } from './invitations';
import { closeMeeting, enqueueMeetingJobs, getEndTime } from './lifecycle';
import { assertScheduled, lockHostedMeeting, selectSeries, type MeetingRow } from './queries';

type SeriesReference = Parsed<typeof meetingRoutes.cancel>;

/** Keeps the wall-clock time in `zone` across daylight saving changes. */
function addWeeks(instant: string, weekCount: number, zone: string): string {
  if (weekCount === 0) return instant;
  return instantAt(plusDays(dayOf(instant, zone), 7 * weekCount), timeOf(instant, zone), zone);
}

const buildColumns = (
  ctx: Context,
  { title, agenda, durationMinutes, files, startsAt }: MeetingDetails,
  weekOffset: number,
) => ({
  title,
  agenda,
  durationMinutes,
  files: asJson(files),
  startsAt: addWeeks(startsAt, weekOffset, ctx.company.timeZone),
});

function assertNotPast(ctx: Context, details: MeetingDetails): void {
  if (getEndTime(details) <= ctx.now) throw invalid('startsAt', 'meetings.inPast');
}

export async function scheduleMeeting(
  ctx: MemberContext,
  { weekCount, ...details }: Parsed<typeof meetingRoutes.schedule>,
  noticeText: TextKey = 'meetings.notice.invited',
): Promise<MeetingRow> {
  assertNotPast(ctx, details);
  const inviteeIds = await resolveInviteeIds(ctx, details);
  await claimMedia(
    ctx,
    'document',
    details.files.map(({ fileId }) => fileId),
  );
  const series = { seriesId: randomUUID(), isWeekly: weekCount > 1, hostId: ctx.me.id };
  const meetings: MeetingRow[] = [];
  for (let seriesIndex = 0; seriesIndex < weekCount; seriesIndex++) {
    const columns = {
      id: await createRoom(ctx),
      ...series,
      seriesIndex,
      ...buildColumns(ctx, details, seriesIndex),
    };
    const meeting = await found(ctx.db.insertInto('meetings').values(columns).returningAll());
    await setInvitees(ctx, meeting, inviteeIds);
    await enqueueMeetingJobs(ctx, meeting);
    meetings.push(meeting);
  }
  const firstMeeting = meetings[0]!;
  await notifyGuests(ctx, firstMeeting, inviteeIds, noticeText);
  return firstMeeting;
}

async function lockOccurrences(ctx: MemberContext, { meetingId, includesLater }: SeriesReference) {
  const meeting = await lockHostedMeeting(ctx, meetingId);
  assertScheduled(meeting);
  if (!includesLater) return { meeting, occurrences: [meeting] };
  const occurrences = await selectSeries(ctx, meeting)
    .where('seriesIndex', '>=', meeting.seriesIndex)
    .where('state', '=', 'scheduled')
    .forNoKeyUpdate()
    .execute();
  return { meeting, occurrences };
}

export async function updateMeeting(
  ctx: MemberContext,
  input: Parsed<typeof meetingRoutes.update>,
): Promise<void> {
  const { meeting, occurrences } = await lockOccurrences(ctx, input);
  if (input.startsAt !== meeting.startsAt) assertNotPast(ctx, input);
  const inviteeIds = await resolveInviteeIds(ctx, input);
  const attachedIds = meeting.files.map(({ fileId }) => fileId);
  await claimMedia(
    ctx,
    'document',
    input.files.map(({ fileId }) => fileId).filter((id) => !attachedIds.includes(id)),
  );

  const accessChanges = [];
  for (const { id, seriesIndex, revision, startsAt } of occurrences) {
    const columns = {
      ...buildColumns(ctx, input, seriesIndex - meeting.seriesIndex),
      revision: revision + 1,
    };
    const occurrence = await found(
      ctx.db.updateTable('meetings').set(columns).where('id', '=', id).returningAll(),
    );
    accessChanges.push(await setInvitees(ctx, occurrence, inviteeIds));
    if (occurrence.startsAt !== startsAt) await resetResponses(ctx, occurrence);
    await enqueueMeetingJobs(ctx, occurrence);
  }

  const addedIds = accessChanges.flatMap(({ grantedIds }) => grantedIds);
  const removedIds = accessChanges.flatMap(({ revokedIds }) => revokedIds);
  const retainedIds = inviteeIds.filter((id) => !addedIds.includes(id));
  const updatedMeeting = { ...meeting, title: input.title };
  await notifyGuests(ctx, updatedMeeting, addedIds, 'meetings.notice.invited');
  await notifyGuests(ctx, updatedMeeting, retainedIds, 'meetings.notice.changed');
  await notifyGuests(ctx, meeting, removedIds, 'meetings.notice.uninvited', '/meetings');
}

export async function cancelMeeting(ctx: MemberContext, input: SeriesReference): Promise<void> {
  const { meeting, occurrences } = await lockOccurrences(ctx, input);
  const inviteeIds: string[] = [];
  for (const occurrence of occurrences)
    inviteeIds.push(...(await closeMeeting(ctx, occurrence, 'cancelled')));
  await notifyGuests(ctx, meeting, inviteeIds, 'meetings.notice.cancelled');
}
