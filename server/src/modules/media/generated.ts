import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Context } from '../../platform/context';
import type { JobRun } from '../../platform/jobs';
import { storeKey } from './attachments';

/** Stores a PDF that the server made, as unclaimed media. Retention deletes it unless it is claimed. */
export async function storeGeneratedPdf(
  job: JobRun,
  pdf: Uint8Array,
  uploaderId: string,
): Promise<{ id: string; sha256: string }> {
  const id = randomUUID();
  // Web Crypto hashes on the thread pool.
  const sha256 = Buffer.from(
    await crypto.subtle.digest('SHA-256', pdf as Uint8Array<ArrayBuffer>),
  ).toString('hex');
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'watchround-'));
  try {
    const temporaryPath = path.join(temporaryDirectory, 'generated');
    await writeFile(temporaryPath, pdf);
    await job.runtime.mediaStore.put(storeKey(job.companyId, id, sha256), temporaryPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
  await job.transact(({ db, now }) =>
    db
      .insertInto('media')
      .values({
        id,
        uploaderId,
        kind: 'pdf',
        claimed: false,
        createdAt: now,
        storedAt: now,
        contentType: 'application/pdf',
        bytes: pdf.length,
        sha256,
      })
      .execute(),
  );
  return { id, sha256 };
}

export async function claimGeneratedPdf({ db }: Context, id: string): Promise<void> {
  await db.updateTable('media').set({ claimed: true }).where('id', '=', id).execute();
}
