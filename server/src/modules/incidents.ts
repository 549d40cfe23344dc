import type { incidentRoutes } from '@watchround/core/routes/incidents';
import { assertMaySee, correctedTime, oversees, type Context } from '../platform/context';
import { takeTurn } from '../platform/database';
import type { Handlers } from '../platform/handlers';
import { page } from '../platform/paging';
import { conflict, found } from '../platform/refusal';
import { postIdAt } from './attendance/clocking';
import { notify } from './inbox';
import { attachmentsOf, claimMedia } from './media/attachments';
import { supervisorIds } from './members/directory';
import { postById } from './posts';

const UNCLOSED = ['open', 'handling'] as const;
const MOST_ON_MAP = 500;

const incidents = ({ db }: Context) =>
  db
    .selectFrom('incidents')
    .innerJoin('members', 'members.id', 'reporterId')
    .leftJoin('posts', 'posts.id', 'postId')
    .selectAll('incidents')
    .select(['members.name as reporterName', 'posts.name as postName']);

const incidentById = (ctx: Context, id: string) => incidents(ctx).where('incidents.id', '=', id);

export const unclosedIncidents = (ctx: Context) =>
  incidents(ctx)
    .where('state', 'in', UNCLOSED)
    .orderBy('reportedAt', 'desc')
    .limit(MOST_ON_MAP)
    .execute();

export const countUnclosedIncidents = ({ db }: Context) =>
  found(
    db
      .selectFrom('incidents')
      .select(db.fn.countAll<number>().as('openIncidents'))
      .where('state', 'in', UNCLOSED),
  );

export const incidentHandlers: Handlers<typeof incidentRoutes> = {
  async report(ctx, { at, photoIds, clipIds, ...report }) {
    await takeTurn(ctx.db, `incident ${report.id}`);
    if (await incidentById(ctx, report.id).executeTakeFirst()) return;
    await claimMedia(ctx, 'photo', photoIds);
    await claimMedia(ctx, 'voice', clipIds);

    const reportedAt = correctedTime(ctx, at);
    const postId = await postIdAt(ctx, ctx.me.id, reportedAt);
    const spot = report.position ?? (postId ? await postById(ctx, postId) : null);
    await ctx.db
      .insertInto('incidents')
      .values({
        ...report,
        reporterId: ctx.me.id,
        postId,
        place: spot && { lat: spot.lat, lng: spot.lng },
        mediaIds: [...photoIds, ...clipIds],
        reportedAt,
        receivedAt: ctx.now,
      })
      .execute();
    await notify(ctx, await supervisorIds(ctx), {
      text: 'incidents.reportedNotice',
      params: { name: ctx.me.name, category: `incidents.category.${report.category}` },
      link: `/incidents/${report.id}`,
    });
  },

  list(ctx, input) {
    let query = incidents(ctx);
    if (!oversees(ctx)) query = query.where('reporterId', '=', ctx.me.id);
    if (input.state) query = query.where('state', '=', input.state);
    return page(query, ['incidents.reportedAt', 'desc'], input);
  },

  async get(ctx, { incidentId }) {
    const incident = await found(incidentById(ctx, incidentId));
    assertMaySee(ctx, incident.reporterId);
    return { ...incident, media: await attachmentsOf(ctx, incident.mediaIds) };
  },

  async move(ctx, { incidentId, from, to }) {
    const { state, reporterId } = await found(incidentById(ctx, incidentId).forUpdate('incidents'));
    if (state !== from)
      throw conflict('incidents.alreadyMoved', { state: `incidents.state.${state}` });
    await ctx.db.updateTable('incidents').set({ state: to }).where('id', '=', incidentId).execute();
    ctx.live.involve(reporterId);
  },
};
