import { runRoutes, type RunRecord, type ScanRecord } from '@watchround/core/routes/runs';
import { evaluateRun } from '@watchround/core/rules/run';
import { SECOND } from '@watchround/core/time';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useScanText } from '@/lib/hooks/useScanText';
import { useOutboxItems } from '@/lib/services/outbox/queue';
import { announceFailure, announceSuccess } from '@/lib/services/outcome';
import { adoptFaceVerdicts } from '@/lib/services/runs';
import type { LocalRun } from '@/lib/stores/dutyStore';
import { RunInProgress } from './RunInProgress';
import { RunSummary } from './RunSummary';

const REFRESH_INTERVAL_MS = 10 * SECOND;

/** Reads the server's copy of `run` once its start has synced, and adopts its face verdicts. */
function useServerRun(run: LocalRun): RunRecord | undefined {
  const describeScan = useScanText();
  const isQueued = useOutboxItems((items) => items.some(({ id }) => id === run.id));
  const { data } = useRead(runRoutes.get, isQueued ? null : { runId: run.id });
  const announceVerdict = useEffectEvent((scan: ScanRecord) => {
    const announce = scan.outcome === 'hit' ? announceSuccess : announceFailure;
    announce(describeScan(scan, run.checkpoints.find(({ id }) => id === scan.checkpointId)?.name));
  });
  useEffect(() => {
    void adoptFaceVerdicts(data?.scans ?? []).then((scans) =>
      scans.forEach((scan) => announceVerdict(scan)),
    );
  }, [data, run]);
  return data;
}

export function ActiveRun({ run }: { run: LocalRun }) {
  const evaluation = evaluateRun(run, useNow(REFRESH_INTERVAL_MS));
  const isReleased = useServerRun(run)?.isReleased ?? false;
  const RunView = evaluation.state === 'running' ? RunInProgress : RunSummary;
  return <RunView run={run} evaluation={evaluation} isReleased={isReleased} />;
}
