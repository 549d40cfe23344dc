import { useLocalSearchParams } from 'expo-router';
import { RunScreen } from '@/components/patrol/RunScreen';

export default function RunRoute() {
  return <RunScreen {...useLocalSearchParams<{ runId: string }>()} />;
}
