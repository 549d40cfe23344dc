import { meetingRoutes } from '@watchround/core/routes/meetings';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { notify } from '../inbox';
import { createTask } from '../tasks';
import { createCalendarFile } from './calendar';
import { startInstantMeeting } from './instant';
import { notifyGuests } from './invitations';
import {
  assertScheduled,
  getMeetingDetails,
  getOwnMeeting,
  involveInvitees,
  lockHostedMeeting,
  selectMeetingsOfMember,
} from './queries';
import { cancelMeeting, scheduleMeeting, updateMeeting } from './scheduling';

export const meetingHandlers: Handlers<typeof meetingRoutes> = {
  list: (ctx, input) =>
    page(
      selectMeetingsOfMember(ctx, ctx.me.id).where('state', input.past ? '!=' : '=', 'scheduled'),
      ['meetings.startsAt', input.past ? 'desc' : 'asc'],
      input,
    ),
  get: (ctx, { meetingId }) => getMeetingDetails(ctx, meetingId),
  exportCalendar: (ctx, { meetingId }) => createCalendarFile(ctx, meetingId),
  schedule: scheduleMeeting,
  update: updateMeeting,
  cancel: cancelMeeting,
  startNow: startInstantMeeting,

  async respond(ctx, { meetingId, response }) {
    const meeting = await getOwnMeeting(ctx, meetingId);
    assertScheduled(meeting);
    const seriesMeetingIds = ctx.db
      .selectFrom('meetings')
      .select('id')
      .where('seriesId', '=', meeting.seriesId)
      .where('state', '=', 'scheduled');
    await ctx.db
      .updateTable('meetingInvitations')
      .set({ response })
      .where('memberId', '=', ctx.me.id)
      .where('meetingId', 'in', seriesMeetingIds)
      .where((eb) => eb.or({ meetingId, response: 'pending' }))
      .execute();
    await involveInvitees(ctx, meetingId);
    if (response === 'declined' && meeting.response !== 'declined')
      await notify(ctx, [meeting.hostId], {
        text: 'meetings.notice.declined',
        params: { name: ctx.me.name, title: meeting.title },
        link: `/meetings/${meetingId}`,
      });
  },

  async saveMinutes(ctx, { meetingId, minutes }) {
    const meeting = await lockHostedMeeting(ctx, meetingId);
    await ctx.db.updateTable('meetings').set({ minutes }).where('id', '=', meetingId).execute();
    const inviteeIds = await involveInvitees(ctx, meetingId);
    if (minutes && !meeting.minutes)
      await notifyGuests(ctx, meeting, inviteeIds, 'meetings.notice.minutes');
  },

  async addActionItem(ctx, { meetingId, ...details }) {
    await lockHostedMeeting(ctx, meetingId);
    const canOpenMeeting = (await involveInvitees(ctx, meetingId)).includes(details.assigneeId);
    return createTask(ctx, {
      ...details,
      sourceId: meetingId,
      sourceLink: canOpenMeeting ? `/meetings/${meetingId}` : undefined,
    });
  },
};
