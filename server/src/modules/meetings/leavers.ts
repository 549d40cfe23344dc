import type { MemberContext } from '../../platform/context';
import { finishCallsOfParty } from '../calls';
import { notify } from '../inbox';
import { supervisorIds } from '../members/directory';
import { withdrawInvitation } from './invitations';
import { selectMeetingsOfMember } from './queries';

/** Removes a leaver from calls and scheduled meetings, and passes those they host to a supervisor. */
export async function reassignMeetings(ctx: MemberContext, leaverId: string): Promise<void> {
  await finishCallsOfParty(ctx, leaverId);
  const meetings = await selectMeetingsOfMember(ctx, leaverId)
    .where('state', '=', 'scheduled')
    .orderBy('startsAt')
    .forNoKeyUpdate('meetings')
    .execute();
  const [successorId = ctx.me.id] = await supervisorIds(ctx);
  const notifiedSeriesIds = new Set<string>();
  for (const meeting of meetings) {
    const hostId = meeting.hostId === leaverId ? successorId : meeting.hostId;
    await ctx.db.updateTable('meetings').set({ hostId }).where('id', '=', meeting.id).execute();
    await withdrawInvitation(ctx, { ...meeting, hostId }, leaverId);
    ctx.live.changed('meetings');
    if (hostId === meeting.hostId || notifiedSeriesIds.has(meeting.seriesId)) continue;
    notifiedSeriesIds.add(meeting.seriesId);
    await notify(ctx, [hostId], {
      text: 'meetings.notice.hosting',
      params: { title: meeting.title },
      link: `/meetings/${meeting.id}`,
    });
  }
}
