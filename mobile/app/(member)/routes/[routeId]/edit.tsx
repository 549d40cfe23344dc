import { useLocalSearchParams } from 'expo-router';
import { EditRouteScreen } from '@/components/routes/RouteFormScreen';

export default function EditRouteRoute() {
  return <EditRouteScreen {...useLocalSearchParams<{ routeId: string }>()} />;
}
