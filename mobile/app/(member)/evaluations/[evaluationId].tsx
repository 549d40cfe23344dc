import { useLocalSearchParams } from 'expo-router';
import { EvaluationScreen } from '@/components/evaluations/EvaluationScreen';

export default function EvaluationRoute() {
  return <EvaluationScreen {...useLocalSearchParams<{ evaluationId: string }>()} />;
}
