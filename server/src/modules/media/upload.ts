import { MAX_MEGABYTES, type MediaKind } from '@watchround/core/routes/media';
import type { FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MemberContext } from '../../platform/context';
import type { Call } from '../../platform/handlers';
import { enqueue } from '../../platform/jobs';
import { invalid, notFound, Refusal } from '../../platform/refusal';
import { createSyncedWriteStream } from '../../platform/syncedWrites';
import { storeKey } from './attachments';
import { inspect } from './inspect';

const MEGABYTE = 1024 * 1024;

interface Upload {
  id: string;
  kind: MediaKind;
}

async function spool(request: FastifyRequest, kind: MediaKind, target: string) {
  const limit = MAX_MEGABYTES[kind];
  const tooLarge = new Refusal(413, 'media.tooLarge', { limit }, 'file');
  if (Number(request.headers['content-length']) > (limit + 1) * MEGABYTE) throw tooLarge;
  const part =
    request.isMultipart() && (await request.file({ limits: { fileSize: limit * MEGABYTE } }));
  if (!part) throw invalid('file', 'field.required');

  const hash = createHash('sha256');
  const output = createSyncedWriteStream(target);
  await pipeline(
    part.file.on('data', (chunk: Buffer) => hash.update(chunk)),
    output,
  );
  if (part.file.truncated) throw tooLarge;
  return { bytes: output.bytesWritten, sha256: hash.digest('hex') };
}

/** Makes the id the caller's, unless it is someone else's already. */
async function reserve({ db, me, now, company }: MemberContext, { id, kind }: Upload) {
  const row = await db
    .insertInto('media')
    .values({ id, kind, uploaderId: me.id, claimed: false, createdAt: now })
    .onConflict((existing) => existing.columns(['companyId', 'id']).doUpdateSet({ id }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (row.uploaderId !== me.id || row.kind !== kind) throw notFound();
  return { companyId: company.id, isStored: row.storedAt !== null };
}

type Facts = Awaited<ReturnType<typeof spool>> & Awaited<ReturnType<typeof inspect>>;

async function markStored(ctx: MemberContext, id: string, facts: Facts): Promise<void> {
  const row = await ctx.db
    .updateTable('media')
    .set({ ...facts, storedAt: ctx.now })
    .where('id', '=', id)
    .where('storedAt', 'is', null)
    .returning(['waitingJob', 'claimed'])
    .executeTakeFirst();
  if (row?.waitingJob) await enqueue(ctx, { name: row.waitingJob.name }, row.waitingJob.payload);
  if (row?.claimed) ctx.live.changed('media');
}

export async function receiveUpload(call: Call, upload: Upload): Promise<void> {
  const { companyId, isStored } = await call.transact((ctx) => reserve(ctx, upload));
  const folder = await mkdtemp(path.join(tmpdir(), 'watchround-'));
  try {
    const file = path.join(folder, 'upload');
    // A repeat is still read to its end, or its sender would see a broken connection.
    const received = await spool(call.request, upload.kind, file);
    if (isStored) return;
    const facts = { ...received, ...(await inspect(file, upload.kind)) };
    await call.runtime.mediaStore.put(storeKey(companyId, upload.id, facts.sha256), file);
    await call.transact((ctx) => markStored(ctx, upload.id, facts));
  } finally {
    await rm(folder, { recursive: true });
  }
}
