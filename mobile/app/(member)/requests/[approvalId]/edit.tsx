import { useLocalSearchParams } from 'expo-router';
import { EditRequestScreen } from '@/components/approvals/RequestFormScreen';

export default function EditRequestRoute() {
  return <EditRequestScreen {...useLocalSearchParams<{ approvalId: string }>()} />;
}
