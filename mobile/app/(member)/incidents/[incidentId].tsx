import { useLocalSearchParams } from 'expo-router';
import { IncidentScreen } from '@/components/incidents/IncidentScreen';

export default function IncidentRoute() {
  return <IncidentScreen {...useLocalSearchParams<{ incidentId: string }>()} />;
}
