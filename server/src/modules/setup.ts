import type { setupRoutes } from '@watchround/core/routes/setup';
import type { Handlers } from '../platform/handlers';

export const setupHandlers: Handlers<typeof setupRoutes> = {
  async getStatus({ db, me, now }) {
    const hasRow = async (table: 'posts' | 'members' | 'shifts' | 'routes') =>
      Boolean(
        await db
          .selectFrom(table)
          .select('id')
          .where('id', '!=', me.id)
          .limit(1)
          .executeTakeFirst(),
      );
    const openInvite = await db
      .selectFrom('invites')
      .select('id')
      .where('expiresAt', '>', now)
      .limit(1)
      .executeTakeFirst();
    return {
      hasPost: await hasRow('posts'),
      hasStaff: await hasRow('members'),
      hasOpenInvite: Boolean(openInvite),
      hasShift: await hasRow('shifts'),
      hasRoute: await hasRow('routes'),
    };
  },
};
