import type { meetingRoomRoutes } from '@watchround/core/routes/meetings';
import type { MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { forbidden } from '../../platform/refusal';
import { addStreamStatus, getCameraRow } from '../cameras/cameras';
import { createRoomAccess } from '../rooms/credentials';
import { listLiveConnections, muteParticipant } from '../rooms/rooms';
import { acceptInvitation, withdrawInvitation } from './invitations';
import { closeMeeting } from './lifecycle';
import { assertScheduled, getOwnMeeting, involveInvitees, lockHostedMeeting } from './queries';

/** An invitation alone opens no site camera: the caller must be in the room. */
async function findShownCamera(ctx: MemberContext, meetingId: string) {
  const { cameraId } = await getOwnMeeting(ctx, meetingId);
  const ownConnections = await listLiveConnections(ctx, {
    roomId: meetingId,
    participantId: ctx.me.id,
  });
  if (!cameraId || ownConnections.length === 0) return null;
  return { row: await getCameraRow(ctx, cameraId), viewerId: ctx.me.id };
}

export const meetingRoomHandlers: Handlers<typeof meetingRoomRoutes> = {
  async requestAccess(ctx, { meetingId }) {
    const meeting = await getOwnMeeting(ctx, meetingId);
    assertScheduled(meeting);
    if (meeting.response !== 'accepted') await acceptInvitation(ctx, meetingId);
    return createRoomAccess(ctx, meetingId, ctx.me);
  },

  async muteParticipant(ctx, { meetingId, memberId }) {
    await lockHostedMeeting(ctx, meetingId);
    await muteParticipant(ctx, meetingId, memberId);
  },

  async removeParticipant(ctx, { meetingId, memberId }) {
    const meeting = await lockHostedMeeting(ctx, meetingId);
    assertScheduled(meeting);
    if (memberId === meeting.hostId) throw forbidden();
    await withdrawInvitation(ctx, meeting, memberId);
  },

  async end(ctx, { meetingId }) {
    const meeting = await lockHostedMeeting(ctx, meetingId);
    assertScheduled(meeting);
    await closeMeeting(ctx, meeting, 'ended');
  },

  async listMessages(ctx, input) {
    await getOwnMeeting(ctx, input.meetingId);
    const messages = ctx.db
      .selectFrom('meetingMessages')
      .innerJoin('members', 'members.id', 'authorId')
      .selectAll('meetingMessages')
      .select('members.name as authorName')
      .where('meetingId', '=', input.meetingId);
    return page(messages, ['meetingMessages.seq', 'desc'], input);
  },

  async sendMessage(ctx, message) {
    assertScheduled(await getOwnMeeting(ctx, message.meetingId));
    await ctx.db
      .insertInto('meetingMessages')
      .values({ ...message, authorId: ctx.me.id, at: ctx.now })
      .onConflict((row) => row.doNothing())
      .execute();
    await involveInvitees(ctx, message.meetingId);
  },

  getCamera: {
    async detached(call, { meetingId }) {
      const shownCamera = await call.transact((ctx) => findShownCamera(ctx, meetingId));
      if (!shownCamera) return { camera: null };
      const [camera = null] = await addStreamStatus(
        call.runtime,
        [shownCamera.row],
        shownCamera.viewerId,
      );
      return { camera };
    },
  },

  async showCamera(ctx, { meetingId, cameraId }) {
    assertScheduled(await getOwnMeeting(ctx, meetingId));
    if (cameraId) await getCameraRow(ctx, cameraId);
    await ctx.db.updateTable('meetings').set({ cameraId }).where('id', '=', meetingId).execute();
    await involveInvitees(ctx, meetingId);
  },
};
