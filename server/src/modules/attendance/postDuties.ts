import { sql } from 'kysely';
import type { Context } from '../../platform/context';

/** Duty spans, each with the post of its clock-in or run. */
export const selectPostDuties = ({ db }: Context) =>
  db.selectFrom(
    db
      .selectFrom('dutySpans')
      .leftJoin('attendance', 'attendance.id', 'dutySpans.id')
      .leftJoin('runs', 'runs.id', 'dutySpans.id')
      .select(['dutySpans.memberId', 'startsAt', 'endsAt'])
      .select([
        sql<string | null>`coalesce(attendance.post_id, runs.post_id)`.as('postId'),
        sql<string>`coalesce(attendance.received_at, runs.received_at)`.as('receivedAt'),
      ])
      .as('duty'),
  );
