import { useLocalSearchParams } from 'expo-router';
import { EditContractScreen } from '@/components/contracts/ContractFormScreens';

export default function EditContractRoute() {
  return <EditContractScreen {...useLocalSearchParams<{ contractId: string }>()} />;
}
