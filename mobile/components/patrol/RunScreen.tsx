import { incidentRoutes } from '@watchround/core/routes/incidents';
import { runRoutes } from '@watchround/core/routes/runs';
import { router } from 'expo-router';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { SectionTitle } from '@/components/ui/Card';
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

function RunIncidents({ runId }: { runId: string }) {
  const t = useText();
  const incidents = useRead(incidentRoutes.list, { runId }).data?.items;
  if (!incidents?.length) return null;
  return (
    <>
      <SectionTitle title={t('incidents.title')} />
      {incidents.map((incident) => (
        <IncidentCard
          key={incident.id}
          incident={incident}
          onPress={() => router.push(`/incidents/${incident.id}`)}
        />
      ))}
    </>
  );
}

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
            <RunIncidents runId={runId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
