import { useLocalSearchParams } from 'expo-router';
import { RouteFormScreen } from '@/components/routes/RouteFormScreen';

export default function RouteFormRoute() {
  return <RouteFormScreen postId={useLocalSearchParams<{ postId?: string }>().postId} />;
}
