import { useLocalSearchParams } from 'expo-router';
import { NewContractScreen } from '@/components/contracts/ContractFormScreens';

export default function NewContractRoute() {
  return <NewContractScreen {...useLocalSearchParams<{ memberId?: string }>()} />;
}
