import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import {
  activeResponderStates,
  emergencyRoutes,
  type Emergency,
} from '@watchround/core/routes/emergencies';
import { AlertAttemptsCard } from '@/components/alarms/AlertAttemptsCard';
import { createGuardMarkers } from '@/components/dispatch/guardMarkers';
import { HistoryCard } from '@/components/history/HistoryCard';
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
import { RespondersCard } from './RespondersCard';
import { LatestOrderCard, ResponseButtons } from './ResponseControls';
import { RollCallCard } from './RollCallCard';
import { SceneCard } from './SceneCard';
import { StepsCard } from './StepsCard';

/** Follows the responders and the staff on the roll call, who include the person in distress. */
function LiveSceneCard({ emergency }: { emergency: Emergency }) {
  const now = useNow();
  const responders = emergency.responders.filter(({ state }) =>
    activeResponderStates.includes(state),
  );
  const guardsOnDuty = useRead(dispatchRoutes.guards, {}).data ?? [];
  const staffIds = new Set(emergency.rollCall.map(({ id }) => id));
  for (const { id } of responders) staffIds.delete(id);
  const people = useLivePositions([
    ...responders,
    ...guardsOnDuty.filter(({ id }) => staffIds.has(id)),
  ]);
  return <SceneCard emergency={emergency} personMarkers={createGuardMarkers(people ?? [], now)} />;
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
        {emergency.resolvedAt ? (
          <SceneCard emergency={emergency} personMarkers={[]} />
        ) : (
          <LiveSceneCard emergency={emergency} />
        )}
        <RespondersCard {...cardProps} />
      </Column>
      <Column>
        <OrdersCard {...cardProps} />
        <StepsCard {...cardProps} />
        <RollCallCard emergency={emergency} />
        {!emergency.resolvedAt && <CommandCard {...cardProps} />}
        {cardProps.canCommand && <ResolveButton emergency={emergency} />}
      </Column>
      <Column>
        <ReportsCard emergency={emergency} />
        <HistoryCard title={t('emergencies.timeline')} entries={emergency.timeline}>
          <NoteButton emergencyId={emergency.id} />
        </HistoryCard>
        {emergency.attempts.length > 0 && <AlertAttemptsCard attempts={emergency.attempts} />}
        <FollowUpButtons emergency={emergency} />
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
