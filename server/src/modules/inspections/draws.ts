import type { drawRoutes } from '@watchround/core/routes/draws';
import { drawPairs, type DrawInput } from '@watchround/core/rules/draw';
import { randomBytes } from 'node:crypto';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { conflict, found, invalid, notFound } from '../../platform/refusal';
import { addHistoryEntry, listHistory } from '../history';
import { selectStaffedShifts } from '../office/postStaff';
import {
  assertInspector,
  cancelInspections,
  getOwnPostBounds,
  planInspection,
  resolvePlan,
} from './planning';
import { selectVisibleInspections } from './queries';

const selectDraws = ({ db }: Context) =>
  db
    .selectFrom('draws')
    .innerJoin('members', 'members.id', 'creatorId')
    .select([
      'draws.id',
      'plannedOn',
      'pairs',
      'createdAt',
      'cancelReason',
      'members.name as creatorName',
    ]);

async function getPoolNames(
  { db }: Context,
  { inspectorIds, postIds }: DrawInput,
): Promise<Record<string, string>> {
  const rows = await db
    .selectFrom('members')
    .select(['id', 'name'])
    .where('id', 'in', inspectorIds)
    .unionAll(db.selectFrom('posts').select(['id', 'name']).where('id', 'in', postIds))
    .execute();
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}

export const drawHandlers: Handlers<typeof drawRoutes> = {
  list: (ctx, input) => page(selectDraws(ctx), ['draws.createdAt', 'desc'], input),

  async get(ctx, { drawId }) {
    const draw = await found(selectDraws(ctx).select('input').where('draws.id', '=', drawId));
    return {
      ...draw,
      names: await getPoolNames(ctx, draw.input),
      inspections: await selectVisibleInspections(ctx)
        .where('drawId', '=', drawId)
        .orderBy('posts.name')
        .execute(),
      history: await listHistory(ctx, drawId),
    };
  },

  async create(ctx, request) {
    const plan = await resolvePlan(ctx, request);
    const inspectorIds = [...new Set(request.inspectorIds)];
    for (const inspectorId of inspectorIds) await assertInspector(ctx, inspectorId, 'inspectorIds');
    const input: DrawInput = {
      inspectorIds,
      postIds: [...new Set(request.postIds)],
      exclusions: await selectStaffedShifts(ctx, getOwnPostBounds(ctx, plan.plannedOn))
        .select(['memberId as inspectorId', 'postId'])
        .where('memberId', 'in', inspectorIds)
        .where('postId', 'in', request.postIds)
        .execute(),
      count: request.count,
      seed: randomBytes(16).toString('hex'),
    };
    const names = await getPoolNames(ctx, input);
    if (input.postIds.some((postId) => !names[postId])) throw notFound();
    const pairs = drawPairs(input);
    if (pairs.length < input.count)
      throw invalid('count', 'draws.tooFewPosts', { count: pairs.length });

    const draw = await found(
      ctx.db
        .insertInto('draws')
        .values({
          input,
          pairs: asJson(pairs),
          plannedOn: plan.plannedOn,
          creatorId: ctx.me.id,
          createdAt: ctx.now,
        })
        .returning('id'),
    );
    await addHistoryEntry(ctx, draw.id, { text: 'draws.step.drawn' });
    for (const pair of pairs) await planInspection(ctx, { ...plan, ...pair, drawId: draw.id });
    return draw;
  },

  async cancel(ctx, { drawId, reason }) {
    const draw = await found(selectDraws(ctx).where('draws.id', '=', drawId).forUpdate('draws'));
    if (draw.cancelReason)
      throw conflict('office.stateChanged', { state: 'inspections.state.cancelled' });
    await ctx.db
      .updateTable('draws')
      .set({ cancelReason: reason })
      .where('id', '=', drawId)
      .execute();
    await addHistoryEntry(ctx, drawId, { text: 'inspections.state.cancelled', note: reason });
    await cancelInspections(ctx, 'drawId', drawId, reason);
  },
};
