import type { TrackPoint } from '@watchround/core/routes/tracks';
import { LONGEST_DUTY_MS } from '@watchround/core/rules/track';
import { dayBounds, plus } from '@watchround/core/time';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';

interface NewDuty {
  /** The id of the clock-in or run. */
  id: string;
  memberId: string;
  postId: string | null;
  startsAt: string;
  endsAt?: string;
}

/** Positions are kept only inside these spans. */
export async function beginDuty(ctx: Context, duty: NewDuty): Promise<void> {
  const { startsAt, endsAt = plus(startsAt, LONGEST_DUTY_MS) } = duty;
  await ctx.db
    .insertInto('dutySpans')
    .values({ ...duty, endsAt, receivedAt: ctx.now })
    .onConflict((row) => row.doNothing())
    .execute();
  await sql`select ensure_track_month(${startsAt}), ensure_track_month(${endsAt})`.execute(ctx.db);
  ctx.live.changed('duty');
}

export async function extendDuty({ db, live }: Context, id: string, endsAt: string): Promise<void> {
  const extended = await db
    .updateTable('dutySpans')
    .set({ endsAt })
    .where('id', '=', id)
    .where('endsAt', '<', endsAt)
    .returning('id')
    .executeTakeFirst();
  if (!extended) return;
  await sql`select ensure_track_month(${endsAt})`.execute(db);
  live.changed('duty');
}

export async function findDutyEnd({ db }: Context, id: string): Promise<string | undefined> {
  const span = await db
    .selectFrom('dutySpans')
    .select('endsAt')
    .where('id', '=', id)
    .executeTakeFirst();
  return span?.endsAt;
}

/** The id of the member's earliest duty span that contains `at`. */
export async function findDutyIdAt(
  { db }: Context,
  memberId: string,
  at: string,
): Promise<string | undefined> {
  const span = await db
    .selectFrom('dutySpans')
    .select('id')
    .where('memberId', '=', memberId)
    .where('startsAt', '<=', at)
    .where('endsAt', '>', at)
    .orderBy('startsAt')
    .executeTakeFirst();
  return span?.id;
}

export async function endDuty({ db, live }: Context, id: string, at: string): Promise<void> {
  const span = await db
    .updateTable('dutySpans')
    .set({ endsAt: sql`greatest(starts_at, ${at})` })
    .where('id', '=', id)
    .where('endsAt', '>', at)
    .returning('memberId')
    .executeTakeFirst();
  if (!span) return;
  live.changed('duty');
  // The end may have been synced late, after positions from the time off.
  for (const table of ['trackPoints', 'lastFixes'] as const) {
    await db
      .deleteFrom(table)
      .where('memberId', '=', span.memberId)
      .where('at', '>', at)
      .where(
        sql<boolean>`not exists (select from duty_spans
        where member_id = ${span.memberId} and at between starts_at and ends_at)`,
      )
      .execute();
  }
}

/** The active members who were clocked in or on a run at the post between `from` and `to`. */
export async function listMemberIdsOnPost(
  { db }: Context,
  postId: string,
  from: string,
  to = from,
): Promise<string[]> {
  const rows = await db
    .selectFrom('dutySpans')
    .innerJoin('members', 'members.id', 'memberId')
    .select('memberId')
    .distinct()
    .where('postId', '=', postId)
    .where('startsAt', '<=', to)
    .where('endsAt', '>', from)
    .where('members.status', '=', 'active')
    .execute();
  return rows.map(({ memberId }) => memberId);
}

export const selectCurrentSpans = ({ db, now }: Context) =>
  db.selectFrom('dutySpans').where('endsAt', '>', now).where('startsAt', '<=', now);

export async function endAllDuty(ctx: Context, memberId: string): Promise<void> {
  const spans = await selectCurrentSpans(ctx)
    .select('id')
    .where('memberId', '=', memberId)
    .execute();
  for (const { id } of spans) await endDuty(ctx, id, ctx.now);
}

export async function forgetLastFix({ db }: Context, memberId: string): Promise<void> {
  await db.deleteFrom('lastFixes').where('memberId', '=', memberId).execute();
}

export const trackOf = (
  { db }: Context,
  memberId: string,
  from: string,
  to: string,
): Promise<TrackPoint[]> =>
  db
    .selectFrom('trackPoints')
    .select(['at', 'lat', 'lng', 'accuracyM', 'mocked'])
    .where('memberId', '=', memberId)
    .where('at', '>=', from)
    .where('at', '<=', to)
    .orderBy('at')
    .execute();

/** A night shift belongs to the day it starts, so its points after midnight are included. */
export async function getTrackOfDay(
  ctx: Context,
  memberId: string,
  day: string,
): Promise<TrackPoint[]> {
  const { from, to } = dayBounds(day, ctx.company.timeZone);
  const overnightSpan = await ctx.db
    .selectFrom('dutySpans')
    .select('endsAt')
    .where('memberId', '=', memberId)
    .where('startsAt', '<', to)
    .where('endsAt', '>=', to)
    .orderBy('endsAt', 'desc')
    .executeTakeFirst();
  return trackOf(ctx, memberId, from, overnightSpan?.endsAt ?? plus(to, -1));
}
