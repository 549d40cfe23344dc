import { useLocalSearchParams } from 'expo-router';
import { EmergencyScreen } from '@/components/emergencies/EmergenciesScreen';

export default function EmergencyRoute() {
  return <EmergencyScreen {...useLocalSearchParams<{ emergencyId: string }>()} />;
}
