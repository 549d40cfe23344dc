import { useLocalSearchParams } from 'expo-router';
import { EmergencyScreen } from '@/components/emergencies/EmergencyScreen';

export default function EmergencyRoute() {
  return <EmergencyScreen {...useLocalSearchParams<{ emergencyId: string }>()} />;
}
