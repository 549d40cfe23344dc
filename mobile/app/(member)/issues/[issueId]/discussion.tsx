import { useLocalSearchParams } from 'expo-router';
import { IssueScreen } from '@/components/issues/IssueScreen';

export default function IssueDiscussionRoute() {
  return <IssueScreen {...useLocalSearchParams<{ issueId: string }>()} initialTab="thread" />;
}
