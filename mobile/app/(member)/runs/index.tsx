import { useLocalSearchParams } from 'expo-router';
import { RunsScreen, type RunsScreenProps } from '@/components/patrol/RunsScreen';

export default function RunsRoute() {
  return <RunsScreen {...useLocalSearchParams<RunsScreenProps>()} />;
}
