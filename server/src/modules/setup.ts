import type { setupRoutes } from '@watchround/core/routes/setup';
import type { Handlers } from '../platform/handlers';

export const setupHandlers: Handlers<typeof setupRoutes> = {
  async getStatus({ db, me }) {
    const hasRow = async (table: 'posts' | 'members' | 'invites' | 'shifts' | 'routes') =>
      Boolean(
        await db
          .selectFrom(table)
          .select('id')
          .where('id', '!=', me.id)
          .limit(1)
          .executeTakeFirst(),
      );
    return {
      hasPost: await hasRow('posts'),
      hasStaff: (await hasRow('members')) || (await hasRow('invites')),
      hasShift: await hasRow('shifts'),
      hasRoute: await hasRow('routes'),
    };
  },
};
