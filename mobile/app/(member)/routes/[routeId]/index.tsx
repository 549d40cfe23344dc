import { useLocalSearchParams } from 'expo-router';
import { RouteScreen } from '@/components/routes/RouteScreen';

export default function RouteRoute() {
  return <RouteScreen {...useLocalSearchParams<{ routeId: string }>()} />;
}
