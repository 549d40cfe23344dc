import { useLocalSearchParams } from 'expo-router';
import { EvaluationsScreen } from '@/components/evaluations/EvaluationsScreen';

export default function EvaluationsRoute() {
  return <EvaluationsScreen {...useLocalSearchParams<{ month?: string }>()} />;
}
