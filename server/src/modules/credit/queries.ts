import type { CreditFilter } from '@watchround/core/routes/credit';
import { creditScore } from '@watchround/core/rules/credit';
import { dayOf, plusDays } from '@watchround/core/time';
import { sql } from 'kysely';
import { assertMaySee, type Context, type MemberContext } from '../../platform/context';
import { contains } from '../../platform/database';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';

const TREND_DAY_COUNT = 90;

const isReversed = sql<boolean>`not credit_events.is_reversal and exists (
  select from credit_events reversal
  where reversal.member_id = credit_events.member_id and reversal.cause = credit_events.cause
    and reversal.is_reversal)`;

export const selectCreditEvents = ({ db }: Context) =>
  db
    .selectFrom('creditEvents')
    .innerJoin('members', 'members.id', 'memberId')
    .leftJoin('creditResponses', 'creditEventId', 'creditEvents.id')
    .selectAll('creditEvents')
    .select(['members.name as memberName', 'state as response', 'reviewerId', 'isSelfReviewed']);

export async function getCreditEvent(ctx: MemberContext, creditEventId: string) {
  const event = await found(
    selectCreditEvents(ctx)
      .select(isReversed.as('isReversed'))
      .where('creditEvents.id', '=', creditEventId),
  );
  assertMaySee(ctx, event.memberId);
  return event;
}

export type CreditEventRow = Awaited<ReturnType<typeof getCreditEvent>>;

export function listCreditEvents(
  ctx: Context,
  filter: CreditFilter & { cursor?: string; size?: number },
) {
  let query = selectCreditEvents(ctx);
  // Resolving the names first lets the planner read only those members' entries.
  if (filter.search)
    query = query.where(
      'memberId',
      '=',
      sql<string>`any(array(select id from members where ${contains(['name'], filter.search)}))`,
    );
  if (filter.kind) query = query.where('kind', '=', filter.kind);
  if (filter.appealed) query = query.where('state', '=', 'appealed');
  return page(query, ['creditEvents.at', 'desc'], filter);
}

export async function getScoreTrend({ db, now, company }: Context, memberId: string) {
  const firstDay = plusDays(dayOf(now, company.timeZone), 1 - TREND_DAY_COUNT);
  // Earlier events count on `firstDay`.
  const rows = await db
    .selectFrom('creditEvents')
    .select([
      sql<string>`greatest((at at time zone ${company.timeZone})::date, ${firstDay})`.as('day'),
      db.fn.sum<number>('delta').as('delta'),
    ])
    .where('memberId', '=', memberId)
    .groupBy('day')
    .execute();
  const deltaByDay = new Map(rows.map(({ day, delta }) => [day, delta]));
  let sum = 0;
  return Array.from({ length: TREND_DAY_COUNT }, (_, index) => {
    const day = plusDays(firstDay, index);
    sum += deltaByDay.get(day) ?? 0;
    return { day, score: creditScore(sum) };
  });
}
