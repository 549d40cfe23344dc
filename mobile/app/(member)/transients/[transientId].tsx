import { useLocalSearchParams } from 'expo-router';
import { TransientScreen } from '@/components/archive/TransientScreen';

export default function TransientRoute() {
  return <TransientScreen {...useLocalSearchParams<{ transientId: string }>()} />;
}
