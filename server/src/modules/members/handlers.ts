import { overseers } from '@watchround/core/roles';
import type { memberRoutes } from '@watchround/core/routes/members';
import { contains } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { audit } from '../audit';
import { forgetFaces } from '../faces';
import { forgetLastFix } from '../tracks/duty';
import { memberById, updateMember } from './directory';
import { getStaffRecord, listStaffRecords } from './records';
import { changeRole, markAsLeft } from './standing';

const answer = (given: boolean) => (given ? 'common.yes' : 'common.no');

export const memberHandlers: Handlers<typeof memberRoutes> = {
  me: async (ctx) => ({
    ...(await memberById(ctx, ctx.me.id)),
    company: await found(ctx.db.selectFrom('companies').selectAll()),
  }),

  async updateMe(ctx, input) {
    await updateMember(ctx, ctx.me.id, input);
    if (input.name !== ctx.me.name)
      await audit(ctx, 'audit.renamed', { from: ctx.me.name, to: input.name });
  },

  async consent(ctx, input) {
    const before = await memberById(ctx, ctx.me.id);
    if (before.faceConsent === input.faceConsent && before.trackConsent === input.trackConsent)
      return;
    await updateMember(ctx, ctx.me.id, input);
    if (!input.faceConsent) await forgetFaces(ctx, ctx.me.id);
    if (!input.trackConsent) await forgetLastFix(ctx, ctx.me.id);
    await audit(ctx, 'audit.consent', {
      face: answer(input.faceConsent),
      track: answer(input.trackConsent),
    });
  },

  colleagues(ctx, input) {
    let query = ctx.db
      .selectFrom('members')
      .selectAll()
      .where('status', '=', 'active')
      .where(contains(['name'], input.search));
    if (input.role)
      query = query.where('role', 'in', input.role === 'overseers' ? overseers : [input.role]);
    return page(query, ['members.name', 'asc'], input);
  },
  colleague: (ctx, { memberId }) => memberById(ctx, memberId),

  list: listStaffRecords,
  async get(ctx, { memberId }) {
    const record = await getStaffRecord(ctx, memberId);
    return ctx.me.role === 'admin' ? record : { ...record, address: null, idLastFour: null };
  },
  setRole: (ctx, { memberId, role }) => changeRole(ctx, memberId, role),
  remove: (ctx, { memberId }) => markAsLeft(ctx, memberId),
};
