import type { Period } from '@watchround/core/fields';
import type { Output } from '@watchround/core/route';
import type {
  PatrolCounts,
  PatrolDimension,
  PatrolGroup,
  patrolReportRoutes,
} from '@watchround/core/routes/patrolReports';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';

const MOST_MISSED_COUNT = 10;

const dimensions = {
  post: { column: sql`post_id`, name: sql`(select name from posts where id = key)` },
  route: { column: sql`route_id`, name: sql`(select name from routes where id = key)` },
  guard: { column: sql`member_id`, name: sql`(select name from members where id = key)` },
  day: { column: sql`day`, name: sql`key::text` },
};

/** Counts ended runs, and rounds that nobody has started by the end of their grace time. */
export async function listPatrolGroups(
  { db, now }: Context,
  { from, to, groupBy }: Period & { groupBy: PatrolDimension },
): Promise<PatrolGroup[]> {
  const { column, name } = dimensions[groupBy];
  const runCounts = sql`
    select ${column} as key, sum(point_count) as points_due, sum(hit_count) as points_hit,
      count(is_on_time) as rounds_due, count(*) filter (where is_on_time) as rounds_on_time,
      0 as rounds_missed, 0 as rounds_excused
    from runs where day between ${from} and ${to} and state <> 'running' group by 1`;
  const unexcused = sql`filter (where excused_at is null)`;
  const missedRoundCounts = sql`
    select ${column}, coalesce(sum(point_count) ${unexcused}, 0), 0, count(*) ${unexcused}, 0,
      count(*) ${unexcused}, count(excused_at)
    from rounds
    where day between ${from} and ${to} and run_id is null and late_at <= ${now} group by 1`;
  // A round that nobody started is attributed to no guard.
  const counts = groupBy === 'guard' ? runCounts : sql`${runCounts} union all ${missedRoundCounts}`;
  const { rows } = await sql<PatrolGroup>`
    select key::text, ${name} as name, sum(points_due) as points_due, sum(points_hit) as points_hit,
      sum(rounds_due) as rounds_due, sum(rounds_on_time) as rounds_on_time,
      sum(rounds_missed) as rounds_missed, sum(rounds_excused) as rounds_excused
    from (${counts}) counts group by counts.key order by 2`.execute(db);
  return rows;
}

export function sumPatrolCounts(groups: PatrolCounts[]): PatrolCounts {
  const sumField = (field: keyof PatrolCounts) =>
    groups.reduce((sum, group) => sum + group[field], 0);
  return {
    pointsDue: sumField('pointsDue'),
    pointsHit: sumField('pointsHit'),
    roundsDue: sumField('roundsDue'),
    roundsOnTime: sumField('roundsOnTime'),
    roundsMissed: sumField('roundsMissed'),
    roundsExcused: sumField('roundsExcused'),
  };
}

export const countRunPoints = async (ctx: Context, day: string): Promise<PatrolCounts> =>
  sumPatrolCounts(await listPatrolGroups(ctx, { from: day, to: day, groupBy: 'day' }));

type MissedCheckpoints = Output<typeof patrolReportRoutes.listMostMissed>;

export async function listMostMissed(
  { db }: Context,
  { from, to }: Period,
): Promise<MissedCheckpoints> {
  const { rows } = await sql<MissedCheckpoints[number]>`
    select missed.*, routes.name as route_name,
      (select name from checkpoints where route_id = missed.route_id and id = missed.id
        order by version desc limit 1) as name
    from (
      select route_id, unnest(missed_checkpoint_ids) as id, count(*) as miss_count from (
        select route_id, missed_checkpoint_ids from runs
        where day between ${from} and ${to} and missed_checkpoint_ids <> '{}'
        offset 0 -- Stops the planner from scanning all runs in route order to save a sort.
      ) incomplete_runs
      group by 1, 2 order by 3 desc, 2 limit ${MOST_MISSED_COUNT}
    ) missed join routes on routes.id = missed.route_id
    order by miss_count desc, missed.id`.execute(db);
  return rows;
}
