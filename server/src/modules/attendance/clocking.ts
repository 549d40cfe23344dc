import type { Place } from '@watchround/core/fields';
import type { Parsed } from '@watchround/core/route';
import type { attendanceRoutes } from '@watchround/core/routes/attendance';
import {
  EARLIEST_CLOCK_IN_MS,
  faceFlags,
  flagsOnArrival,
  isValid,
  shiftFor,
} from '@watchround/core/rules/attendance';
import type { FaceVerdict } from '@watchround/core/rules/face';
import { distanceM, isInsideFence, nearest } from '@watchround/core/rules/geo';
import { LONGEST_DUTY_MS } from '@watchround/core/rules/track';
import { between, dayOf, plus } from '@watchround/core/time';
import { correctedTime, type Context, type MemberContext } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import type { Job } from '../../platform/jobs';
import { found } from '../../platform/refusal';
import { checkFace } from '../faces';
import { claimMedia, whenStored } from '../media/attachments';
import { memberById } from '../members/directory';
import { allPosts, postById } from '../posts';
import { shiftsOf } from '../shifts';
import { endDuty } from '../tracks/duty';
import { beginShiftDuty, isClockOutOverdue } from './dutyEnd';
import { raiseFlags, setMissingClockOut } from './flags';

type Clocking = Parsed<typeof attendanceRoutes.clock>;

const recordById = ({ db }: Context, id: string) =>
  db.selectFrom('attendance').selectAll().where('id', '=', id);

/** The clock-in that was in force at a moment. */
export async function openClockIn({ db }: Context, memberId: string, at: string) {
  const last = await db
    .selectFrom('attendance')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('at', '<=', at)
    .orderBy('at', 'desc')
    .orderBy('type', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.type === 'in' && between(last.at, at) <= LONGEST_DUTY_MS ? last : undefined;
}

const shiftAt = async (ctx: Context, memberId: string, at: string) =>
  shiftFor(await shiftsOf(ctx, memberId, at, plus(at, EARLIEST_CLOCK_IN_MS + 1)), at);

/** Where a member was working at a moment: where they had clocked in, or else their shift's post. */
export async function postIdAt(ctx: Context, memberId: string, at: string): Promise<string | null> {
  const duty = (await openClockIn(ctx, memberId, at)) ?? (await shiftAt(ctx, memberId, at));
  return duty?.postId ?? null;
}

async function assignmentAt(ctx: MemberContext, at: string, place: Place) {
  const shift = await shiftAt(ctx, ctx.me.id, at);
  return {
    shiftId: shift?.id ?? null,
    postId: shift?.postId ?? nearest(await allPosts(ctx), place)?.id ?? null,
    day: dayOf(shift?.startsAt ?? at, ctx.company.timeZone),
  };
}

async function recordFace(ctx: Context, id: string, face: FaceVerdict): Promise<void> {
  const record = await found(recordById(ctx, id).forUpdate());
  if (record.face) return;
  const valid = isValid(!record.flags.includes('outside_fence'), face);
  const flags = [...record.flags, ...faceFlags[face]];
  await ctx.db.updateTable('attendance').set({ face, valid, flags }).where('id', '=', id).execute();
  await raiseFlags(ctx, record, faceFlags[face]);
  ctx.live.changed('attendance');
  ctx.live.involve(record.memberId);
}

export const selfieJob: Job<{ id: string; memberId: string; selfieId: string }> = {
  name: 'attendance.checkSelfie',
  heavy: true,
  async run(job, { id, memberId, selfieId }) {
    const face = await checkFace(job, memberId, selfieId);
    await job.transact((ctx) => recordFace(ctx, id, face));
  },
};

/** What can be said of a record before its selfie is checked. */
async function judge(
  ctx: MemberContext,
  input: Clocking,
  assignment: { postId: string | null; shiftId: string | null },
) {
  const { position } = input;
  const { faceConsent, trackConsent } = await memberById(ctx, ctx.me.id);
  const post = assignment.postId ? await postById(ctx, assignment.postId) : null;
  const insideFence = post !== null && isInsideFence(post, position);
  const selfieId = faceConsent ? input.selfieId : null;
  const face = selfieId ? null : ('no_face' as const);
  const flags = flagsOnArrival({
    position,
    insideFence,
    clockOffsetMs: ctx.caller.clockOffsetMs,
    hasShift: assignment.shiftId !== null,
    hasConsent: Boolean(faceConsent && trackConsent),
  });
  return {
    selfieId,
    face,
    distanceM: post && distanceM(post, position),
    valid: isValid(insideFence, face),
    flags: face ? [...flags, ...faceFlags[face]] : flags,
  };
}

export async function clock(ctx: MemberContext, input: Clocking): Promise<void> {
  const { id, type, position } = input;
  const memberId = ctx.me.id;
  await takeTurn(ctx.db, `attendance of ${memberId}`);
  if (await recordById(ctx, id).executeTakeFirst()) return;

  const at = correctedTime(ctx, input.at);
  const open = await openClockIn(ctx, memberId, at);
  // A clock-out belongs to its clock-in's shift, however near the next one is.
  const clockIn = type === 'out' ? open : undefined;
  const { shiftId, postId, day } = clockIn ?? (await assignmentAt(ctx, at, position));
  const { selfieId, ...verdict } = await judge(ctx, input, { postId, shiftId });
  if (selfieId) {
    await claimMedia(ctx, 'photo', [selfieId]);
    await whenStored(ctx, selfieId, selfieJob, { id, memberId, selfieId });
  }
  const times = { day, at, deviceAt: input.at, receivedAt: ctx.now };
  // An overdue clock-out is not paired, so that it adds no time worked.
  const isPaired = clockIn !== undefined && !(await isClockOutOverdue(ctx, clockIn, at));
  const links = { memberId, shiftId, postId, selfieId, clockInId: isPaired ? clockIn.id : null };
  await ctx.db
    .insertInto('attendance')
    .values({ id, type, position, source: 'app', ...links, ...times, ...verdict })
    .execute();

  if (type === 'in') await beginShiftDuty(ctx, { id, memberId, at }, shiftId);
  if (open) {
    await endDuty(ctx, open.id, at);
    await setMissingClockOut(ctx, open, !isPaired);
  }
  await raiseFlags(ctx, { id, memberId }, verdict.flags);
}
