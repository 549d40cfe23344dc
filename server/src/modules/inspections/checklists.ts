import type { checklistRoutes } from '@watchround/core/routes/checklists';
import { createDefaultChecklist } from '@watchround/core/rules/inspection';
import { translator } from '@watchround/core/translate';
import type { MemberContext } from '../../platform/context';
import { asJson } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { found } from '../../platform/refusal';

/** A null `checklistId` gives the built-in checklist, in the caller's language. */
export const getChecklist = async (ctx: MemberContext, checklistId: string | null) =>
  checklistId
    ? found(ctx.db.selectFrom('checklists').select(['name', 'items']).where('id', '=', checklistId))
    : createDefaultChecklist(translator(ctx.caller.language));

export const checklistHandlers: Handlers<typeof checklistRoutes> = {
  list: ({ db }) => db.selectFrom('checklists').selectAll().orderBy('name').execute(),
  get: (ctx, { checklistId }) => getChecklist(ctx, checklistId),
  create: ({ db }, { name, items }) =>
    found(
      db
        .insertInto('checklists')
        .values({ name, items: asJson(items) })
        .returning('id'),
    ),
  update: ({ db }, { checklistId, name, items }) =>
    found(
      db
        .updateTable('checklists')
        .set({ name, items: asJson(items) })
        .where('id', '=', checklistId)
        .returning('id'),
    ),
  remove: ({ db }, { checklistId }) =>
    found(db.deleteFrom('checklists').where('id', '=', checklistId).returning('id')),
};
