import { MISSED_POINT_DELTA } from '@watchround/core/rules/credit';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { addCredit, reverseCredit } from '../credit';
import { notify } from '../inbox';
import { supervisorIds } from '../members/directory';
import { endDuty } from '../tracks/duty';
import { loadRunEvidence, lockRun, type RunEvidence, type RunRow } from './runQueries';

/** Idempotent, because the ledger charges a cause once and reverses it at most once. */
async function reconcileCredit(
  ctx: Context,
  run: RunRow,
  { points, excuses, isReleased }: RunEvidence,
): Promise<void> {
  for (const point of points) {
    const cause = { memberId: run.memberId, cause: `missed:${run.id}:${point.id}` };
    if (point.state === 'hit') await reverseCredit(ctx, cause, 'credit.lateHit');
    if (point.state !== 'missed' || isReleased) continue;
    await addCredit(ctx, {
      ...cause,
      kind: 'patrol',
      delta: MISSED_POINT_DELTA,
      text: 'credit.missedPoint',
      params: { point: point.name, route: run.routeName },
      link: `/runs/${run.id}`,
    });
    if (excuses.some(({ checkpointId }) => checkpointId === point.id))
      await reverseCredit(ctx, cause, 'patrol.excusedCredit');
  }
}

async function notifySupervisors(
  ctx: Context,
  run: RunRow,
  { state, flags }: RunEvidence,
): Promise<void> {
  const problems = flags
    .filter((flag) => !run.flags.includes(flag))
    .map((flag) => `patrol.flag.${flag}`);
  if (state === 'abandoned' && run.state === 'running') problems.push('patrol.state.abandoned');
  for (const problem of problems)
    await notify(ctx, await supervisorIds(ctx), {
      text: 'patrol.problemNotice',
      params: { name: run.memberName, route: run.routeName, problem },
      link: `/runs/${run.id}`,
    });
}

/** A guard sees the deductions of a run that they end, but not those made by the deadline job. */
async function notifyGuard(ctx: Context, run: RunRow, { state }: RunEvidence): Promise<void> {
  if (state !== 'abandoned' || run.state !== 'running') return;
  await notify(ctx, [run.memberId], {
    text: 'patrol.abandonedNotice',
    params: { route: run.routeName },
    link: `/runs/${run.id}`,
  });
}

/** Updates a run's derived columns, duty span and credit from its evidence. Call after any change to that. */
export async function reconcileRun(ctx: Context, runId: string): Promise<RunEvidence> {
  const run = await lockRun(ctx, runId);
  const evidence = await loadRunEvidence(ctx, run);
  const { state, endedAt, flags, points } = evidence;
  await ctx.db
    .updateTable('runs')
    .set({
      state,
      endedAt,
      flags,
      hitCount: points.filter((point) => point.state === 'hit').length,
      missedCheckpointIds: points.filter((point) => point.state === 'missed').map(({ id }) => id),
    })
    .where('id', '=', runId)
    .execute();
  if (endedAt) {
    await endDuty(ctx, runId, endedAt);
    await reconcileCredit(ctx, run, evidence);
  }
  await notifySupervisors(ctx, run, evidence);
  await notifyGuard(ctx, run, evidence);
  ctx.live.changed('runs');
  ctx.live.involve(run.memberId);
  return evidence;
}

export const runDeadlineJob: Job<{ runId: string }> = {
  name: 'patrol.checkDeadline',
  run: ({ transact }, { runId }) => transact((ctx) => reconcileRun(ctx, runId)),
};
