import type { Incident } from '@watchround/core/routes/incidents';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';

const incidentStateStyles: Record<Incident['state'], StateLook> = {
  open: { text: 'incidents.state.open', icon: 'error-outline', tone: 'solid' },
  handling: { text: 'incidents.state.handling', icon: 'directions-run', tone: 'outline' },
  closed: { text: 'incidents.state.closed', icon: 'check', tone: 'quiet' },
};

export function IncidentCard({ incident, ...selection }: SelectionProps & { incident: Incident }) {
  const t = useText();
  const formats = useFormats();
  return (
    <ListCard
      title={t(`incidents.category.${incident.category}`)}
      details={[incident.postName, incident.reporterName, formats.dateTime(incident.reportedAt)]}
      accessory={<StatePill state={incidentStateStyles[incident.state]} />}
      {...selection}
    >
      {!!incident.note && (
        <Text numberOfLines={selection.onPress ? 2 : undefined}>{incident.note}</Text>
      )}
    </ListCard>
  );
}
