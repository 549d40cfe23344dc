import { useLocalSearchParams } from 'expo-router';
import { ContractScreen } from '@/components/contracts/ContractScreen';

export default function ContractRoute() {
  return <ContractScreen {...useLocalSearchParams<{ contractId: string }>()} />;
}
