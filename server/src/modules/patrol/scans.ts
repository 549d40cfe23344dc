import type { Parsed } from '@watchround/core/route';
import type { Checkpoint } from '@watchround/core/routes/patrolRoutes';
import type { runRoutes } from '@watchround/core/routes/runs';
import {
  findCheckpointByCode,
  listFailedQuestions,
  type Scan,
  type ScanVerdict,
} from '@watchround/core/rules/checkpoint';
import type { FaceVerdict } from '@watchround/core/rules/face';
import { translator } from '@watchround/core/translate';
import { correctedTime, type MemberContext } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { notFound } from '../../platform/refusal';
import { checkFace } from '../faces';
import { getCategoryByKey } from '../incidents/categories';
import { insertIncident, isIncidentStored } from '../incidents/open';
import { claimMedia, whenStored } from '../media/attachments';
import { memberById } from '../members/directory';
import { reconcileRun } from './reconcile';
import { listCheckpoints } from './routes';
import { lockOwnRun, type RunRow } from './runQueries';

type NewScan = Omit<Scan, 'checkpointId'> & {
  runId: string;
  note: string;
  selfieId: string | null;
};

export const checkpointFaceJob: Job<{
  scanId: string;
  runId: string;
  memberId: string;
  selfieId: string;
}> = {
  name: 'patrol.checkFace',
  lane: 'heavy',
  async run(job, { scanId, runId, memberId, selfieId }) {
    const face = await checkFace(job, memberId, selfieId);
    await job.transact(async (ctx) => {
      await ctx.db
        .updateTable('scans')
        .set({ face })
        .where('id', '=', scanId)
        .where('face', 'is', null)
        .execute();
      await reconcileRun(ctx, runId);
    });
  },
};

/** A failed answer is reported even if its scan does not count. */
async function reportFailedAnswers(
  ctx: MemberContext,
  run: RunRow,
  checkpoint: Checkpoint,
  scan: NewScan,
): Promise<void> {
  const failedQuestions = listFailedQuestions(checkpoint, scan.answers);
  if (failedQuestions.length === 0 || (await isIncidentStored(ctx, scan.id))) return;
  const t = translator(ctx.caller.language);
  const lines = failedQuestions.map(
    ({ text, expectedAnswer }) => `${text} ${t(expectedAnswer ? 'common.no' : 'common.yes')}`,
  );
  await insertIncident(ctx, {
    id: scan.id,
    at: scan.at,
    position: scan.position,
    reporterId: run.memberId,
    postId: run.postId,
    runId: run.id,
    category: await getCategoryByKey(ctx, 'failed_check'),
    severity: 'medium',
    locationNote: `${checkpoint.name} · ${run.routeName}`,
    note: [...lines, scan.note].join('\n').trim(),
    mediaIds: scan.photoId ? [scan.photoId] : [],
  });
}

async function insertScan(
  ctx: MemberContext,
  run: RunRow,
  checkpoint: Checkpoint | undefined,
  scan: NewScan,
): Promise<void> {
  const { selfieId, photoId } = scan;
  await claimMedia(
    ctx,
    'photo',
    [selfieId, photoId].filter((id) => id !== null),
  );
  await ctx.db
    .insertInto('scans')
    .values({ ...scan, checkpointId: checkpoint?.id, receivedAt: ctx.now })
    .execute();
  if (selfieId)
    await whenStored(ctx, selfieId, checkpointFaceJob, {
      scanId: scan.id,
      runId: run.id,
      memberId: run.memberId,
      selfieId,
    });
  if (checkpoint) await reportFailedAnswers(ctx, run, checkpoint, scan);
}

async function recordScan(
  ctx: MemberContext,
  run: RunRow,
  checkpoint: Checkpoint | undefined,
  scan: NewScan,
): Promise<ScanVerdict> {
  const existing = await ctx.db
    .selectFrom('scans')
    .select('id')
    .where('id', '=', scan.id)
    .executeTakeFirst();
  if (!existing)
    await insertScan(ctx, run, checkpoint, { ...scan, at: correctedTime(ctx, scan.at) });
  const verdict = (await reconcileRun(ctx, run.id)).scans.find(({ id }) => id === scan.id);
  if (!verdict) throw notFound();
  return verdict;
}

export async function recordCodeScan(
  ctx: MemberContext,
  { code, ...details }: Parsed<typeof runRoutes.scan>,
): Promise<ScanVerdict> {
  const run = await lockOwnRun(ctx, details.runId);
  const checkpoint = findCheckpointByCode(await listCheckpoints(ctx, run), code);
  return recordScan(ctx, run, checkpoint, { ...details, method: 'qr', face: null, selfieId: null });
}

/** Without consent no selfie is kept, and the guard counts as having no face photo. */
async function resolveSelfie(
  ctx: MemberContext,
  selfieId: string | null,
): Promise<{ selfieId: string | null; face: FaceVerdict | null }> {
  const { faceConsent } = await memberById(ctx, ctx.me.id);
  if (!faceConsent) return { selfieId: null, face: 'not_enrolled' };
  return { selfieId, face: selfieId ? null : 'no_face' };
}

export async function recordFaceScan(
  ctx: MemberContext,
  { checkpointId, selfieId, ...details }: Parsed<typeof runRoutes.checkFace>,
): Promise<ScanVerdict> {
  const run = await lockOwnRun(ctx, details.runId);
  const checkpoint = (await listCheckpoints(ctx, run)).find(({ id }) => id === checkpointId);
  return recordScan(ctx, run, checkpoint, {
    ...details,
    method: 'face',
    ...(await resolveSelfie(ctx, selfieId)),
  });
}
