import type { transientRoutes } from '@watchround/core/routes/transients';
import { contains } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { audit } from '../audit';

export const transientHandlers: Handlers<typeof transientRoutes> = {
  list: ({ db }, input) =>
    page(
      db
        .selectFrom('transients')
        .selectAll()
        .where(contains(['name', 'idLast4', 'address', 'notes'], input.search)),
      ['transients.createdAt', 'desc'],
      input,
    ),

  get: ({ db }, { transientId }) =>
    found(db.selectFrom('transients').selectAll().where('id', '=', transientId)),

  create: ({ db, now }, details) =>
    found(
      db
        .insertInto('transients')
        .values({ ...details, createdAt: now })
        .returning('id'),
    ),

  update: ({ db }, { transientId, ...details }) =>
    found(db.updateTable('transients').set(details).where('id', '=', transientId).returning('id')),

  async remove(ctx, { transientId }) {
    const { name } = await found(
      ctx.db.deleteFrom('transients').where('id', '=', transientId).returning('name'),
    );
    await audit(ctx, 'transients.auditRemoved', { name });
  },
};
