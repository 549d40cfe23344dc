import { useLocalSearchParams } from 'expo-router';
import { PlanFormScreen } from '@/components/plans/PlanFormScreen';

export default function PlanFormRoute() {
  return <PlanFormScreen {...useLocalSearchParams<{ planId: string }>()} />;
}
