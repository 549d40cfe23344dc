import { useLocalSearchParams } from 'expo-router';
import { VisitorScreen } from '@/components/gate/VisitorScreen';

export default function VisitorRoute() {
  return <VisitorScreen {...useLocalSearchParams<{ visitorId: string }>()} />;
}
