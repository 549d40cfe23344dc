import type { inboxRoutes } from '@watchround/core/routes/inbox';
import type { TextKey, TextParams } from '@watchround/core/translate';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { page } from '../platform/paging';
import { enqueuePush } from './push';

export interface Message {
  text: TextKey;
  params: TextParams;
  /** The app screen of the record, such as `/incidents/<id>`. */
  link: string;
}

/** Sends `message` to each member's inbox and open screens. */
export async function addNotices(
  ctx: Context,
  memberIds: string[],
  message: Message,
): Promise<void> {
  if (memberIds.length === 0) return;
  const notices = await ctx.db
    .insertInto('notices')
    .values(
      [...new Set(memberIds)].map((memberId) => ({ memberId, ...message, createdAt: ctx.now })),
    )
    .returning(['id', 'memberId'])
    .execute();
  for (const { id, memberId } of notices) {
    const notice = { id, ...message, createdAt: ctx.now, readAt: null };
    ctx.live.send({ memberIds: [memberId] }, { type: 'notice', notice });
    ctx.live.involve(memberId);
  }
}

/** Sends `message` to each member's inbox, open screens and push subscriptions. */
export async function notify(ctx: Context, memberIds: string[], message: Message): Promise<void> {
  await addNotices(ctx, memberIds, message);
  await enqueuePush(ctx, memberIds, {
    link: message.link,
    createBody: (t) => t(message.text, message.params),
  });
}

export const inboxHandlers: Handlers<typeof inboxRoutes> = {
  list: ({ db, me }, input) =>
    page(
      db.selectFrom('notices').selectAll().where('memberId', '=', me.id),
      ['notices.createdAt', 'desc'],
      input,
    ),

  async unread({ db, me }) {
    const rows = await db
      .selectFrom('notices')
      .select([
        sql<string>`split_part(link, '/', 2)`.as('section'),
        db.fn.countAll<number>().as('count'),
      ])
      .where('memberId', '=', me.id)
      .where('readAt', 'is', null)
      .groupBy('section')
      .execute();
    return Object.fromEntries(rows.map(({ section, count }) => [section, count]));
  },

  async markRead({ db, me, now, live }, { link }) {
    const unread = db
      .updateTable('notices')
      .set({ readAt: now })
      .where('memberId', '=', me.id)
      .where('readAt', 'is', null);
    await (link ? unread.where('link', '=', link) : unread).execute();
    live.send({ memberIds: [me.id] }, { type: 'changed', topics: ['inbox'] });
  },
};
