import type { Parsed } from '@watchround/core/route';
import type { FaceMatch, visitorRoutes } from '@watchround/core/routes/visitors';
import { MATCH_THRESHOLD } from '@watchround/core/rules/face';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Call } from '../../platform/handlers';
import type { Job } from '../../platform/jobs';
import { found, invalid } from '../../platform/refusal';
import { readFace } from '../faces';
import { postById } from '../posts';

const MAX_COMPARED_VISITS = 2000;

/** The cosine of `embedding` and each row's, computed in PostgreSQL so that no embeddings are transferred. */
const selectSimilarity = (embedding: number[]) =>
  sql<number>`(select sum(stored * given) from (select unnest(embedding) as stored, unnest(${embedding}::real[]) as given) pairs)`.as(
    'similarity',
  );

async function findClosestMatch(
  { db }: Context,
  postId: string,
  { embedding, model }: { embedding: number[]; model: string },
): Promise<FaceMatch | null> {
  const member = await db
    .selectFrom('faceTemplates')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['name', selectSimilarity(embedding)])
    .where('model', '=', model)
    .where('status', '=', 'active')
    .orderBy('similarity', 'desc')
    .limit(1)
    .executeTakeFirst();
  const recentVisits = db
    .selectFrom('visitors')
    .selectAll()
    .where('postId', '=', postId)
    .where('faceModel', '=', model)
    .orderBy('inAt', 'desc')
    .limit(MAX_COMPARED_VISITS);
  const visit = await db
    .selectFrom(recentVisits.as('visits'))
    .select(['name', 'idLast4', 'host', 'purpose', selectSimilarity(embedding)])
    .orderBy('similarity', 'desc')
    .orderBy('inAt', 'desc')
    .limit(1)
    .executeTakeFirst();

  if (visit && visit.similarity >= Math.max(MATCH_THRESHOLD, member?.similarity ?? 0))
    return { source: 'visitor', details: visit };
  return member && member.similarity >= MATCH_THRESHOLD
    ? { source: 'staff', details: member }
    : null;
}

export async function matchFace(
  call: Call,
  { postId, photoId }: Parsed<typeof visitorRoutes.matchFace>,
): Promise<{ match: FaceMatch | null }> {
  await call.transact(async (ctx) => {
    await postById(ctx, postId);
    // Only the operator's own new photo, so that no other record's photo can be identified.
    await found(
      ctx.db
        .selectFrom('media')
        .select('id')
        .where((eb) =>
          eb.and({ id: photoId, kind: 'photo', uploaderId: ctx.me.id, claimed: false }),
        ),
    );
  });
  const reading = await readFace(call, photoId);
  if (reading.outcome !== 'face') throw invalid('photoId', `faces.retake.${reading.outcome}`);
  return { match: await call.transact((ctx) => findClosestMatch(ctx, postId, reading)) };
}

export const storeVisitorFaceJob: Job<{ visitorId: string; photoId: string }> = {
  name: 'visitors.storeFace',
  lane: 'heavy',
  async run(job, { visitorId, photoId }) {
    const reading = await readFace(job, photoId);
    if (reading.outcome !== 'face') return;
    await job.transact(({ db }) =>
      db
        .updateTable('visitors')
        .set({ embedding: reading.embedding, faceModel: reading.model })
        .where('id', '=', visitorId)
        .execute(),
    );
  },
};
