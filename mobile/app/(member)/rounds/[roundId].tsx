import { useLocalSearchParams } from 'expo-router';
import { RoundScreen } from '@/components/patrol/RoundScreen';

export default function RoundRoute() {
  return <RoundScreen {...useLocalSearchParams<{ roundId: string }>()} />;
}
