import { useLocalSearchParams } from 'expo-router';
import { ApprovalScreen } from '@/components/approvals/ApprovalScreen';

export default function ApprovalRoute() {
  return <ApprovalScreen {...useLocalSearchParams<{ approvalId: string }>()} />;
}
