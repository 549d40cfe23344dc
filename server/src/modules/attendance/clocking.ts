import type { Position } from '@watchround/core/fields';
import type { Parsed } from '@watchround/core/route';
import type { attendanceRoutes } from '@watchround/core/routes/attendance';
import {
  EARLIEST_CLOCK_IN_MS,
  faceFlags,
  flagsOnArrival,
  isValid,
  shiftFor,
  type AttendanceFlag,
} from '@watchround/core/rules/attendance';
import type { FaceVerdict } from '@watchround/core/rules/face';
import { distanceM, isInsideFence, nearest } from '@watchround/core/rules/geo';
import { LONGEST_DUTY_MS } from '@watchround/core/rules/track';
import { between, dayOf, plus } from '@watchround/core/time';
import { randomUUID } from 'node:crypto';
import { correctedTime, type Context, type MemberContext } from '../../platform/context';
import { takeTurn } from '../../platform/database';
import type { Job } from '../../platform/jobs';
import { found } from '../../platform/refusal';
import { checkFace } from '../faces';
import { addHistoryEntry } from '../history';
import { claimMedia, whenStored } from '../media/attachments';
import { memberById } from '../members/directory';
import { listPosts, postById } from '../posts';
import { refreshShiftClockIn, shiftsOf } from '../shifts';
import { endDuty } from '../tracks/duty';
import { beginShiftDuty, isClockOutOverdue } from './dutyEnd';
import { raiseFlags, setMissingClockOut } from './flags';

interface Clocking {
  id: string;
  memberId: string;
  type: 'in' | 'out';
  /** `deviceAt`, corrected to the server's clock. */
  at: string;
  deviceAt: string;
  position: Position | null;
}

/** What the source of a clocking says about the member's identity and the device. */
interface Evidence {
  source: 'app' | 'card';
  selfieId: string | null;
  /** Null while the selfie is unchecked, and for a card, which checks a fingerprint. */
  face: FaceVerdict | null;
  clockOffsetMs: number;
  hasConsent: boolean;
}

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

async function findAssignment(ctx: Context, { memberId, at, position }: Clocking) {
  const shift = await shiftAt(ctx, memberId, at);
  return {
    shiftId: shift?.id ?? null,
    postId: shift?.postId ?? (position && nearest(await listPosts(ctx), position))?.id ?? null,
    day: dayOf(shift?.startsAt ?? at, ctx.company.timeZone),
  };
}

async function recordFace(ctx: Context, id: string, face: FaceVerdict): Promise<void> {
  const record = await found(recordById(ctx, id).forUpdate());
  if (record.face) return;
  const valid = record.review
    ? record.valid
    : isValid(!record.flags.includes('outside_fence'), face);
  const flags = [...record.flags, ...faceFlags[face]];
  await ctx.db.updateTable('attendance').set({ face, valid, flags }).where('id', '=', id).execute();
  await raiseFlags(ctx, record, faceFlags[face]);
  ctx.live.changed('attendance');
  ctx.live.involve(record.memberId);
}

export const selfieJob: Job<{ id: string; memberId: string; selfieId: string }> = {
  name: 'attendance.checkSelfie',
  lane: 'heavy',
  async run(job, { id, memberId, selfieId }) {
    const face = await checkFace(job, memberId, selfieId);
    await job.transact((ctx) => recordFace(ctx, id, face));
  },
};

/** Evaluates a record as far as is possible before its selfie is checked. */
async function evaluateClocking(
  ctx: Context,
  position: Position | null,
  evidence: Evidence,
  { postId, shiftId }: { postId: string | null; shiftId: string | null },
): Promise<{ distanceM: number | null; valid: boolean | null; flags: AttendanceFlag[] }> {
  const post = postId ? await postById(ctx, postId) : null;
  const insideFence = post !== null && position !== null && isInsideFence(post, position);
  const flags = flagsOnArrival({ ...evidence, position, insideFence, hasShift: shiftId !== null });
  return {
    distanceM: post && position && distanceM(post, position),
    valid: evidence.source === 'card' ? insideFence : isValid(insideFence, evidence.face),
    flags: evidence.face ? [...flags, ...faceFlags[evidence.face]] : flags,
  };
}

/** The caller must hold the member's attendance lock. */
async function insertClocking(ctx: Context, clocking: Clocking, evidence: Evidence): Promise<void> {
  const { id, memberId, type, at, position } = clocking;
  const { source, selfieId, face } = evidence;
  const open = await openClockIn(ctx, memberId, at);
  // A clock-out belongs to its clock-in's shift, however near the next one is.
  const clockIn = type === 'out' ? open : undefined;
  const { shiftId, postId, day } = clockIn ?? (await findAssignment(ctx, clocking));
  const verdict = await evaluateClocking(ctx, position, evidence, { postId, shiftId });
  // An overdue clock-out is not paired, so that it adds no time worked.
  const isPaired = clockIn !== undefined && !(await isClockOutOverdue(ctx, clockIn, at));
  const links = { shiftId, postId, selfieId, clockInId: isPaired ? clockIn.id : null };
  await ctx.db
    .insertInto('attendance')
    .values({ ...clocking, ...links, ...verdict, source, face, day, receivedAt: ctx.now })
    .execute();

  if (type === 'in') await beginShiftDuty(ctx, { id, memberId, at }, { shiftId, postId });
  if (type === 'in' && shiftId) await refreshShiftClockIn(ctx, shiftId);
  if (open) {
    await endDuty(ctx, open.id, at);
    await setMissingClockOut(ctx, open, !isPaired);
  }
  await raiseFlags(ctx, { id, memberId }, verdict.flags);
}

const lockAttendance = ({ db }: Context, memberId: string): Promise<void> =>
  takeTurn(db, `attendance of ${memberId}`);

export async function clock(
  ctx: MemberContext,
  input: Parsed<typeof attendanceRoutes.clock>,
): Promise<void> {
  const { id, type, position, at: deviceAt } = input;
  const memberId = ctx.me.id;
  await lockAttendance(ctx, memberId);
  if (await recordById(ctx, id).executeTakeFirst()) return;

  const { faceConsent, trackConsent } = await memberById(ctx, memberId);
  const selfieId = faceConsent ? input.selfieId : null;
  if (selfieId) {
    await claimMedia(ctx, 'photo', [selfieId]);
    await whenStored(ctx, selfieId, selfieJob, { id, memberId, selfieId });
  }
  const clocking = { id, memberId, type, position, deviceAt, at: correctedTime(ctx, deviceAt) };
  await insertClocking(ctx, clocking, {
    source: 'app',
    selfieId,
    face: selfieId ? null : 'no_face',
    clockOffsetMs: ctx.caller.clockOffsetMs,
    hasConsent: Boolean(faceConsent && trackConsent),
  });
}

/** A card does not show whether its holder is clocked in, so a check-in may repeat a valid one. */
async function isRepeatedClockIn(ctx: Context, clocking: Clocking): Promise<boolean> {
  const open = await openClockIn(ctx, clocking.memberId, clocking.at);
  if (clocking.type !== 'in' || !open || open.valid === false) return false;
  const { shiftId, day } = await findAssignment(ctx, clocking);
  return open.shiftId === shiftId && open.day === day;
}

/** Records attendance for a fingerprint that the member's card has matched. */
export async function clockByFingerprint(ctx: Context, clocking: Clocking): Promise<void> {
  await lockAttendance(ctx, clocking.memberId);
  if (await isRepeatedClockIn(ctx, clocking)) return;
  const { trackConsent } = await memberById(ctx, clocking.memberId);
  await insertClocking(ctx, clocking, {
    source: 'card',
    selfieId: null,
    face: null,
    clockOffsetMs: between(clocking.deviceAt, clocking.at),
    hasConsent: Boolean(trackConsent),
  });
  ctx.live.changed('attendance');
  ctx.live.involve(clocking.memberId);
}

/** A leaver can neither clock out nor request a correction. The record has no evidence, so it needs review. */
export async function clockOutLeaver(ctx: MemberContext, memberId: string): Promise<void> {
  await lockAttendance(ctx, memberId);
  const clockIn = await openClockIn(ctx, memberId, ctx.now);
  if (!clockIn || (await isClockOutOverdue(ctx, clockIn, ctx.now))) return;
  const id = randomUUID();
  await insertClocking(
    ctx,
    { id, memberId, type: 'out', at: ctx.now, deviceAt: ctx.now, position: null },
    { source: 'app', selfieId: null, face: null, clockOffsetMs: 0, hasConsent: true },
  );
  await addHistoryEntry(ctx, id, { text: 'attendance.leaverClockOut' });
  ctx.live.changed('attendance');
}
