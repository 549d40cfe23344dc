import { overseers } from '@watchround/core/roles';
import { incidentRoutes, type Incident } from '@watchround/core/routes/incidents';
import { MapView } from '@/components/map/MapView';
import { AttachmentList } from '@/components/media/AttachmentList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFormats } from '@/lib/hooks/useFormats';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { IncidentCard } from './IncidentCard';

const nextStates = { open: 'handling', handling: 'closed', closed: 'open' } as const;

function TransitionButton({ incident }: { incident: Incident }) {
  const t = useText();
  const moveIncident = useWrite(incidentRoutes.move, 'common.saved');
  const to = nextStates[incident.state];
  return (
    <Button
      kind={to === 'open' ? 'outlined' : 'main'}
      label={t(`incidents.moveTo.${to}`)}
      onPress={() => moveIncident({ incidentId: incident.id, from: incident.state, to })}
    />
  );
}

export function IncidentScreen({ incidentId }: { incidentId: string }) {
  const t = useText();
  const formats = useFormats();
  const canHandle = useHasRole(overseers);
  const query = useRead(incidentRoutes.get, { incidentId });
  return (
    <Screen
      title={t('incidents.incident')}
      footer={canHandle && query.data && <TransitionButton incident={query.data} />}
    >
      <QueryView query={query}>
        {({ media, position, ...incident }) => (
          <>
            <IncidentCard incident={incident} />
            {media.length > 0 && (
              <Card title={t('media.attachments')}>
                <AttachmentList attachments={media} />
              </Card>
            )}
            <Card>
              {incident.place && (
                <MapView
                  height={240}
                  markers={[
                    { id: 'incident', kind: 'alert', symbol: '!', location: incident.place },
                  ]}
                />
              )}
              <DetailRow
                label={t('device.position')}
                value={
                  position
                    ? `±${formats.distance(position.accuracyM)}`
                    : t(incident.place ? 'incidents.shownAtPost' : 'device.unknownPosition')
                }
              />
              <DetailRow
                label={t('common.received')}
                value={formats.dateTime(incident.receivedAt)}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
