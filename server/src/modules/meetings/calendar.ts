import type { Download } from '@watchround/core/route';
import ical, { ICalEventStatus } from 'ical-generator';
import { getAppUrl } from '../../platform/appUrl';
import type { MemberContext } from '../../platform/context';
import { getEndTime } from './lifecycle';
import { getOwnMeeting, selectMeetingsOfMember } from './queries';

/** One event per occurrence. Stable ids and rising sequence numbers let a second import update the first. */
export async function createCalendarFile(ctx: MemberContext, meetingId: string): Promise<Download> {
  const { seriesId, seriesIndex, title } = await getOwnMeeting(ctx, meetingId);
  const meetings = await selectMeetingsOfMember(ctx, ctx.me.id)
    .where('seriesId', '=', seriesId)
    .where('seriesIndex', '>=', seriesIndex)
    .orderBy('seriesIndex')
    .execute();
  const calendar = ical({
    prodId: { company: 'Watchround', product: 'Meetings' },
    events: meetings.map((meeting) => ({
      id: meeting.id,
      sequence: meeting.revision,
      stamp: ctx.now,
      start: meeting.startsAt,
      end: getEndTime(meeting),
      summary: meeting.title,
      description: meeting.agenda || null,
      url: getAppUrl(ctx.runtime, `/meetings/${meeting.id}`),
      status: meeting.state === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    })),
  });
  return {
    name: `${title}.ics`,
    contentType: 'text/calendar',
    body: Buffer.from(calendar.toString()),
  };
}
