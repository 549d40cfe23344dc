import { MAX_FACE_PHOTOS, type faceRoutes } from '@watchround/core/routes/faces';
import { judgeFace, type FaceVerdict } from '@watchround/core/rules/face';
import type { Context, MemberContext } from '../platform/context';
import type { Handlers } from '../platform/handlers';
import type { JobRun } from '../platform/jobs';
import { conflict, found, invalid } from '../platform/refusal';
import type { FaceReading } from '../ports/faceEngine';
import { audit } from './audit';
import { attachmentsOf, bytesOf, claimMedia, eraseMedia, storedFile } from './media/attachments';
import { activeMember, memberById } from './members/directory';

/** A job or a detached route: the engine is slow, so no transaction is open while it works. */
type Worker = Pick<JobRun, 'runtime' | 'transact'>;

const templatesOf = ({ db }: Context, memberId: string) =>
  db
    .selectFrom('faceTemplates')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('createdAt')
    .execute();

export async function readFace(worker: Worker, photoId: string): Promise<FaceReading> {
  const file = await worker.transact((ctx) => storedFile(ctx, photoId));
  return worker.runtime.faceEngine.read(await bytesOf(file));
}

/** Compares a stored photo with a member's face library. */
export async function checkFace(
  worker: Worker,
  memberId: string,
  photoId: string,
): Promise<FaceVerdict> {
  const reading = await readFace(worker, photoId);
  if (reading.outcome !== 'face') return 'no_face';
  const templates = await worker.transact((ctx) => templatesOf(ctx, memberId));
  const comparable = templates.filter(({ model }) => model === reading.model);
  return judgeFace(
    reading.embedding,
    comparable.map(({ embedding }) => embedding),
  );
}

async function removeTemplate(ctx: Context, id: string) {
  const template = await found(
    ctx.db.deleteFrom('faceTemplates').where('id', '=', id).returning(['memberId', 'photoId']),
  );
  await eraseMedia(ctx, template.photoId);
  return template;
}

export async function forgetFaces(ctx: Context, memberId: string): Promise<void> {
  for (const { id } of await templatesOf(ctx, memberId)) await removeTemplate(ctx, id);
}

async function assertMayEnrol(ctx: MemberContext, memberId: string) {
  const member = await activeMember(ctx, memberId);
  if (!member.faceConsent) throw conflict('faces.noConsent', { name: member.name });
  if ((await templatesOf(ctx, memberId)).length >= MAX_FACE_PHOTOS) {
    throw invalid('photoId', 'field.tooMany', { limit: MAX_FACE_PHOTOS });
  }
  return member;
}

export const faceHandlers: Handlers<typeof faceRoutes> = {
  async list(ctx, { memberId }) {
    await memberById(ctx, memberId);
    const templates = await templatesOf(ctx, memberId);
    const photos = await attachmentsOf(
      ctx,
      templates.map(({ photoId }) => photoId),
    );
    return photos.map((photo, index) => ({ id: templates[index]!.id, photo }));
  },

  add: {
    async detached(call, { memberId, photoId }) {
      await call.transact((ctx) => assertMayEnrol(ctx, memberId));
      const reading = await readFace(call, photoId);
      return call.transact(async (ctx) => {
        // Again, since consent may have been withdrawn while the engine worked.
        const { name } = await assertMayEnrol(ctx, memberId);
        await claimMedia(ctx, 'photo', [photoId]);
        if (reading.outcome !== 'face') throw invalid('photoId', `faces.retake.${reading.outcome}`);
        await audit(ctx, 'audit.faceAdded', { name });
        return ctx.db
          .insertInto('faceTemplates')
          .values({
            memberId,
            photoId,
            model: reading.model,
            embedding: reading.embedding,
            createdAt: ctx.now,
          })
          .returning('id')
          .executeTakeFirstOrThrow();
      });
    },
  },

  async remove(ctx, { faceId }) {
    const { memberId } = await removeTemplate(ctx, faceId);
    await audit(ctx, 'audit.faceRemoved', { name: (await memberById(ctx, memberId)).name });
  },
};
