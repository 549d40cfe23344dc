import type { Updateable } from 'kysely';
import type { Context, MemberContext } from '../../platform/context';
import { loggable } from '../../platform/errorReplies';
import { enqueue, type Job, type JobRun } from '../../platform/jobs';
import { found } from '../../platform/refusal';
import type { Tables } from '../../platform/tables';
import { bytesOf, claimMedia, eraseMedia, storedFile } from '../media/attachments';
import { claimGeneratedPdf, storeGeneratedPdf } from '../media/generated';
import { convertUpload } from './conversion';

type DocumentChanges = Updateable<Tables['contractDocuments']>;

export const selectDocument = ({ db }: Context, documentId: string) =>
  db
    .selectFrom('contractDocuments')
    .innerJoin('media', 'media.id', 'uploadId')
    .selectAll('contractDocuments')
    .select(['uploaderId', 'sha256 as uploadHash'])
    .where('contractDocuments.id', '=', documentId);

/** Does nothing if the document is ready or was deleted meanwhile. */
async function updateDocument(
  ctx: Context,
  documentId: string,
  changes: DocumentChanges,
): Promise<void> {
  const document = await ctx.db
    .updateTable('contractDocuments')
    .set({ problem: null, ...changes })
    .where('id', '=', documentId)
    .where('state', '!=', 'ready')
    .returning('pdfId')
    .executeTakeFirst();
  if (document?.pdfId) await claimGeneratedPdf(ctx, document.pdfId);
  ctx.live.changed('contracts');
}

async function prepareDocument(
  job: JobRun,
  document: { id: string; uploadId: string; uploaderId: string },
): Promise<DocumentChanges> {
  const upload = await job.transact(async (ctx) => {
    await updateDocument(ctx, document.id, { state: 'checking' });
    return storedFile(ctx, document.uploadId);
  });
  const result = await convertUpload(job.runtime, await bytesOf(upload), () =>
    job.transact((ctx) => updateDocument(ctx, document.id, { state: 'converting' })),
  );
  if ('problem' in result) return { state: 'failed', problem: result.problem };
  const pdf = await storeGeneratedPdf(job, result.file, document.uploaderId);
  return { state: 'ready', pdfId: pdf.id, pageCount: result.pageCount };
}

export const prepareDocumentJob: Job<{ documentId: string }> = {
  name: 'contracts.prepareDocument',
  lane: 'heavy',
  async run(job, { documentId }) {
    const document = await job.transact((ctx) =>
      selectDocument(ctx, documentId).executeTakeFirst(),
    );
    if (!document || document.state === 'ready') return;
    const changes = await prepareDocument(job, document).catch((error): DocumentChanges => {
      job.runtime.log.error(loggable(error), 'contract document preparation failed');
      return { state: 'failed', problem: 'server_error' };
    });
    await job.transact((ctx) => updateDocument(ctx, documentId, changes));
  },
};

export async function enqueuePreparation(ctx: Context, documentId: string): Promise<void> {
  await updateDocument(ctx, documentId, { state: 'queued' });
  await enqueue(ctx, prepareDocumentJob, { documentId }, { key: documentId });
}

/** Returns the id of a new document for the caller's finished upload. */
export async function createDocument(ctx: MemberContext, uploadId: string): Promise<string> {
  await storedFile(ctx, uploadId);
  await claimMedia(ctx, 'document', [uploadId]);
  const { id } = await found(
    ctx.db.insertInto('contractDocuments').values({ uploadId }).returning('id'),
  );
  await enqueuePreparation(ctx, id);
  return id;
}

export async function deleteUnusedDocument(ctx: Context, documentId: string): Promise<void> {
  const document = await ctx.db
    .deleteFrom('contractDocuments')
    .where('id', '=', documentId)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb.selectFrom('contracts').select('contracts.id').where('documentId', '=', documentId),
        ),
      ),
    )
    .returning(['uploadId', 'pdfId'])
    .executeTakeFirst();
  if (document) await eraseMedia(ctx, document.uploadId);
  if (document?.pdfId) await eraseMedia(ctx, document.pdfId);
}
