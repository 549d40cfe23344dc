import type { RunFilter, RunRecord } from '@watchround/core/routes/runs';
import { evaluateRun, getRunDeadline } from '@watchround/core/rules/run';
import { dayBounds, plusDays } from '@watchround/core/time';
import { sql } from 'kysely';
import { assertMaySee, oversees, type Context, type MemberContext } from '../../platform/context';
import { page } from '../../platform/paging';
import { found, notFound } from '../../platform/refusal';
import { attachmentsOf } from '../media/attachments';
import { trackOf } from '../tracks/duty';
import { listCheckpoints } from './routes';

export const selectRuns = ({ db }: Context) =>
  db
    .selectFrom('runs')
    .selectAll('runs')
    .select([
      sql<string>`(select name from members where id = member_id)`.as('memberName'),
      sql<string>`(select name from posts where id = post_id)`.as('postName'),
    ]);

export const lockRun = (ctx: Context, id: string) =>
  found(selectRuns(ctx).where('id', '=', id).forNoKeyUpdate());
export type RunRow = Awaited<ReturnType<typeof lockRun>>;

export async function lockOwnRun(ctx: MemberContext, id: string): Promise<RunRow> {
  const run = await lockRun(ctx, id);
  if (run.memberId !== ctx.me.id) throw notFound();
  return run;
}

/** Loads all that was recorded about `run`, and evaluates it at `ctx.now`. */
export async function loadRunEvidence(ctx: Context, run: RunRow) {
  const { db } = ctx;
  const scans = await db.selectFrom('scans').selectAll().where('runId', '=', run.id).execute();
  const evaluation = evaluateRun(
    { ...run, scans, checkpoints: await listCheckpoints(ctx, run) },
    ctx.now,
  );
  const until = evaluation.endedAt ?? getRunDeadline(run.startedAt);
  const excuses = await db
    .selectFrom('runExcuses')
    .innerJoin('members', 'members.id', 'excuserId')
    .select(['checkpointId', 'reason', 'excuserId', 'members.name as excuserName'])
    .where('runId', '=', run.id)
    .execute();
  const release = await db
    .selectFrom('patrolReleases')
    .select('at')
    .where('memberId', '=', run.memberId)
    .where('at', '>=', run.startedAt)
    .where('at', '<=', until)
    .executeTakeFirst();
  const track = await trackOf(ctx, run.memberId, run.startedAt, until);
  const flags = new Set(evaluation.flags);
  if (track.some((point) => point.mocked)) flags.add('mocked_position');
  return { ...evaluation, flags: [...flags], excuses, track, isReleased: release !== undefined };
}
export type RunEvidence = Awaited<ReturnType<typeof loadRunEvidence>>;

export async function getRunRecord(ctx: MemberContext, runId: string): Promise<RunRecord> {
  const run = await found(selectRuns(ctx).where('id', '=', runId));
  assertMaySee(ctx, run.memberId);
  const evidence = await loadRunEvidence(ctx, run);
  const media = await attachmentsOf(
    ctx,
    evidence.scans.flatMap((scan) => [scan.selfieId, scan.photoId]).filter((id) => id !== null),
  );
  const scans = evidence.scans.map((scan) => ({
    ...scan,
    media: media.filter(({ id }) => id === scan.selfieId || id === scan.photoId),
  }));
  return { ...run, ...evidence, scans };
}

export function listRuns(ctx: MemberContext, filter: RunFilter & { cursor?: string }) {
  const { timeZone } = ctx.company;
  let query = selectRuns(ctx);
  if (!oversees(ctx)) query = query.where('memberId', '=', ctx.me.id);
  for (const column of ['postId', 'routeId', 'memberId'] as const)
    if (filter[column]) query = query.where(column, '=', filter[column]);
  // The loose bounds on `startedAt` limit the scan of the index that orders the page.
  if (filter.from)
    query = query
      .where('day', '>=', filter.from)
      .where('startedAt', '>=', dayBounds(plusDays(filter.from, -1), timeZone).from);
  if (filter.to)
    query = query
      .where('day', '<=', filter.to)
      .where('startedAt', '<', dayBounds(plusDays(filter.to, 2), timeZone).to);
  if (filter.flagged) query = query.where(sql<boolean>`flags <> '{}'`);
  if (filter.missedCheckpointId)
    query = query.where(sql<boolean>`${filter.missedCheckpointId} = any(missed_checkpoint_ids)`);
  return page(query, ['runs.startedAt', 'desc'], filter);
}
