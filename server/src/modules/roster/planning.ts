import { getWeekday, listDays, WEEK_LENGTH } from '@watchround/core/calendar';
import type { Parsed } from '@watchround/core/route';
import type { CopyResult, rosterRoutes } from '@watchround/core/routes/roster';
import { getShiftPeriod } from '@watchround/core/rules/roster';
import { dayOf, plusDays, timeFormats, timeOf } from '@watchround/core/time';
import { translator } from '@watchround/core/translate';
import type { Context, MemberContext } from '../../platform/context';
import { invalid } from '../../platform/refusal';
import { memberById } from '../members/directory';
import { postById } from '../posts';
import {
  findScheduleConflict,
  insertShift,
  lockMemberShifts,
  notifyOfShift,
  type NewShift,
} from '../shifts';
import { listWeekShifts } from './queries';

/** One notice per member, which names the first of their `shifts`. */
async function notifyMembers(ctx: Context, shifts: NewShift[]): Promise<void> {
  for (const memberId of new Set(shifts.map((shift) => shift.memberId))) {
    const ownShifts = shifts.filter((shift) => shift.memberId === memberId);
    await notifyOfShift(ctx, 'roster.seriesNotice', ownShifts[0]!, { count: ownShifts.length });
  }
}

export async function createSeries(
  ctx: MemberContext,
  {
    postId,
    memberId,
    startTime,
    endTime,
    weekdays,
    ...range
  }: Parsed<typeof rosterRoutes.createSeries>,
): Promise<{ shiftCount: number }> {
  const { timeZone } = ctx.company;
  const { language } = ctx.caller;
  const days = listDays(range.day, range.lastDay).filter((day) =>
    weekdays.includes(getWeekday(day)),
  );
  if (days.length === 0) throw invalid('weekdays', 'roster.noMatchingDay');
  await postById(ctx, postId);
  await lockMemberShifts(ctx, memberId);
  const shifts = days.map((day) => ({
    postId,
    memberId,
    ...getShiftPeriod(day, startTime, endTime, timeZone),
  }));
  for (const shift of shifts) {
    const scheduleConflict = await findScheduleConflict(ctx, memberId, shift);
    if (scheduleConflict)
      throw invalid('memberId', 'roster.conflictOnDay', {
        day: timeFormats(timeZone, language).date(shift.startsAt),
        reason: translator(language)(scheduleConflict.text, scheduleConflict.params),
      });
  }
  for (const shift of shifts) await insertShift(ctx, shift);
  await notifyMembers(ctx, shifts);
  return { shiftCount: shifts.length };
}

/** Keeps the wall-clock times, also across a daylight-saving change. */
function moveToNextWeek({ postId, memberId, startsAt, endsAt }: NewShift, zone: string): NewShift {
  const day = plusDays(dayOf(startsAt, zone), WEEK_LENGTH);
  return {
    postId,
    memberId,
    ...getShiftPeriod(day, timeOf(startsAt, zone), timeOf(endsAt, zone), zone),
  };
}

const isSameShift = (first: NewShift, second: NewShift): boolean =>
  first.memberId === second.memberId &&
  first.startsAt === second.startsAt &&
  first.endsAt === second.endsAt;

async function findCopyConflict(
  ctx: Context,
  shift: NewShift,
): ReturnType<typeof findScheduleConflict> {
  const { name, status } = await memberById(ctx, shift.memberId);
  return status === 'left'
    ? { text: 'people.hasLeft', params: { name } }
    : findScheduleConflict(ctx, shift.memberId, shift);
}

export async function copyLastWeek(
  ctx: Context,
  { postId, day }: Parsed<typeof rosterRoutes.copyLastWeek>,
): Promise<CopyResult> {
  await postById(ctx, postId);
  const sources = await listWeekShifts(ctx, postId, plusDays(day, -WEEK_LENGTH));
  for (const memberId of new Set(sources.map((shift) => shift.memberId).sort()))
    await lockMemberShifts(ctx, memberId);
  const existingShifts = await listWeekShifts(ctx, postId, day);
  const candidates = sources
    .map((source) => moveToNextWeek(source, ctx.company.timeZone))
    .filter(
      (shift) =>
        shift.endsAt > ctx.now && !existingShifts.some((existing) => isSameShift(existing, shift)),
    );

  const copies: NewShift[] = [];
  const skipped: CopyResult['skipped'] = [];
  for (const shift of candidates) {
    const copyConflict = await findCopyConflict(ctx, shift);
    if (copyConflict) {
      skipped.push({ ...copyConflict, startsAt: shift.startsAt });
      continue;
    }
    await insertShift(ctx, shift);
    copies.push(shift);
  }
  await notifyMembers(ctx, copies);
  return { shiftCount: copies.length, skipped };
}
