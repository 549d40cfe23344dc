import { getMonth } from '@watchround/core/calendar';
import type { EvaluationFilter } from '@watchround/core/routes/evaluations';
import { sql } from 'kysely';
import { oversees, type Context, type MemberContext } from '../../platform/context';
import { found } from '../../platform/refusal';

const RANKING_LENGTH = 50;
const meanTotal = sql<number>`round(avg(total)::numeric, 1)`.as('mean');

export const getEvaluationLink = (evaluationId: string): string =>
  `/record/evaluations/${evaluationId}`;

export const selectEvaluations = ({ db }: Context) =>
  db
    .selectFrom('evaluations')
    .innerJoin('members', 'members.id', 'memberId')
    .leftJoin('posts', 'posts.id', 'evaluations.postId')
    .selectAll('evaluations')
    .select(['members.name as memberName', 'posts.name as postName']);

/** A member sees their own evaluation once it is published. */
export function getEvaluation(ctx: MemberContext, evaluationId: string) {
  const query = selectEvaluations(ctx).where('evaluations.id', '=', evaluationId);
  return found(
    oversees(ctx)
      ? query
      : query.where('memberId', '=', ctx.me.id).where('publishedAt', 'is not', null),
  );
}

export const getMonthStatus = ({ db }: Context, { month }: { month: string }) =>
  found(
    db
      .selectFrom('evaluations')
      .select(({ fn }) => [
        fn.countAll<number>().as('count'),
        fn.countAll<number>().filterWhere('reward', '=', 'proposed').as('proposedCount'),
        fn.max('publishedAt').as('publishedAt'),
      ])
      .where('month', '=', month),
  );

export const matchPublished = ({ from, to, postId }: EvaluationFilter) =>
  sql<boolean>`published_at is not null and month between ${getMonth(from)} and ${to}
    and ${postId ? sql`evaluations.post_id = ${postId}` : sql`true`}`;

export async function getEvaluationStatistics({ db }: Context, filter: EvaluationFilter) {
  const published = db
    .selectFrom('evaluations')
    .where(matchPublished(filter))
    .where('total', 'is not', null);
  const listRanking = (column: 'memberId' | 'postId', table: 'members' | 'posts') =>
    published
      .select([
        meanTotal,
        sql<string>`(select name from ${sql.table(table)} where id = ${sql.ref(`evaluations.${column}`)})`.as(
          'name',
        ),
      ])
      .where(column, 'is not', null)
      .groupBy(column)
      .orderBy('mean', 'desc')
      .limit(RANKING_LENGTH)
      .execute();
  return {
    members: await listRanking('memberId', 'members'),
    posts: await listRanking('postId', 'posts'),
    trend: await published.select(['month', meanTotal]).groupBy('month').orderBy('month').execute(),
    distribution: await published
      .select([
        sql<number>`least(90, floor(total / 10) * 10)`.as('minTotal'),
        db.fn.countAll<number>().as('count'),
      ])
      .groupBy('minTotal')
      .orderBy('minTotal', 'desc')
      .execute(),
  };
}
