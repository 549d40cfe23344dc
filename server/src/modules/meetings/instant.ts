import { id } from '@watchround/core/fields';
import type { Parsed } from '@watchround/core/route';
import { meetingRoutes } from '@watchround/core/routes/meetings';
import type { MemberContext } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { addSourceEntry } from '../office/sources';
import { canOpenLink } from '../recordAccess';
import type { MeetingRow } from './queries';
import { scheduleMeeting } from './scheduling';

const INSTANT_MEETING_MINUTES = 30;

async function linkToSource(
  ctx: MemberContext,
  meetingId: string,
  sourceLink: string,
): Promise<void> {
  const { data: sourceId } = id.safeParse(sourceLink.split('/')[2]);
  if (!sourceId || !(await canOpenLink(ctx, sourceLink))) throw notFound();
  await ctx.db.updateTable('meetings').set({ sourceLink }).where('id', '=', meetingId).execute();
  await addSourceEntry(ctx, sourceId, {
    text: 'meetings.step.started',
    link: `/meetings/${meetingId}`,
  });
}

export async function startInstantMeeting(
  ctx: MemberContext,
  { sourceLink, ...input }: Parsed<typeof meetingRoutes.startNow>,
): Promise<MeetingRow> {
  const details = meetingRoutes.schedule.input.parse({
    ...input,
    startsAt: ctx.now,
    durationMinutes: INSTANT_MEETING_MINUTES,
  });
  const meeting = await scheduleMeeting(ctx, details, 'meetings.notice.started');
  if (sourceLink) await linkToSource(ctx, meeting.id, sourceLink);
  return meeting;
}
