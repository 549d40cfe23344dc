import { emergencyRoutes, type Emergency } from '@watchround/core/routes/emergencies';
import { AlertAttemptsCard } from '@/components/alarms/AlertAttemptsCard';
import { createGuardMarkers } from '@/components/dispatch/guardMarkers';
import { HistoryCard } from '@/components/history/HistoryCard';
import { MapView } from '@/components/map/MapView';
import { usePostFences } from '@/components/posts/usePostFences';
import { Button } from '@/components/ui/Button';
import { Column, Grid } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useAssignments } from '@/lib/hooks/useAssignments';
import { useLivePositions } from '@/lib/hooks/useLiveGuards';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import { CommandCard } from './CommandCard';
import { EmergencyTimerCard } from './EmergencyCard';
import { FollowUpButtons } from './FollowUpButtons';
import { NoteButton } from './NoteButton';
import { OrdersCard } from './OrdersCard';
import { ReportsCard } from './ReportsCard';
import { ResolveButton } from './ResolveButton';
import { LatestOrderCard, ResponseButtons } from './ResponderScreen';
import { RespondersCard } from './RespondersCard';
import { RollCallCard } from './RollCallCard';
import { StepsCard } from './StepsCard';

function CommandMap({ emergency: { id, postId, location, responders } }: { emergency: Emergency }) {
  const now = useNow();
  const fences = usePostFences(postId);
  const markers = createGuardMarkers(useLivePositions(responders) ?? [], now);
  if (location) markers.push({ id, location, kind: 'alert', symbol: '!' });
  return markers.length > 0 && <MapView height={300} fences={fences} markers={markers} />;
}

function CommandPanels({ emergency }: { emergency: Emergency }) {
  const t = useText();
  const assignment = useAssignments().data?.find(({ id }) => id === emergency.id);
  const cardProps = {
    emergency,
    canCommand: emergency.commanderId === useMe().id && !emergency.resolvedAt,
  };
  return (
    <Grid minColumnWidth={340}>
      <Column>
        <EmergencyTimerCard emergency={emergency} />
        {assignment && (
          <>
            <ResponseButtons assignment={assignment} />
            <LatestOrderCard assignment={assignment} />
          </>
        )}
        {!!emergency.resolvedAt && (
          <Button
            kind="main"
            icon="picture-as-pdf"
            label={t('emergencies.report.title')}
            onPress={() =>
              saveDownload(
                emergencyRoutes.exportPdf,
                { emergencyId: emergency.id },
                t('emergencies.report.title'),
              )
            }
          />
        )}
        <CommandMap emergency={emergency} />
        <RespondersCard {...cardProps} />
        <ReportsCard emergency={emergency} />
      </Column>
      <Column>
        <OrdersCard {...cardProps} />
        <StepsCard {...cardProps} />
        <RollCallCard emergency={emergency} />
        {!emergency.resolvedAt && <CommandCard {...cardProps} />}
        <FollowUpButtons emergency={emergency} />
        {cardProps.canCommand && <ResolveButton emergency={emergency} />}
      </Column>
      <Column>
        <HistoryCard title={t('emergencies.timeline')} entries={emergency.timeline}>
          <NoteButton emergencyId={emergency.id} />
        </HistoryCard>
        {emergency.attempts.length > 0 && <AlertAttemptsCard attempts={emergency.attempts} />}
      </Column>
    </Grid>
  );
}

export function CommandScreen({ emergencyId }: { emergencyId: string }) {
  const t = useText();
  return (
    <Screen title={t('emergencies.emergency')} layout="wide">
      <QueryView query={useRead(emergencyRoutes.get, { emergencyId })}>
        {(emergency) => <CommandPanels emergency={emergency} />}
      </QueryView>
    </Screen>
  );
}
