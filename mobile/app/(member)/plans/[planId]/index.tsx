import { useLocalSearchParams } from 'expo-router';
import { PlanScreen } from '@/components/plans/PlanScreen';

export default function PlanRoute() {
  return <PlanScreen {...useLocalSearchParams<{ planId: string }>()} />;
}
