import type { onPostRoutes, PostBriefing } from '@watchround/core/routes/onPost';
import { DAY, plus } from '@watchround/core/time';
import type { Context, MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { conflict, found } from '../../platform/refusal';
import { restartCheckCall } from '../alarms/checkCalls';
import { notify } from '../inbox';
import { getPostWithOrders, listStaffOnShift } from '../posts';
import { listMemberIdsOnPost } from '../tracks/duty';
import { comingShiftsOf } from '../shifts';
import { openClockIn } from './clocking';
import { extendShiftDuty, getDutyEnd } from './dutyEnd';

const MAX_HANDOVER_NOTES = 5;
const MAX_HANDOVER_AGE_MS = 7 * DAY;

const getOwnRecord = ({ db, me }: MemberContext, id: string, type: 'in' | 'out') =>
  found(
    db
      .selectFrom('attendance')
      .selectAll()
      .where('id', '=', id)
      .where('memberId', '=', me.id)
      .where('type', '=', type),
  );

async function getPostBriefing(ctx: Context, postId: string): Promise<PostBriefing> {
  const handoverNotes = await ctx.db
    .selectFrom('handoverNotes')
    .innerJoin('members', 'members.id', 'authorId')
    .select(['handoverNotes.id', 'note', 'at', 'authorId', 'members.name as authorName'])
    .where('postId', '=', postId)
    .where('at', '>', plus(ctx.now, -MAX_HANDOVER_AGE_MS))
    .orderBy('at', 'desc')
    .limit(MAX_HANDOVER_NOTES)
    .execute();
  return { ...(await getPostWithOrders(ctx, postId)), handoverNotes };
}

/** The incoming guard usually clocks in before the outgoing one has written the note. */
async function notifyStaffOnDuty(ctx: MemberContext, postId: string): Promise<void> {
  const memberIds = (await listMemberIdsOnPost(ctx, postId, ctx.now)).filter(
    (id) => id !== ctx.me.id,
  );
  await notify(ctx, memberIds, {
    text: 'onPost.handoverNotice',
    params: { name: ctx.me.name },
    link: '/duty',
  });
}

export const onPostHandlers: Handlers<typeof onPostRoutes> = {
  async getBriefing(ctx) {
    const clockIn = await openClockIn(ctx, ctx.me.id, ctx.now);
    const postIds = new Set((await comingShiftsOf(ctx, ctx.me.id)).map((shift) => shift.postId));
    if (clockIn?.postId) postIds.add(clockIn.postId);
    const posts: PostBriefing[] = [];
    for (const postId of postIds) posts.push(await getPostBriefing(ctx, postId));
    return {
      posts,
      dutyEnd: clockIn ? { clockInId: clockIn.id, at: await getDutyEnd(ctx, clockIn) } : null,
    };
  },

  async addHandoverNote(ctx, { attendanceId, note }) {
    const { id, postId, at } = await getOwnRecord(ctx, attendanceId, 'out');
    if (!postId) throw conflict('onPost.noPost');
    const insertedNote = await ctx.db
      .insertInto('handoverNotes')
      .values({ id, postId, at, note, authorId: ctx.me.id })
      .onConflict((row) => row.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedNote) await notifyStaffOnDuty(ctx, postId);
    const nextStaff = await listStaffOnShift(ctx, postId, ctx.now, plus(ctx.now, DAY));
    ctx.live.involve(...nextStaff.map((member) => member.id));
  },

  async confirmOvertime(ctx, { attendanceId, until }) {
    const clockIn = await getOwnRecord(ctx, attendanceId, 'in');
    const previousEnd = await getDutyEnd(ctx, clockIn);
    await extendShiftDuty(ctx, clockIn, until);
    const isResumed = previousEnd <= ctx.now && (await getDutyEnd(ctx, clockIn)) > ctx.now;
    // Otherwise a call that fell due while the duty had lapsed would count as missed.
    if (isResumed) await restartCheckCall(ctx, ctx.me.id, ctx.now);
  },
};
