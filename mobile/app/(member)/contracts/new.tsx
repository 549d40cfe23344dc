import { useLocalSearchParams } from 'expo-router';
import { NewContractScreen } from '@/components/contracts/ContractFormScreen';

export default function NewContractRoute() {
  return <NewContractScreen {...useLocalSearchParams<{ memberId?: string }>()} />;
}
