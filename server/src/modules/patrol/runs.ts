import type { runRoutes } from '@watchround/core/routes/runs';
import { getRunDeadline } from '@watchround/core/rules/run';
import { getRoundState } from '@watchround/core/rules/schedule';
import { dayOf, MINUTE, plus } from '@watchround/core/time';
import { correctedTime, type MemberContext } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { enqueue } from '../../platform/jobs';
import { conflict, forbidden, notFound } from '../../platform/refusal';
import { csvExport } from '../csvExport';
import { shiftsOf } from '../shifts';
import { beginDuty } from '../tracks/duty';
import { mayExcuseMembers } from './excuses';
import { reconcileRun, runDeadlineJob } from './reconcile';
import { findStartableRound, satisfyRound } from './rounds';
import { listCheckpoints, getRoute } from './routes';
import { getRunRecord, listRuns, lockOwnRun, lockRun } from './runQueries';
import { recordCodeScan, recordFaceScan } from './scans';

/** The time that a phone gets to send the rest of a run whose start has synced late. */
const SYNC_ALLOWANCE_MS = 10 * MINUTE;

/** A run during a night shift belongs to the day on which the shift starts. */
async function getShiftDay(ctx: MemberContext, at: string): Promise<string> {
  const [shift] = await shiftsOf(ctx, ctx.me.id, at, at);
  return dayOf(shift?.startsAt ?? at, ctx.company.timeZone);
}

export const runHandlers: Handlers<typeof runRoutes> = {
  scan: recordCodeScan,
  checkFace: recordFaceScan,
  list: listRuns,
  get: (ctx, { runId }) => getRunRecord(ctx, runId),

  async start(ctx, { at, ...run }) {
    const pointCount = (await listCheckpoints(ctx, run)).length;
    if (pointCount === 0) throw notFound();
    const route = await getRoute(ctx, run.routeId);
    const startedAt = correctedTime(ctx, at);
    const round = await findStartableRound(ctx, route.id, startedAt);
    const inserted = await ctx.db
      .insertInto('runs')
      .values({
        ...run,
        routeName: route.name,
        postId: route.postId,
        memberId: ctx.me.id,
        state: 'running',
        day: round?.day ?? (await getShiftDay(ctx, startedAt)),
        isOnTime: round && getRoundState(round, startedAt) === 'due',
        startedAt,
        receivedAt: ctx.now,
        pointCount,
      })
      .onConflict((row) => row.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return;
    if (round) await satisfyRound(ctx, round.id, run.id);
    const deadline = getRunDeadline(startedAt);
    const earliestCheck = plus(ctx.now, SYNC_ALLOWANCE_MS);
    await beginDuty(ctx, {
      id: run.id,
      memberId: ctx.me.id,
      postId: route.postId,
      startsAt: startedAt,
      endsAt: deadline,
    });
    await enqueue(
      ctx,
      runDeadlineJob,
      { runId: run.id },
      { at: deadline > earliestCheck ? deadline : earliestCheck },
    );
  },

  async end(ctx, { runId, at, reason }) {
    const run = await lockOwnRun(ctx, runId);
    if (run.stoppedAt) return;
    await ctx.db
      .updateTable('runs')
      .set({ stoppedAt: correctedTime(ctx, at), endReason: reason })
      .where('id', '=', runId)
      .execute();
    await reconcileRun(ctx, runId);
  },

  async excusePoint(ctx, excuse) {
    const run = await lockRun(ctx, excuse.runId);
    if (!(await mayExcuseMembers(ctx, [run.memberId]))) throw forbidden('patrol.ownExcuse');
    if (!run.missedCheckpointIds.includes(excuse.checkpointId)) throw conflict('patrol.notMissed');
    await ctx.db
      .insertInto('runExcuses')
      .values({ ...excuse, excuserId: ctx.me.id, at: ctx.now })
      .onConflict((row) => row.doNothing())
      .execute();
    await reconcileRun(ctx, run.id);
  },

  exportCsv: {
    detached: (call, filter) =>
      csvExport(call, {
        title: 'patrol.runs',
        read: (ctx, paging) => listRuns(ctx, { ...filter, ...paging }),
        columns: [
          ['posts.post', (row) => row.postName],
          ['routes.route', (row) => row.routeName],
          ['common.name', (row) => row.memberName],
          ['patrol.started', (row, { time }) => time(row.startedAt)],
          ['patrol.ended', (row, { time }) => time(row.endedAt)],
          ['common.state', (row, { t }) => t(`patrol.state.${row.state}`)],
          ['patrolReports.pointsDue', (row) => row.pointCount],
          ['patrolReports.pointsHit', (row) => row.hitCount],
          [
            'rounds.state.on_time',
            (row, { t }) =>
              row.isOnTime === null ? null : t(row.isOnTime ? 'common.yes' : 'common.no'),
          ],
          [
            'attendance.flags',
            (row, { t }) => row.flags.map((flag) => t(`patrol.flag.${flag}`)).join('; '),
          ],
          ['common.reason', (row) => row.endReason],
        ],
      }),
  },
};
