import type { articleRoutes } from '@watchround/core/routes/articles';
import { sql } from 'kysely';
import { inCompany, type Context } from '../../platform/context';
import { contains } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { attachmentOf, claimMedia, eraseMedia } from '../media/attachments';
import {
  authorizeRead,
  buildStateFilter,
  deletePublication,
  publicationColumns,
  setPublicationState,
} from './publications';

const selectArticle = ({ db }: Context, articleId: string) =>
  db.selectFrom('articles').selectAll().where('id', '=', articleId);

async function findPublishedFile({ db }: Context, articleId: string) {
  const { rows } = await sql<{
    companyId: string;
    fileId: string;
  }>`select * from get_published_file(${articleId})`.execute(db);
  return rows[0];
}

export const articleHandlers: Handlers<typeof articleRoutes> = {
  list(ctx, { section, search, isUnpublished, cursor }) {
    let query = ctx.db
      .selectFrom('articles')
      .select([...publicationColumns, 'section'])
      .where(buildStateFilter(ctx, isUnpublished))
      .where(contains(['title', 'fileName'], search));
    if (section) query = query.where('section', '=', section);
    return page(query, [isUnpublished ? 'articles.createdAt' : 'articles.publishedAt', 'desc'], {
      cursor,
    });
  },

  get: {
    // Detached, because the file's address is signed in a transaction of the publishing company.
    async detached({ runtime, transact }, { articleId }) {
      const { article, source } = await transact(async (ctx) => {
        const row = authorizeRead(ctx, await found(selectArticle(ctx, articleId)));
        return {
          article: row,
          source: row.canEdit ? row : await findPublishedFile(ctx, articleId),
        };
      });
      if (!source?.fileId) return { ...article, file: null };
      return {
        ...article,
        file: await inCompany(runtime, source.companyId, (ctx) => attachmentOf(ctx, source.fileId)),
      };
    },
  },

  async create(ctx, details) {
    if (details.fileId) await claimMedia(ctx, 'document', [details.fileId]);
    return found(
      ctx.db
        .insertInto('articles')
        .values({ ...details, publisherName: ctx.company.name, createdAt: ctx.now })
        .returning('id'),
    );
  },

  async update(ctx, { articleId, ...details }) {
    const previous = await found(
      selectArticle(ctx, articleId).where('companyId', '=', ctx.company.id).forUpdate(),
    );
    const isFileReplaced = details.fileId !== previous.fileId;
    if (isFileReplaced && details.fileId) await claimMedia(ctx, 'document', [details.fileId]);
    await ctx.db.updateTable('articles').set(details).where('id', '=', articleId).execute();
    if (isFileReplaced && previous.fileId) await eraseMedia(ctx, previous.fileId);
    if (previous.state === 'published') ctx.live.involveEveryone();
  },

  async remove(ctx, { articleId }) {
    const { fileId } = await found(selectArticle(ctx, articleId).forUpdate());
    await deletePublication(ctx, 'articles', articleId);
    if (fileId) await eraseMedia(ctx, fileId);
  },

  setState: (ctx, { articleId, state }) => setPublicationState(ctx, 'articles', articleId, state),
};
