import { useLocalSearchParams } from 'expo-router';
import { IssueScreen } from '@/components/issues/IssueScreen';

export default function IssueRoute() {
  return <IssueScreen {...useLocalSearchParams<{ issueId: string }>()} />;
}
