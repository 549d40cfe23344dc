import { dayBounds } from '@watchround/core/time';
import type { MemberContext } from '../../platform/context';
import { records } from '../attendance/queries';
import { audit } from '../audit';
import { selectIncidents } from '../incidents/queries';
import { postById } from '../posts';
import { selectRounds } from './rounds';
import { loadRunEvidence, selectRuns, type RunEvidence, type RunRow } from './runQueries';
import { listPatrolGroups, sumPatrolCounts } from './statistics';

const listStartedShifts = ({ db, now }: MemberContext, postId: string, from: string, to: string) =>
  db
    .selectFrom('shifts')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['shifts.id', 'startsAt', 'members.name as memberName'])
    .where('postId', '=', postId)
    .where('cancelledAt', 'is', null)
    .where('startsAt', '>=', from)
    .where('startsAt', '<', to)
    .where('startsAt', '<', now)
    .execute();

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
    shifts: await listStartedShifts(ctx, postId, from, to),
    attendance: await records(ctx)
      .where('attendance.postId', '=', postId)
      .where('attendance.day', '=', day)
      .orderBy('attendance.at')
      .execute(),
    incidents: await selectIncidents(ctx)
      .where('postId', '=', postId)
      .where('reportedAt', '>=', from)
      .where('reportedAt', '<', to)
      .where('originalId', 'is', null)
      .orderBy('reportedAt')
      .execute(),
  };
}
export type ClientReport = Awaited<ReturnType<typeof loadClientReport>>;
