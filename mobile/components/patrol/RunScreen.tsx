import { runRoutes } from '@watchround/core/routes/runs';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { AttemptsCard } from './AttemptsCard';
import { PointEvidence, ScanEvidence } from './PointEvidence';
import { RunCard } from './RunCard';
import { RunPointsCard } from './RunPointsCard';
import { TrackReplay } from './TrackReplay';

export function RunScreen({ runId }: { runId: string }) {
  const t = useText();
  return (
    <Screen title={t('patrol.run')}>
      <QueryView query={useRead(runRoutes.get, { runId })}>
        {(run) => (
          <>
            <RunCard run={run} />
            {run.isReleased && <StatusRow icon="emergency" text={t('patrol.released')} />}
            {!!run.endReason && (
              <StatusRow icon="stop" text={t('patrol.endedEarly', { reason: run.endReason })} />
            )}
            <TrackReplay points={run.points} track={run.track} />
            <RunPointsCard
              points={run.points}
              renderEvidence={(point) => <PointEvidence run={run} point={point} />}
            />
            <AttemptsCard
              points={run.points}
              scans={run.scans}
              renderEvidence={(scan, point) => <ScanEvidence scan={scan} point={point} />}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
