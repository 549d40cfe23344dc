import type { PatrolRoute } from '@watchround/core/routes/patrolRoutes';
import { MAX_CODE_LENGTH, runRoutes } from '@watchround/core/routes/runs';
import { judgeScan } from '@watchround/core/rules/checkpoint';
import { SECOND } from '@watchround/core/time';
import { localRun, type LocalRun } from '@/lib/stores/dutyStore';
import { deviceNow, serverTime } from '@/lib/utils/clock';
import { newId } from '@/lib/utils/ids';
import { enqueueWrite } from './outbox/queue';
import { currentPosition } from './position';
import { beginTrack } from './tracking';

export async function startRun({
  id: routeId,
  version,
  name,
  checkpoints,
}: PatrolRoute): Promise<void> {
  const id = newId();
  await enqueueWrite(
    runRoutes.start,
    { id, routeId, version, at: deviceNow() },
    { id, label: 'patrol.started', detail: name },
  );
  const points = checkpoints.map((point) => ({ ...point, hitAt: null }));
  await localRun.set({ id, routeName: name, startedAt: serverTime(), endedAt: null, points });
  void beginTrack();
}

export async function endRun(run: LocalRun): Promise<void> {
  await enqueueWrite(
    runRoutes.end,
    { runId: run.id, at: deviceNow() },
    { label: 'patrol.ended', detail: run.routeName, after: [run.id] },
  );
  await localRun.set({ ...run, endedAt: serverTime() });
}

/** Judges a scan on the spot, queues it either way, and ends the run after its last point. */
export async function recordScan(run: LocalRun, scanned: string) {
  // Any QR code can end up in front of the camera, and must not be refused by the server.
  const code =
    scanned
      .trim()
      .slice(0, MAX_CODE_LENGTH)
      .replace(/[^ -~]/g, '?') || '?';
  const position = await currentPosition(5 * SECOND);
  const verdict = judgeScan(run.points, code, position);
  await enqueueWrite(
    runRoutes.scan,
    { id: newId(), runId: run.id, code, at: deviceNow(), position },
    { label: 'patrol.scanned', detail: verdict.point?.name, after: [run.id] },
  );
  if (verdict.outcome === 'hit') {
    const points = run.points.map((point) =>
      point === verdict.point ? { ...point, hitAt: serverTime() } : point,
    );
    await (points.every((point) => point.hitAt) ? endRun : localRun.set)({ ...run, points });
  }
  return verdict;
}
