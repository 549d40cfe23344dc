import type { companyDocumentRoutes } from '@watchround/core/routes/companyDocuments';
import type { Context } from '../../platform/context';
import { contains } from '../../platform/database';
import type { Handlers } from '../../platform/handlers';
import { page } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { audit } from '../audit';
import { attachmentOf, claimMedia, eraseMedia } from '../media/attachments';

const selectDocuments = ({ db }: Context) => db.selectFrom('documents').selectAll();

export const companyDocumentHandlers: Handlers<typeof companyDocumentRoutes> = {
  list: (ctx, input) =>
    page(
      selectDocuments(ctx).where(contains(['title', 'notes', 'fileName'], input.search)),
      ['documents.createdAt', 'desc'],
      input,
    ),

  async get(ctx, { documentId }) {
    const document = await found(selectDocuments(ctx).where('id', '=', documentId));
    return { ...document, file: await attachmentOf(ctx, document.fileId) };
  },

  async create(ctx, details) {
    await claimMedia(ctx, 'document', [details.fileId]);
    return found(
      ctx.db
        .insertInto('documents')
        .values({ ...details, createdAt: ctx.now })
        .returning('id'),
    );
  },

  async update(ctx, { documentId, ...details }) {
    const previous = await found(selectDocuments(ctx).where('id', '=', documentId).forUpdate());
    const isFileReplaced = details.fileId !== previous.fileId;
    if (isFileReplaced) await claimMedia(ctx, 'document', [details.fileId]);
    await ctx.db.updateTable('documents').set(details).where('id', '=', documentId).execute();
    if (isFileReplaced) await eraseMedia(ctx, previous.fileId);
  },

  async remove(ctx, { documentId }) {
    const { title, fileId } = await found(
      ctx.db.deleteFrom('documents').where('id', '=', documentId).returningAll(),
    );
    await eraseMedia(ctx, fileId);
    await audit(ctx, 'companyDocuments.auditRemoved', { title });
  },
};
