import { useLocalSearchParams } from 'expo-router';
import { ContractsScreen } from '@/components/contracts/ContractsScreen';

export default function ContractsRoute() {
  return <ContractsScreen {...useLocalSearchParams<{ memberId?: string }>()} />;
}
