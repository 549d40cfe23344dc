import type { Attachment, MediaKind } from '@watchround/core/routes/media';
import { MINUTE } from '@watchround/core/time';
import { buffer } from 'node:stream/consumers';
import type { Context, MemberContext } from '../../platform/context';
import type { StoredFile } from '../../platform/files';
import { enqueue, type Job } from '../../platform/jobs';
import { found, notFound } from '../../platform/refusal';

// An address stays the same for this long, so that it can be cached, and works for as long again.
const ADDRESS_STEP_MS = 30 * MINUTE;

// With the hash in it, a second upload under the same id cannot replace the first one's bytes.
export const storeKey = (companyId: string, id: string, sha256: string): string =>
  `${companyId}/${id.slice(0, 2)}/${id}-${sha256.slice(0, 16)}`;

/**
 * Ties files to the record that names them, whether or not they have arrived. Each must be the
 * caller's own and in no other record.
 */
export async function claimMedia(
  ctx: MemberContext,
  kind: MediaKind,
  ids: string[],
): Promise<void> {
  const wanted = [...new Set(ids)];
  if (wanted.length === 0) return;
  const claimed = await ctx.db
    .insertInto('media')
    .values(
      wanted.map((id) => ({ id, kind, uploaderId: ctx.me.id, claimed: true, createdAt: ctx.now })),
    )
    .onConflict((row) =>
      row
        .columns(['companyId', 'id'])
        .doUpdateSet({ claimed: true })
        .where('media.uploaderId', '=', ctx.me.id)
        .where('media.kind', '=', kind)
        .where('media.claimed', '=', false),
    )
    .returning('id')
    .execute();
  if (claimed.length < wanted.length) throw notFound();
}

/** Runs a job once a claimed file is there, which may be now. */
export async function whenStored<P extends object>(
  ctx: Context,
  id: string,
  job: Job<P>,
  payload: P,
) {
  const waiting = await ctx.db
    .updateTable('media')
    .set({ waitingJob: { name: job.name, payload } })
    .where('id', '=', id)
    .where('storedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!waiting) await enqueue(ctx, job, payload);
}

/** Call only with the ids of a record that the reader may see: the addresses open the files. */
export async function attachmentsOf(ctx: Context, ids: string[]): Promise<Attachment[]> {
  if (ids.length === 0) return [];
  const rows = await ctx.db
    .selectFrom('media')
    .select(['id', 'kind', 'seconds', 'storedAt'])
    .where('id', 'in', ids)
    .execute();
  const until = (Math.floor(Date.parse(ctx.now) / ADDRESS_STEP_MS) + 2) * ADDRESS_STEP_MS;
  const address = (id: string) =>
    `/media/${ctx.runtime.secrets.seal('media', [ctx.company.id, id, until])}`;
  return rows
    .map(({ storedAt, ...file }) => ({ ...file, url: storedAt && address(file.id) }))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export const attachmentOf = async (ctx: Context, id: string | null): Promise<Attachment | null> =>
  (await attachmentsOf(ctx, id ? [id] : []))[0] ?? null;

/** The file can be opened after the transaction has ended. */
export async function storedFile(ctx: Context, id: string): Promise<StoredFile> {
  const { contentType, bytes, sha256 } = await found(
    ctx.db.selectFrom('media').selectAll().where('id', '=', id),
  );
  if (!contentType || !bytes || !sha256) throw notFound();
  const key = storeKey(ctx.company.id, id, sha256);
  return { contentType, bytes, open: (range) => ctx.runtime.mediaStore.read(key, range) };
}

export const bytesOf = async (file: StoredFile): Promise<Buffer> => buffer(await file.open());

export const eraseFileJob: Job<{ key: string }> = {
  name: 'media.erase',
  lane: 'heavy',
  run: ({ runtime }, { key }) => runtime.mediaStore.remove(key),
};

export async function eraseMedia(ctx: Context, id: string): Promise<void> {
  const { sha256 } = await found(
    ctx.db.deleteFrom('media').where('id', '=', id).returning('sha256'),
  );
  if (sha256) await enqueue(ctx, eraseFileJob, { key: storeKey(ctx.company.id, id, sha256) });
}
