import type { Parsed } from '@watchround/core/route';
import { MAX_PLANS, type planRoutes } from '@watchround/core/routes/plans';
import type { Context } from '../../platform/context';
import { asJson } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { conflict, found } from '../../platform/refusal';
import { attachmentOf, attachmentsOf, claimMedia } from '../media/attachments';

const selectPlans = ({ db }: Context) =>
  db.selectFrom('emergencyPlans').selectAll().orderBy('title');

export const getPlan = (ctx: Context, planId: string) =>
  found(selectPlans(ctx).where('id', '=', planId));

const toRow = (details: Parsed<typeof planRoutes.create>) => ({
  ...details,
  steps: asJson(details.steps),
  contacts: asJson(details.contacts),
});

export const planHandlers: Handlers<typeof planRoutes> = {
  async list(ctx) {
    const plans = await selectPlans(ctx).execute();
    const files = await attachmentsOf(
      ctx,
      plans.flatMap((plan) => plan.fileId ?? []),
    );
    return plans.map((plan) => ({
      ...plan,
      file: files.find(({ id }) => id === plan.fileId) ?? null,
    }));
  },

  async get(ctx, { planId }) {
    const plan = await getPlan(ctx, planId);
    return { ...plan, file: await attachmentOf(ctx, plan.fileId) };
  },

  async create(ctx, details) {
    if ((await selectPlans(ctx).execute()).length >= MAX_PLANS)
      throw conflict('field.tooMany', { limit: MAX_PLANS });
    if (details.fileId) await claimMedia(ctx, 'pdf', [details.fileId]);
    ctx.live.involveEveryone();
    return found(ctx.db.insertInto('emergencyPlans').values(toRow(details)).returning('id'));
  },

  async update(ctx, { planId, ...details }) {
    const plan = await getPlan(ctx, planId);
    if (details.fileId && details.fileId !== plan.fileId)
      await claimMedia(ctx, 'pdf', [details.fileId]);
    await ctx.db
      .updateTable('emergencyPlans')
      .set(toRow(details))
      .where('id', '=', planId)
      .execute();
    ctx.live.involveEveryone();
  },

  async remove(ctx, { planId }) {
    await found(ctx.db.deleteFrom('emergencyPlans').where('id', '=', planId).returning('id'));
    ctx.live.involveEveryone();
  },
};
