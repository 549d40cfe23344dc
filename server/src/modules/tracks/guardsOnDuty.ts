import type { Place } from '@watchround/core/fields';
import type { GuardOnDuty } from '@watchround/core/routes/dispatch';
import type { TrackPoint } from '@watchround/core/routes/tracks';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../platform/context';
import { selectCurrentSpans } from './duty';

/** A fix from an earlier duty says nothing of where someone is now, so it is left out. */
function selectGuardsOnDuty(ctx: Context) {
  const onDuty = selectCurrentSpans(ctx)
    .select(({ fn }) => ['memberId', fn.min('startsAt').as('since')])
    .groupBy('memberId');
  return ctx.db
    .selectFrom(onDuty.as('duty'))
    .innerJoin('members', 'members.id', 'duty.memberId')
    .leftJoin('lastFixes', (join) =>
      join.onRef('lastFixes.memberId', '=', 'members.id').onRef('lastFixes.at', '>=', 'since'),
    )
    .select(['id', 'name', 'at', 'lat', 'lng', 'accuracyM', 'mocked'])
    .where('members.status', '=', 'active');
}

type GuardRow = InferResult<ReturnType<typeof selectGuardsOnDuty>>[number];

const toGuard = ({ id, name, at, lat, lng, accuracyM, mocked }: GuardRow): GuardOnDuty => ({
  id,
  name,
  fix: at ? ({ at, lat, lng, accuracyM, mocked } as TrackPoint) : null,
});

export async function listGuardsOnDuty(ctx: Context): Promise<GuardOnDuty[]> {
  const rows = await selectGuardsOnDuty(ctx).orderBy('name').execute();
  return rows.map(toGuard);
}

/** The cosine of the angle between `place` and the last fix, which falls as their distance grows. */
const createProximityExpression = ({ lat, lng }: Place) =>
  sql`sind(lat) * sind(${lat}) + cosd(lat) * cosd(${lat}) * cosd(lng - ${lng})`;

/** Nearest to `place` first. Those without a fix, and everyone if there is no `place`, go by name. */
export async function listGuardsByDistance(
  ctx: Context,
  { place, excludedId, limit }: { place: Place | null; excludedId: string | null; limit: number },
): Promise<GuardOnDuty[]> {
  let query = selectGuardsOnDuty(ctx).where('id', 'is distinct from', excludedId);
  if (place)
    query = query.orderBy(createProximityExpression(place), (order) => order.desc().nullsLast());
  const rows = await query.orderBy('name').limit(limit).execute();
  return rows.map(toGuard);
}
