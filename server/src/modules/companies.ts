import type { companyRoutes } from '@watchround/core/routes/companies';
import { translator } from '@watchround/core/translate';
import { randomUUID } from 'node:crypto';
import { Announcer } from '../platform/announcer';
import { nowOf } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import { audit } from './audit';
import { newcomerOf, tokensOf } from './auth/sessions';
import { addMember } from './members/directory';
import { scheduleRetention } from './retention';

export const companyHandlers: Handlers<typeof companyRoutes> = {
  create({ runtime, caller }, { adminName, ...details }) {
    const company = { id: randomUUID(), ...details };
    return runtime.database.transaction(company.id, async (db) => {
      const scope = { runtime, db, now: nowOf(runtime), company };
      const { session, account } = await newcomerOf(scope, caller.claims);
      await db
        .insertInto('companies')
        .values({ ...company, createdAt: scope.now })
        .execute();
      const name = adminName || translator(caller.language)('people.role.admin');
      await addMember(scope, { ...account, name, role: 'admin', language: caller.language });
      await scheduleRetention({ ...scope, live: new Announcer() });
      return tokensOf(scope, session);
    });
  },

  timeZones: async () => Intl.supportedValuesOf('timeZone'),

  async update(ctx, details) {
    await ctx.db.updateTable('companies').set(details).execute();
    await audit(ctx, 'audit.companyEdited', details);
    ctx.live.involveEveryone();
  },
};
