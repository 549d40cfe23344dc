import type { Assignment } from '@watchround/core/routes/emergencyResponse';
import { PlanResources } from '@/components/plans/PlanResources';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useAssignments } from '@/lib/hooks/useAssignments';
import { useText } from '@/lib/hooks/useText';
import { useLatestFix } from '@/lib/services/position';
import { EmergencyTimerCard } from './EmergencyCard';
import { NoteButton } from './NoteButton';
import { LatestOrderCard, ResponseButtons } from './ResponseControls';
import { SceneCard } from './SceneCard';
import { StepRow } from './StepRow';

function AssignmentDetails({ assignment }: { assignment: Assignment }) {
  const t = useText();
  const fix = useLatestFix();
  const { id, steps, plan } = assignment;
  return (
    <>
      <EmergencyTimerCard emergency={assignment} />
      <LatestOrderCard assignment={assignment} />
      {steps.length > 0 && (
        <Card title={t('emergencies.yourSteps')}>
          {steps.map((step) => (
            <StepRow key={step.id} step={step} />
          ))}
        </Card>
      )}
      <SceneCard
        emergency={assignment}
        personMarkers={fix ? [{ id: 'self', kind: 'self', location: fix }] : []}
      />
      {plan && (
        <Card title={plan.title}>
          <PlanResources plan={plan} emergencyId={id} />
        </Card>
      )}
      <NoteButton emergencyId={id} />
    </>
  );
}

export function ResponderScreen({ emergencyId }: { emergencyId: string }) {
  const t = useText();
  const query = useAssignments();
  const assignment = query.data?.find(({ id }) => id === emergencyId);
  return (
    <Screen
      title={t('emergencies.emergency')}
      footer={assignment && <ResponseButtons assignment={assignment} />}
    >
      <QueryView query={query}>
        {() =>
          assignment ? (
            <AssignmentDetails assignment={assignment} />
          ) : (
            <EmptyState
              icon="verified-user"
              title={t('emergencies.notCalled')}
              hint={t('emergencies.notCalledHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
