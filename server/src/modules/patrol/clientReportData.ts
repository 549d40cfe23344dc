import type { AttendanceFlag } from '@watchround/core/rules/attendance';
import { dayBounds } from '@watchround/core/time';
import type { MemberContext } from '../../platform/context';
import { records } from '../attendance/queries';
import { audit } from '../audit';
import { selectDrillIncidentIds, selectIncidents } from '../incidents/queries';
import { postById } from '../posts';
import { listApprovedCorrections } from '../approvals/periods';
import { selectShiftsWithVacated } from '../shifts';
import { selectRounds } from './rounds';
import { loadRunEvidence, selectRuns, type RunEvidence, type RunRow } from './runQueries';
import { listPatrolGroups, sumPatrolCounts } from './statistics';

const listStartedShifts = (ctx: MemberContext, postId: string, from: string, to: string) =>
  selectShiftsWithVacated(ctx)
    .where('postId', '=', postId)
    .where('startsAt', '>=', from)
    .where('startsAt', '<', to)
    .where('startsAt', '<', ctx.now)
    .execute();

interface AttendanceEntry {
  memberName: string;
  /** The clock-in, or the start of a shift that has none. */
  at: string;
  hasClockIn: boolean;
  isUncovered: boolean;
  clockOutAt: string | undefined;
  flags: AttendanceFlag[];
}

/** One entry per clock-in and per shift without one, with approved corrections applied. */
async function listAttendance(
  ctx: MemberContext,
  postId: string,
  day: string,
): Promise<AttendanceEntry[]> {
  const { from, to } = dayBounds(day, ctx.company.timeZone);
  const rows = await records(ctx)
    .where('attendance.postId', '=', postId)
    .where('attendance.day', '=', day)
    .where('review', 'is distinct from', 'rejected')
    .execute();
  const corrections = await listApprovedCorrections(ctx, { from, to });
  const clockIns = rows.filter(({ type }) => type === 'in');
  const recordedEntries = clockIns.map((clockIn) => ({
    ...clockIn,
    hasClockIn: true,
    isUncovered: false,
    clockOutAt: rows.find(({ clockInId }) => clockInId === clockIn.id)?.at,
  }));
  const unrecordedEntries = (await listStartedShifts(ctx, postId, from, to))
    .filter(({ id }) => !clockIns.some(({ shiftId }) => shiftId === id))
    .map(({ id, startsAt, isUncovered, memberName }) => ({
      shiftId: id,
      memberName,
      at: startsAt,
      hasClockIn: false,
      isUncovered,
      flags: [],
      clockOutAt: rows.find(({ shiftId }) => shiftId === id)?.at,
    }));
  return [...recordedEntries, ...unrecordedEntries].map((entry) => {
    const findCorrectedTime = (type: 'in' | 'out') =>
      corrections.find(
        (correction) => correction.shiftId === entry.shiftId && correction.type === type,
      )?.at;
    const correctedClockIn = findCorrectedTime('in');
    return {
      ...entry,
      at: correctedClockIn ?? entry.at,
      hasClockIn: entry.hasClockIn || correctedClockIn !== undefined,
      clockOutAt: findCorrectedTime('out') ?? entry.clockOutAt,
    };
  });
}

export async function loadClientReport(ctx: MemberContext, postId: string, day: string) {
  const post = await postById(ctx, postId);
  await audit(ctx, 'audit.exported', { what: 'patrolReports.clientReport' });
  const { from, to } = dayBounds(day, ctx.company.timeZone);
  const runRows = await selectRuns(ctx)
    .where('postId', '=', postId)
    .where('day', '=', day)
    .orderBy('startedAt')
    .execute();
  const runs: (RunRow & RunEvidence)[] = [];
  for (const run of runRows) runs.push({ ...run, ...(await loadRunEvidence(ctx, run)) });
  const groups = await listPatrolGroups(ctx, { from: day, to: day, groupBy: 'post' });
  return {
    company: ctx.company,
    now: ctx.now,
    post,
    day,
    runs,
    counts: sumPatrolCounts(groups.filter(({ key }) => key === postId)),
    rounds: await selectRounds(ctx)
      .where('rounds.postId', '=', postId)
      .where('rounds.day', '=', day)
      .orderBy('dueAt')
      .execute(),
    attendance: await listAttendance(ctx, postId, day),
    incidents: await selectIncidents(ctx)
      .where('postId', '=', postId)
      .where('reportedAt', '>=', from)
      .where('reportedAt', '<', to)
      .where('originalId', 'is', null)
      .where('id', 'not in', selectDrillIncidentIds(ctx))
      .orderBy('reportedAt')
      .execute(),
  };
}
export type ClientReport = Awaited<ReturnType<typeof loadClientReport>>;
