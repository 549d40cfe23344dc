import type { Assignment } from '@watchround/core/routes/emergencyResponse';
import { MapView } from '@/components/map/MapView';
import type { MapMarker } from '@/components/map/shapes';
import { PlanResources } from '@/components/plans/PlanResources';
import { usePostFences } from '@/components/posts/usePostFences';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption, Text } from '@/components/ui/Text';
import { useAssignments } from '@/lib/hooks/useAssignments';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import {
  confirmOrder,
  reportResponderState,
  type ReportedState,
} from '@/lib/services/emergencyResponse';
import { useRecentItems } from '@/lib/services/outbox/queue';
import { useLatestFix } from '@/lib/services/position';
import { EmergencyTimerCard, responderStateStyles } from './EmergencyCard';
import { NoteButton } from './NoteButton';
import { StepRow } from './StepRow';

const nextStates: Partial<Record<Assignment['state'], ReportedState[]>> = {
  called: ['accepted', 'declined'],
  accepted: ['en_route'],
  en_route: ['on_scene'],
};

export function ResponseButtons({ assignment }: { assignment: Assignment }) {
  const t = useText();
  const { state } = assignment;
  const options = nextStates[state];
  if (!options)
    return (
      <StatusRow
        icon={responderStateStyles[state].icon}
        text={t(responderStateStyles[state].text)}
      />
    );
  return options.map((option) => (
    <Button
      key={option}
      kind={option === 'declined' ? 'outlined' : 'main'}
      icon={responderStateStyles[option].icon}
      label={t(`emergencies.action.${option}`)}
      onPress={() => reportResponderState(assignment, option)}
    />
  ));
}

export function LatestOrderCard({
  assignment: { latestOrder: order },
}: {
  assignment: Assignment;
}) {
  const t = useText();
  const formats = useFormats();
  const isRead = useRecentItems().some(({ id }) => id === order?.id) || order?.isRead;
  if (!order) return null;
  return (
    <Card
      title={t('emergencies.latestOrder')}
      accessory={<Caption>{formats.time(order.issuedAt)}</Caption>}
    >
      <Text variant="title">{order.text}</Text>
      {!isRead && (
        <Button
          kind="main"
          icon="done-all"
          label={t('emergencies.confirmOrder')}
          onPress={() => confirmOrder(order.id)}
        />
      )}
    </Card>
  );
}

function SceneCard({ assignment }: { assignment: Assignment }) {
  const t = useText();
  const fix = useLatestFix();
  const { id, postId, location, locationNote, reporterName } = assignment;
  const fences = usePostFences(postId);
  const ownMarkers: MapMarker[] = fix ? [{ id: 'self', kind: 'self', location: fix }] : [];
  return (
    <Card>
      <DetailRow label={t('incidents.location')} value={locationNote} />
      <DetailRow label={t('incidents.reporter')} value={reporterName} />
      {location ? (
        <MapView
          height={240}
          fences={fences}
          markers={[{ id, kind: 'alert', symbol: '!', location }, ...ownMarkers]}
        />
      ) : (
        <StatusRow icon="location-off" text={t('device.unknownPosition')} />
      )}
    </Card>
  );
}

function AssignmentDetails({ assignment }: { assignment: Assignment }) {
  const t = useText();
  const { id, steps, plan } = assignment;
  return (
    <>
      <EmergencyTimerCard emergency={assignment} />
      <LatestOrderCard assignment={assignment} />
      {steps.length > 0 && (
        <Card title={t('emergencies.yourSteps')}>
          {steps.map((step) => (
            <StepRow key={step.id} step={step} isActive />
          ))}
        </Card>
      )}
      <SceneCard assignment={assignment} />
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
