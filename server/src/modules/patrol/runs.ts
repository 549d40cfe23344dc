import type { runRoutes } from '@watchround/core/routes/runs';
import { judgeScan } from '@watchround/core/rules/checkpoint';
import { MISSED_POINT_DELTA } from '@watchround/core/rules/credit';
import { LONGEST_DUTY_MS } from '@watchround/core/rules/track';
import { dayBounds, plus } from '@watchround/core/time';
import { sql } from 'kysely';
import {
  assertMaySee,
  correctedTime,
  oversees,
  type Context,
  type MemberContext,
} from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { conflict, found, notFound } from '../../platform/refusal';
import { addCredit, reverseCredit } from '../credit';
import { beginDuty, endDuty, trackOf } from '../tracks/duty';
import { checkpointsOf } from './routes';

const runs = ({ db }: Context) =>
  db
    .selectFrom('runs')
    .innerJoin('routes', 'routes.id', 'routeId')
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('runs')
    .select(['routes.name as routeName', 'members.name as memberName']);

const lockOwnRun = (ctx: MemberContext, id: string) =>
  found(runs(ctx).where('runs.id', '=', id).where('memberId', '=', ctx.me.id).forUpdate('runs'));

type Run = Awaited<ReturnType<typeof lockOwnRun>>;

async function pointsOf(ctx: Context, run: Run) {
  const hits = await ctx.db
    .selectFrom('scans')
    .select(['checkpointId', 'at'])
    .where('runId', '=', run.id)
    .where('outcome', '=', 'hit')
    .execute();
  const hitAt = new Map(hits.map((hit) => [hit.checkpointId, hit.at]));
  return (await checkpointsOf(ctx, run)).map((point) => ({
    ...point,
    hitAt: hitAt.get(point.id) ?? null,
  }));
}

const missOf = (run: Run, point: { id: string }) => ({
  memberId: run.memberId,
  cause: `missed:${run.id}:${point.id}`,
});

export function countRunPoints({ db, company }: Context, day: string) {
  const { from, to } = dayBounds(day, company.timeZone);
  return found(
    db
      .selectFrom('runs')
      .select([
        sql<number>`coalesce(sum(point_count), 0)`.as('pointsDue'),
        sql<number>`coalesce(sum(hit_count), 0)`.as('pointsHit'),
      ])
      .where('startedAt', '>=', from)
      .where('startedAt', '<', to)
      .where('state', '!=', 'running'),
  );
}

export const runHandlers: Handlers<typeof runRoutes> = {
  async start(ctx, { at, ...run }) {
    const pointCount = (await checkpointsOf(ctx, run)).length;
    if (pointCount === 0) throw notFound();
    const startedAt = correctedTime(ctx, at);
    const isNew = await ctx.db
      .insertInto('runs')
      .values({
        ...run,
        memberId: ctx.me.id,
        state: 'running',
        startedAt,
        receivedAt: ctx.now,
        pointCount,
      })
      .onConflict((row) => row.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (isNew) await beginDuty(ctx, run.id, ctx.me.id, startedAt);
  },

  async scan(ctx, { code, ...scan }) {
    const run = await lockOwnRun(ctx, scan.runId);
    const earlier = await ctx.db
      .selectFrom('scans')
      .selectAll()
      .where('id', '=', scan.id)
      .executeTakeFirst();
    if (earlier) return earlier;
    const at = correctedTime(ctx, scan.at);
    if (run.endedAt && at > run.endedAt) throw conflict('patrol.alreadyEnded');

    const { point, ...verdict } = judgeScan(await pointsOf(ctx, run), code, scan.position);
    await ctx.db
      .insertInto('scans')
      .values({ ...scan, ...verdict, checkpointId: point?.id, at, receivedAt: ctx.now })
      .execute();
    if (point && verdict.outcome === 'hit') {
      await ctx.db
        .updateTable('runs')
        .set({ hitCount: run.hitCount + 1 })
        .where('id', '=', run.id)
        .execute();
      await reverseCredit(ctx, missOf(run, point), 'credit.lateHit');
    }
    return verdict;
  },

  async end(ctx, { runId, at }) {
    const run = await lockOwnRun(ctx, runId);
    if (run.state !== 'running') return;
    const endedAt = correctedTime(ctx, at);
    await ctx.db
      .updateTable('runs')
      .set({ state: 'done', endedAt })
      .where('id', '=', runId)
      .execute();
    await endDuty(ctx, runId, endedAt);
    for (const point of await pointsOf(ctx, run)) {
      if (point.hitAt) continue;
      await addCredit(ctx, {
        ...missOf(run, point),
        kind: 'patrol',
        delta: MISSED_POINT_DELTA,
        text: 'credit.missedPoint',
        params: { point: point.name, route: run.routeName },
        link: `/runs/${runId}`,
      });
    }
  },

  list(ctx, input) {
    const visible = oversees(ctx) ? runs(ctx) : runs(ctx).where('memberId', '=', ctx.me.id);
    return page(visible, ['runs.startedAt', 'desc'], input);
  },

  async get(ctx, { runId }) {
    const run = await found(runs(ctx).where('runs.id', '=', runId));
    assertMaySee(ctx, run.memberId);
    const until = run.endedAt ?? plus(run.startedAt, LONGEST_DUTY_MS);
    return {
      ...run,
      points: await pointsOf(ctx, run),
      track: await trackOf(ctx, run.memberId, run.startedAt, until),
    };
  },
};
