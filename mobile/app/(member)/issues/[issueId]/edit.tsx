import { useLocalSearchParams } from 'expo-router';
import { EditIssueScreen } from '@/components/issues/IssueFormScreen';

export default function EditIssueRoute() {
  return <EditIssueScreen {...useLocalSearchParams<{ issueId: string }>()} />;
}
