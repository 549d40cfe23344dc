import { useLocalSearchParams } from 'expo-router';
import { EditContractScreen } from '@/components/contracts/ContractFormScreen';

export default function EditContractRoute() {
  return <EditContractScreen {...useLocalSearchParams<{ contractId: string }>()} />;
}
