import type { Parsed } from '@watchround/core/route';
import type { tenderRoutes } from '@watchround/core/routes/tenders';
import { normalizeSearchText } from '@watchround/core/rules/keywords';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { enqueue } from '../../platform/jobs';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import {
  authorizeRead,
  buildStateFilter,
  deletePublication,
  publicationColumns,
  setPublicationState,
} from './publications';
import { fanOutTenderJob, getSubscription, setSubscription } from './subscriptions';

async function listRegions({ db }: Context, excludedTenderId?: string): Promise<string[]> {
  let query = db
    .selectFrom('tenders')
    .select('region')
    .distinct()
    .where('state', '=', 'published')
    .orderBy('region');
  if (excludedTenderId) query = query.where('id', '!=', excludedTenderId);
  return (await query.execute()).map(({ region }) => region);
}

/** Reuses the spelling of another tender's region, so that the region filter lists it once. */
async function buildRow(
  ctx: Context,
  details: Parsed<typeof tenderRoutes.create>,
  tenderId?: string,
) {
  const { title, region, body } = details;
  const regions = await listRegions(ctx, tenderId);
  return {
    ...details,
    region:
      regions.find((name) => normalizeSearchText(name) === normalizeSearchText(region)) ?? region,
    searchText: [title, region, body].map(normalizeSearchText).join('\n'),
    publisherName: ctx.company.name,
  };
}

export const tenderHandlers: Handlers<typeof tenderRoutes> = {
  list(ctx, { kind, region, search, isUnpublished, cursor }) {
    let query = ctx.db
      .selectFrom('tenders')
      .select([...publicationColumns, 'kind', 'region'])
      .where(buildStateFilter(ctx, isUnpublished));
    if (kind) query = query.where('kind', '=', kind);
    if (region) query = query.where('region', '=', region);
    for (const word of normalizeSearchText(search).split(' ').filter(Boolean))
      query = query.where(sql<boolean>`strpos(search_text, ${word}) > 0`);
    return page(query, [isUnpublished ? 'tenders.createdAt' : 'tenders.publishedAt', 'desc'], {
      cursor,
    });
  },

  listRegions: (ctx) => listRegions(ctx),

  get: async (ctx, { tenderId }) =>
    authorizeRead(
      ctx,
      await found(ctx.db.selectFrom('tenders').selectAll().where('id', '=', tenderId)),
    ),

  async create(ctx, details) {
    const row = await buildRow(ctx, details);
    return found(
      ctx.db
        .insertInto('tenders')
        .values({ ...row, createdAt: ctx.now })
        .returning('id'),
    );
  },

  async update(ctx, { tenderId, ...details }) {
    const row = await buildRow(ctx, details, tenderId);
    const { state } = await found(
      ctx.db.updateTable('tenders').set(row).where('id', '=', tenderId).returning('state'),
    );
    if (state !== 'published') return;
    ctx.live.involveEveryone();
    await enqueue(ctx, fanOutTenderJob, { tenderId });
  },

  async setState(ctx, { tenderId, state }) {
    await setPublicationState(ctx, 'tenders', tenderId, state);
    if (state === 'published') await enqueue(ctx, fanOutTenderJob, { tenderId });
  },

  remove: (ctx, { tenderId }) => deletePublication(ctx, 'tenders', tenderId),
  getSubscription,
  setSubscription,
};
