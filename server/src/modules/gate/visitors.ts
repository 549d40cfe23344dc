import type { visitorRoutes } from '@watchround/core/routes/visitors';
import { dayBounds } from '@watchround/core/time';
import { sql } from 'kysely';
import { getToday } from '../../platform/companyTime';
import type { Context } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { enqueue, type Job } from '../../platform/jobs';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { notify } from '../inbox';
import { attachmentOf, claimMedia, whenStored } from '../media/attachments';
import { memberById, supervisorIds } from '../members/directory';
import { postById } from '../posts';
import { matchFace, storeVisitorFaceJob } from './faceMatching';

const visitorColumns = [
  'id',
  'name',
  'idLast4',
  'host',
  'purpose',
  'inAt',
  'outAt',
  'isFlagged',
] as const;

const selectVisitors = ({ db }: Context, postId: string) =>
  db.selectFrom('visitors').select(visitorColumns).where('postId', '=', postId);

const getTodayBounds = (ctx: Context) => dayBounds(getToday(ctx), ctx.company.timeZone);

export const listVisitorsInside = (ctx: Context, postId: string) =>
  selectVisitors(ctx, postId).where('outAt', 'is', null).orderBy('name').execute();

/** Compares with `midnight`, not with the time at which it runs, so downtime changes no result. */
export const flagOvernightVisitorJob: Job<{ visitorId: string; midnight: string }> = {
  name: 'visitors.flagOvernight',
  run: (job, { visitorId, midnight }) =>
    job.transact(async (ctx) => {
      const visitor = await ctx.db
        .updateTable('visitors')
        .set({ isFlagged: true })
        .where('id', '=', visitorId)
        .where('isFlagged', '=', false)
        .where((eb) => eb('outAt', 'is', null).or('outAt', '>=', midnight))
        .returning(['name', 'postId'])
        .executeTakeFirst();
      if (!visitor) return;
      ctx.live.changed('visitors');
      announceToOperators(ctx);
      await notify(ctx, await supervisorIds(ctx), {
        text: 'gate.flaggedNotice',
        params: { name: visitor.name, post: (await postById(ctx, visitor.postId)).name },
        link: `/gate/${visitorId}`,
      });
    }),
};

const announceToOperators = (ctx: Context): void =>
  ctx.live.send({ roles: ['gate'] }, { type: 'changed', topics: ['visitors'] });

export const visitorHandlers: Handlers<typeof visitorRoutes> = {
  matchFace: { detached: matchFace },

  async list(ctx, input) {
    await postById(ctx, input.postId);
    const visitors = selectVisitors(ctx, input.postId).where(
      sql<boolean>`strpos(search_text, lower(${input.search})) > 0`,
    );
    return page(
      input.inside ? visitors.where('outAt', 'is', null) : visitors,
      ['visitors.inAt', 'desc'],
      input,
    );
  },

  async getCounts(ctx, { postId }) {
    await postById(ctx, postId);
    const dayStart = getTodayBounds(ctx).from;
    return found(
      ctx.db
        .selectFrom('visitors')
        .where('postId', '=', postId)
        .where((eb) => eb('outAt', 'is', null).or('outAt', '>=', dayStart))
        .select(({ fn }) => {
          const count = fn.countAll<number>();
          const insideCount = count.filterWhere('outAt', 'is', null);
          return [
            count.filterWhere('inAt', '>=', dayStart).as('checkedIn'),
            count.filterWhere('outAt', '>=', dayStart).as('checkedOut'),
            insideCount.as('inside'),
            insideCount.filterWhere('isFlagged', '=', true).as('flagged'),
          ];
        }),
    );
  },

  async get(ctx, { visitorId }) {
    const visitor = await found(
      ctx.db
        .selectFrom('visitors')
        .select([...visitorColumns, 'postId', 'operatorId', 'photoId', 'hasFaceConsent'])
        .where('id', '=', visitorId),
    );
    return {
      ...visitor,
      postName: (await postById(ctx, visitor.postId)).name,
      operatorName: (await memberById(ctx, visitor.operatorId)).name,
      photo: await attachmentOf(ctx, visitor.photoId),
    };
  },

  async checkIn(ctx, details) {
    const { id: visitorId, photoId } = details;
    await postById(ctx, details.postId);
    const insertedRow = await ctx.db
      .insertInto('visitors')
      .values({ ...details, operatorId: ctx.me.id, inAt: ctx.now })
      .onConflict((row) => row.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) return { id: visitorId };
    if (photoId) await claimMedia(ctx, 'photo', [photoId]);
    if (photoId && details.hasFaceConsent)
      await whenStored(ctx, photoId, storeVisitorFaceJob, { visitorId, photoId });
    const midnight = getTodayBounds(ctx).to;
    await enqueue(ctx, flagOvernightVisitorJob, { visitorId, midnight }, { at: midnight });
    announceToOperators(ctx);
    return insertedRow;
  },

  async checkOut(ctx, { visitorId }) {
    await found(
      ctx.db
        .updateTable('visitors')
        .set((eb) => ({ outAt: eb.fn.coalesce('outAt', eb.val(ctx.now)) }))
        .where('id', '=', visitorId)
        .returning('id'),
    );
    announceToOperators(ctx);
  },
};
