import type { Checkpoint, PatrolRoute } from '@watchround/core/routes/patrolRoutes';
import { MAX_CODE_LENGTH, runRoutes, type ScanRecord } from '@watchround/core/routes/runs';
import {
  findCheckpointByCode,
  type LastFix,
  type Scan,
  type ScanVerdict,
} from '@watchround/core/rules/checkpoint';
import { evaluateRun } from '@watchround/core/rules/run';
import { between, SECOND } from '@watchround/core/time';
import { lastGoodFix, localRun, startedRounds, type LocalRun } from '@/lib/stores/dutyStore';
import { deviceNow, serverTime } from '@/lib/utils/clock';
import { newId } from '@/lib/utils/ids';
import { filesOf } from './outbox/item';
import { enqueueWrite, waitingIds } from './outbox/queue';
import { currentPosition } from './position';
import { beginTrack } from './tracking';

const POSITION_TIMEOUT_MS = 5 * SECOND;
const MAX_STARTED_ROUNDS = 100;

/** A scan that has been captured but not yet queued. */
export interface ScanDraft {
  scan: Scan;
  checkpoint: Checkpoint | undefined;
  proof: { code: string } | { checkpointId: string; selfieId: string | null };
  deviceAt: string;
  note?: string;
}

export async function startRun(
  { id: routeId, version, name, checkpoints }: PatrolRoute,
  roundId: string | undefined,
): Promise<void> {
  const id = newId();
  const startedAt = serverTime();
  await enqueueWrite(
    runRoutes.start,
    { id, routeId, version, at: deviceNow() },
    { id, label: 'patrol.started', detail: name },
  );
  await localRun.set({ id, routeName: name, startedAt, stoppedAt: null, checkpoints, scans: [] });
  if (roundId)
    await startedRounds.set(
      [...startedRounds.get(), { id: roundId, startedAt }].slice(-MAX_STARTED_ROUNDS),
    );
  void beginTrack();
}

export async function endRun(run: LocalRun, reason = ''): Promise<void> {
  await enqueueWrite(
    runRoutes.end,
    { runId: run.id, at: deviceNow(), reason },
    {
      label: 'patrol.ended',
      detail: run.routeName,
      after: [run.id, ...run.scans.map(({ id }) => id)],
    },
  );
  await localRun.set({ ...run, stoppedAt: serverTime() });
}

function getLastFix(run: LocalRun, at: string): LastFix | null {
  const fix = lastGoodFix.get();
  if (fix?.runId !== run.id) return null;
  const { lat, lng, accuracyM, mocked } = fix;
  return { lat, lng, accuracyM, mocked, ageMs: Math.max(0, between(fix.at, at)) };
}

async function captureScan(
  run: LocalRun,
  checkpoint: Checkpoint | undefined,
  details: Pick<Scan, 'method' | 'face'>,
): Promise<Omit<ScanDraft, 'proof'>> {
  const position = await currentPosition(POSITION_TIMEOUT_MS);
  const at = serverTime();
  const scan: Scan = {
    ...details,
    id: newId(),
    at,
    checkpointId: checkpoint?.id ?? null,
    position,
    lastFix: checkpoint?.isIndoor ? getLastFix(run, at) : null,
    answers: [],
    photoId: null,
  };
  return { scan, checkpoint, deviceAt: deviceNow() };
}

export async function captureCodeScan(run: LocalRun, scannedText: string): Promise<ScanDraft> {
  // Any QR code can end up in front of the camera, and must pass the server's validation.
  const code =
    scannedText
      .trim()
      .slice(0, MAX_CODE_LENGTH)
      .replace(/[^ -~]/g, '?') || '?';
  const checkpoint = findCheckpointByCode(run.checkpoints, code);
  return { ...(await captureScan(run, checkpoint, { method: 'qr', face: null })), proof: { code } };
}

/** `selfieId` is null for a guard who has not consented to face checks. */
export async function captureFaceScan(
  run: LocalRun,
  checkpoint: Checkpoint,
  selfieId: string | null,
): Promise<ScanDraft> {
  const face = selfieId ? null : 'not_enrolled';
  return {
    ...(await captureScan(run, checkpoint, { method: 'face', face })),
    proof: { checkpointId: checkpoint.id, selfieId },
  };
}

function enqueueScan(
  runId: string,
  { scan, checkpoint, proof, deviceAt, note }: ScanDraft,
): Promise<void> {
  const { id, position, lastFix, answers, photoId } = scan;
  const input = { id, runId, at: deviceAt, position, lastFix, answers, photoId, note };
  const photoIds = [photoId, 'selfieId' in proof ? proof.selfieId : null].filter(
    (mediaId) => mediaId !== null,
  );
  const description = {
    id,
    label: 'patrol.scanned' as const,
    detail: checkpoint?.name,
    after: [runId, ...waitingIds('consent.title')],
    files: filesOf('photo', photoIds),
  };
  return 'code' in proof
    ? enqueueWrite(runRoutes.scan, { ...input, ...proof }, description)
    : enqueueWrite(runRoutes.checkFace, { ...input, ...proof }, description);
}

export const judgeDraft = (run: LocalRun, { scan }: ScanDraft): ScanVerdict =>
  evaluateRun({ ...run, scans: [...run.scans, scan] }, scan.at).scans.find(
    ({ id }) => id === scan.id,
  )!;

/** Queues `draft` whether or not it counts. Returns null if it has been recorded already. */
export async function recordScan(draft: ScanDraft): Promise<ScanVerdict | null> {
  const run = localRun.get();
  if (!run || run.scans.some(({ id }) => id === draft.scan.id)) return null;
  await enqueueScan(run.id, draft);
  await localRun.set({ ...run, scans: [...run.scans, draft.scan] });
  return judgeDraft(run, draft);
}

/** Copies new face verdicts from `serverScans` into the local run, and returns those scans. */
export async function adoptFaceVerdicts(serverScans: ScanRecord[]): Promise<ScanRecord[]> {
  const run = localRun.get();
  const checkedScans = serverScans.filter(
    ({ id, face }) => face && run?.scans.some((scan) => scan.id === id && !scan.face),
  );
  if (!run || checkedScans.length === 0) return [];
  const scans = run.scans.map((scan) => ({
    ...scan,
    face: checkedScans.find(({ id }) => id === scan.id)?.face ?? scan.face,
  }));
  await localRun.set({ ...run, scans });
  return checkedScans;
}
