import type {
  CategoryRecord,
  incidentCategoryRoutes,
} from '@watchround/core/routes/incidentCategories';
import {
  getCategoryLabel,
  isSystemCategory,
  type CategoryKey,
} from '@watchround/core/rules/incident';
import { languages, translator } from '@watchround/core/translate';
import type { Context } from '../../platform/context';
import type { Handlers } from '../../platform/handlers';
import { conflict, found, invalid } from '../../platform/refusal';

const MAX_CATEGORIES = 100;

const selectCategories = ({ db }: Context) => db.selectFrom('incidentCategories').selectAll();

export const listCategories = (ctx: Context): Promise<CategoryRecord[]> =>
  selectCategories(ctx).orderBy('seq').execute();

export const getCategoryByKey = (ctx: Context, key: CategoryKey): Promise<CategoryRecord> =>
  found(selectCategories(ctx).where('key', '=', key));

/** Rejects a system category. A retired one is returned, since a queued report may name it. */
export async function getReportableCategory(ctx: Context, id: string): Promise<CategoryRecord> {
  const category = await found(selectCategories(ctx).where('id', '=', id));
  if (isSystemCategory(category)) throw conflict('incidents.systemCategory');
  return category;
}

/** The label of `category` in each language, in lower case. */
export const listCategoryLabels = (category: Pick<CategoryRecord, 'key' | 'name'>): string[] =>
  languages.map((language) => getCategoryLabel(translator(language), category).toLowerCase());

function assertUniqueName(name: string, otherCategories: CategoryRecord[]): void {
  if (otherCategories.flatMap(listCategoryLabels).includes(name.toLowerCase()))
    throw invalid('name', 'incidents.categoryExists');
}

export const incidentCategoryHandlers: Handlers<typeof incidentCategoryRoutes> = {
  list: listCategories,

  async create(ctx, { name }) {
    const categories = await listCategories(ctx);
    if (categories.length >= MAX_CATEGORIES)
      throw conflict('field.tooMany', { limit: MAX_CATEGORIES });
    assertUniqueName(name, categories);
    ctx.live.involveEveryone();
    return found(ctx.db.insertInto('incidentCategories').values({ name }).returning('id'));
  },

  async rename(ctx, { incidentCategoryId, name }) {
    const { id } = await getReportableCategory(ctx, incidentCategoryId);
    const otherCategories = (await listCategories(ctx)).filter((category) => category.id !== id);
    assertUniqueName(name, otherCategories);
    await ctx.db.updateTable('incidentCategories').set({ name }).where('id', '=', id).execute();
    ctx.live.involveEveryone();
  },

  async setRetired(ctx, { incidentCategoryId, isRetired }) {
    const { id } = await getReportableCategory(ctx, incidentCategoryId);
    await ctx.db
      .updateTable('incidentCategories')
      .set({ isRetired })
      .where('id', '=', id)
      .execute();
    ctx.live.involveEveryone();
  },
};
