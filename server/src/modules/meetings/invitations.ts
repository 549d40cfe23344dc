import { MAX_INVITEES, type MeetingDetails } from '@watchround/core/routes/meetings';
import { DAY, plus } from '@watchround/core/time';
import type { TextKey } from '@watchround/core/translate';
import { sql } from 'kysely';
import type { Context, MemberContext } from '../../platform/context';
import { invalid, notFound } from '../../platform/refusal';
import { notify } from '../inbox';
import { listPostStaffIds } from '../office/postStaff';
import { postById } from '../posts';
import { updateRoomAccess } from '../rooms/rooms';
import { involveInvitees, type MeetingRow } from './queries';

/** A post's staff are those with a shift there this close to the meeting. */
const POST_STAFF_WINDOW_MS = 7 * DAY;

async function listPostInviteeIds(
  ctx: Context,
  postId: string,
  startsAt: string,
): Promise<string[]> {
  const { name } = await postById(ctx, postId);
  const staffIds = await listPostStaffIds(ctx, postId, {
    from: plus(startsAt, -POST_STAFF_WINDOW_MS),
    to: plus(startsAt, POST_STAFF_WINDOW_MS),
  });
  if (staffIds.length === 0) throw invalid('postIds', 'meetings.postHasNoStaff', { name });
  return staffIds;
}

/** Expands persons, roles and posts to the ids of active members, the caller included. */
export async function resolveInviteeIds(
  ctx: MemberContext,
  details: MeetingDetails,
): Promise<string[]> {
  const namedIds = [ctx.me.id, ...details.memberIds];
  for (const postId of details.postIds)
    namedIds.push(...(await listPostInviteeIds(ctx, postId, details.startsAt)));
  const members = await ctx.db
    .selectFrom('members')
    .select(['id', 'status'])
    .where(sql<boolean>`(id = any(${namedIds}) or role = any(${details.roles}))`)
    .execute();
  const existingIds = new Set(members.map(({ id }) => id));
  if (namedIds.some((id) => !existingIds.has(id))) throw notFound();
  const inviteeIds = members.filter(({ status }) => status === 'active').map(({ id }) => id);
  if (inviteeIds.length > MAX_INVITEES)
    throw invalid('memberIds', 'meetings.tooManyInvitees', { limit: MAX_INVITEES });
  return inviteeIds;
}

/** Replaces the invitee list. Those who stay keep their response; the others lose access to the room. */
export async function setInvitees(ctx: Context, meeting: MeetingRow, inviteeIds: string[]) {
  const previousIds = await involveInvitees(ctx, meeting.id);
  const grantedIds = inviteeIds.filter((id) => !previousIds.includes(id));
  const revokedIds = previousIds.filter((id) => !inviteeIds.includes(id));
  if (revokedIds.length > 0)
    await ctx.db
      .deleteFrom('meetingInvitations')
      .where('meetingId', '=', meeting.id)
      .where('memberId', 'in', revokedIds)
      .execute();
  if (grantedIds.length > 0)
    await ctx.db
      .insertInto('meetingInvitations')
      .values(
        grantedIds.map((memberId) => ({
          meetingId: meeting.id,
          memberId,
          response: memberId === meeting.hostId ? 'accepted' : 'pending',
        })),
      )
      .execute();
  await updateRoomAccess(ctx, meeting.id, { grantedIds, revokedIds });
  return { grantedIds, revokedIds };
}

export async function withdrawInvitation(
  ctx: Context,
  meeting: MeetingRow,
  memberId: string,
): Promise<void> {
  const inviteeIds = new Set([meeting.hostId, ...(await involveInvitees(ctx, meeting.id))]);
  inviteeIds.delete(memberId);
  await setInvitees(ctx, meeting, [...inviteeIds]);
}

/** Accepts one meeting for the caller, and none of its repeats. */
export async function acceptInvitation(ctx: MemberContext, meetingId: string): Promise<void> {
  await ctx.db
    .updateTable('meetingInvitations')
    .set({ response: 'accepted' })
    .where('meetingId', '=', meetingId)
    .where('memberId', '=', ctx.me.id)
    .execute();
  ctx.live.changed('meetings');
  await involveInvitees(ctx, meetingId);
}

/** A response applies to one start time, so guests are asked again after a move. */
export async function resetResponses({ db }: Context, { id, hostId }: MeetingRow): Promise<void> {
  await db
    .updateTable('meetingInvitations')
    .set({ response: 'pending' })
    .where('meetingId', '=', id)
    .where('memberId', '!=', hostId)
    .execute();
}

/** Notifies `memberIds`, except the host. */
export const notifyGuests = (
  ctx: Context,
  meeting: MeetingRow,
  memberIds: string[],
  text: TextKey,
  link = `/meetings/${meeting.id}`,
): Promise<void> =>
  notify(
    ctx,
    memberIds.filter((id) => id !== meeting.hostId),
    { text, params: { title: meeting.title }, link },
  );
