import type { auditRoutes } from '@watchround/core/routes/audit';
import type { TextKey, TextParams } from '@watchround/core/translate';
import type { Context } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { page } from '../platform/paging';

export async function audit(
  ctx: Context & { me: { id: string } },
  text: TextKey,
  params: TextParams = {},
) {
  await ctx.db
    .insertInto('auditEntries')
    .values({ actorId: ctx.me.id, text, params, at: ctx.now })
    .execute();
  ctx.live.changed('audit');
}

export const auditHandlers: Handlers<typeof auditRoutes> = {
  list: ({ db }, input) =>
    page(
      db
        .selectFrom('auditEntries')
        .innerJoin('members', 'members.id', 'actorId')
        .select(['auditEntries.id', 'text', 'params', 'at', 'members.name as actorName']),
      ['auditEntries.at', 'desc'],
      input,
    ),
};
