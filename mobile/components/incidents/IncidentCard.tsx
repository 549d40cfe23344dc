import type { Incident } from '@watchround/core/routes/incidents';
import { getIncidentTitle } from '@watchround/core/rules/incident';
import { Row } from '@/components/ui/Layout';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { Pill, StatePill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

const incidentStateStyles: Record<Incident['state'], StateLook> = {
  open: { text: 'incidents.state.open', icon: 'error-outline', tone: 'solid' },
  handling: { text: 'incidents.state.handling', icon: 'directions-run', tone: 'outline' },
  closed: { text: 'incidents.state.closed', icon: 'check', tone: 'quiet' },
};

const severityStyles: Record<Incident['severity'], StateLook> = {
  low: { text: 'incidents.severity.low', icon: 'expand-more', tone: 'quiet' },
  medium: { text: 'incidents.severity.medium', icon: 'remove', tone: 'quiet' },
  high: { text: 'incidents.severity.high', icon: 'expand-less', tone: 'outline' },
  critical: { text: 'incidents.severity.critical', icon: 'priority-high', tone: 'danger' },
};

export function IncidentCard({ incident, ...selection }: SelectionProps & { incident: Incident }) {
  const t = useText();
  const formats = useFormats();
  return (
    <ListCard
      title={getIncidentTitle(t, incident)}
      details={[incident.postName, incident.reporterName, formats.dateTime(incident.reportedAt)]}
      accessory={<StatePill state={incidentStateStyles[incident.state]} />}
      {...selection}
    >
      {!!incident.note && (
        <Text numberOfLines={selection.onPress ? 2 : undefined}>{incident.note}</Text>
      )}
      <Row wrap>
        <StatePill state={severityStyles[incident.severity]} />
        {!incident.acknowledgedAt && (
          <Pill icon="visibility-off" label={t('incidents.unacknowledged')} />
        )}
      </Row>
    </ListCard>
  );
}
