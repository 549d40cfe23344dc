import type { EmergencySummary } from '@watchround/core/routes/emergencies';
import { MapView } from '@/components/map/MapView';
import type { MapMarker } from '@/components/map/shapes';
import { usePostFences } from '@/components/posts/usePostFences';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { StatusRow } from '@/components/ui/StatusRow';
import { useText } from '@/lib/hooks/useText';

interface Props {
  emergency: EmergencySummary;
  personMarkers: MapMarker[];
}

export function SceneCard({ emergency, personMarkers }: Props) {
  const t = useText();
  const { id, postId, location, locationNote, reporterName } = emergency;
  const fences = usePostFences(postId);
  const markers = [...personMarkers];
  if (location) markers.push({ id, location, kind: 'alert', symbol: '!' });
  return (
    <Card>
      <DetailRow label={t('incidents.reporter')} value={reporterName} />
      <DetailRow label={t('incidents.location')} value={locationNote} />
      {!location && <StatusRow icon="location-off" text={t('device.unknownPosition')} />}
      {markers.length > 0 && <MapView height={260} fences={fences} markers={markers} />}
    </Card>
  );
}
