import { dispatchRoutes } from '@watchround/core/routes/dispatch';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { IncidentScreen } from '@/components/incidents/IncidentScreen';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

/** The incidents that the dashboard counts: open or being handled. */
export function OpenIncidentsScreen() {
  const t = useText();
  return (
    <ListDetailScreen
      title={t('dashboard.openIncidents')}
      basePath="/incidents"
      query={useRead(dispatchRoutes.incidents, {})}
      empty={{ icon: 'verified-user', title: t('incidents.empty') }}
      renderItem={(incident, selection) => <IncidentCard incident={incident} {...selection} />}
      renderDetail={(id) => <IncidentScreen incidentId={id} />}
    />
  );
}
