import { MINUTE, plus } from '@watchround/core/time';
import type { Context } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { notify } from '../inbox';
import { endRoom, listLiveConnections } from '../rooms/rooms';
import { involveInvitees, listInvitees, type MeetingRow } from './queries';

const REMINDER_LEAD_MS = 15 * MINUTE;
/** How long after its planned end an empty meeting closes. */
const CLOSE_DELAY_MS = 30 * MINUTE;

type MeetingRevision = Pick<MeetingRow, 'id' | 'revision'>;

export const getEndTime = (meeting: Pick<MeetingRow, 'startsAt' | 'durationMinutes'>): string =>
  plus(meeting.startsAt, meeting.durationMinutes * MINUTE);

/** Returns the invitees' ids. */
export async function closeMeeting(
  ctx: Context,
  meeting: MeetingRow,
  state: 'ended' | 'cancelled',
): Promise<string[]> {
  await ctx.db
    .updateTable('meetings')
    .set({ state, revision: meeting.revision + 1 })
    .where('id', '=', meeting.id)
    .execute();
  await endRoom(ctx, meeting.id, 'ended');
  ctx.live.changed('meetings');
  return involveInvitees(ctx, meeting.id);
}

/** Finds nothing once the meeting has been edited or closed, which makes its older jobs no-ops. */
const lockRevision = ({ db }: Context, { id, revision }: MeetingRevision) =>
  db
    .selectFrom('meetings')
    .selectAll()
    .where('id', '=', id)
    .where('revision', '=', revision)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const remindInviteesJob: Job<MeetingRevision> = {
  name: 'meetings.remind',
  run: (job, payload) =>
    job.transact(async (ctx) => {
      const meeting = await lockRevision(ctx, payload);
      if (!meeting || getEndTime(meeting) <= ctx.now) return;
      const invitees = (await listInvitees(ctx, meeting.id)).filter(
        ({ response }) => response !== 'declined',
      );
      await notify(
        ctx,
        invitees.map(({ id }) => id),
        {
          text: 'meetings.notice.reminder',
          params: { title: meeting.title },
          link: `/meetings/${meeting.id}`,
        },
      );
    }),
};

export const closeEmptyMeetingJob: Job<MeetingRevision> = {
  name: 'meetings.closeEmpty',
  run: (job, payload) =>
    job.transact(async (ctx) => {
      const meeting = await lockRevision(ctx, payload);
      if (!meeting) return;
      const connections = await listLiveConnections(ctx, { roomId: meeting.id });
      if (connections.length === 0) await closeMeeting(ctx, meeting, 'ended');
      else await enqueue(ctx, closeEmptyMeetingJob, payload, { at: plus(ctx.now, CLOSE_DELAY_MS) });
    }),
};

export async function enqueueMeetingJobs(ctx: Context, meeting: MeetingRow): Promise<void> {
  const payload = { id: meeting.id, revision: meeting.revision };
  const remindAt = plus(meeting.startsAt, -REMINDER_LEAD_MS);
  if (remindAt > ctx.now) await enqueue(ctx, remindInviteesJob, payload, { at: remindAt });
  await enqueue(ctx, closeEmptyMeetingJob, payload, {
    at: plus(getEndTime(meeting), CLOSE_DELAY_MS),
  });
}
