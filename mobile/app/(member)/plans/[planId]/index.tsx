import { useLocalSearchParams } from 'expo-router';
import { PlanScreen } from '@/components/plans/PlansScreen';

export default function PlanRoute() {
  return <PlanScreen {...useLocalSearchParams<{ planId: string }>()} />;
}
