import { overseers } from '@watchround/core/roles';
import { incidentRoutes, type IncidentRecord } from '@watchround/core/routes/incidents';
import { between } from '@watchround/core/time';
import { CallButtons } from '@/components/calls/CallButtons';
import { IncidentEmergencies } from '@/components/emergencies/IncidentEmergencies';
import { HistoryCard } from '@/components/history/HistoryCard';
import { MapView } from '@/components/map/MapView';
import { AttachmentList } from '@/components/media/AttachmentList';
import { PdfLanguageButtons } from '@/components/media/PdfLanguageButtons';
import { usePostFences } from '@/components/posts/usePostFences';
import { PendingItems } from '@/components/sync/OutboxItemCard';
import { TaskSection } from '@/components/tasks/TaskSection';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import { FollowUpButton } from './FollowUpButton';
import { HandlingButtons, NextStepButton } from './IncidentActions';
import { IncidentCard } from './IncidentCard';
import { IncidentLinks } from './IncidentLinks';

function IncidentFacts({ incident }: { incident: IncidentRecord }) {
  const t = useText();
  const formats = useFormats();
  const { place, position, receivedAt } = incident;
  const fences = usePostFences(incident.postId);
  const formatElapsed = (at: string | null) => at && formats.duration(between(receivedAt, at));
  return (
    <Card>
      {place && (
        <MapView
          height={240}
          fences={fences}
          markers={[{ id: 'incident', kind: 'alert', symbol: '!', location: place }]}
        />
      )}
      <DetailRow label={t('incidents.location')} value={incident.locationNote} />
      <DetailRow
        label={t('device.position')}
        value={
          position
            ? `±${formats.distance(position.accuracyM)}`
            : t(place ? 'incidents.shownAtPost' : 'device.unknownPosition')
        }
      />
      <DetailRow label={t('incidents.occurredAt')} value={formats.dateTime(incident.occurredAt)} />
      <DetailRow label={t('common.received')} value={formats.dateTime(receivedAt)} />
      <DetailRow
        label={t('incidents.timeToAcknowledge')}
        value={formatElapsed(incident.acknowledgedAt)}
      />
      <DetailRow label={t('incidents.timeToClose')} value={formatElapsed(incident.closedAt)} />
      <IncidentLinks incident={incident} />
    </Card>
  );
}

export function IncidentScreen({ incidentId }: { incidentId: string }) {
  const t = useText();
  const canHandle = useHasRole(overseers);
  const query = useRead(incidentRoutes.get, { incidentId });
  return (
    <Screen
      title={t('incidents.incident')}
      footer={canHandle && query.data && <NextStepButton incident={query.data} />}
    >
      <QueryView query={query}>
        {(incident) => (
          <>
            <IncidentCard incident={incident} />
            {!!incident.outcome && (
              <Card title={t('incidents.outcome')}>
                <Text selectable>{incident.outcome}</Text>
              </Card>
            )}
            {canHandle && <IncidentEmergencies incident={incident} />}
            {canHandle && !!incident.reporterId && <CallButtons memberId={incident.reporterId} />}
            {incident.media.length > 0 && (
              <Card title={t('media.attachments')}>
                <AttachmentList attachments={incident.media} />
              </Card>
            )}
            <IncidentFacts incident={incident} />
            <TaskSection title={t('tasks.title')} tasks={incident.tasks} />
            {canHandle && <HandlingButtons incident={incident} />}
            <HistoryCard entries={incident.history}>
              <FollowUpButton incident={incident} />
            </HistoryCard>
            <PendingItems labels={['incidents.step.note']} />
            {canHandle && (
              <PdfLanguageButtons
                onPress={(language) =>
                  saveDownload(
                    incidentRoutes.exportPdf,
                    { incidentId, language },
                    `${t('incidents.incident')} ${incident.number}`,
                  )
                }
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
