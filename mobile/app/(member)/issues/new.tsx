import { useLocalSearchParams } from 'expo-router';
import { NewIssueScreen } from '@/components/issues/IssueFormScreen';

export default function NewIssueRoute() {
  return (
    <NewIssueScreen
      {...useLocalSearchParams<{
        title?: string;
        postId?: string;
        memberIds?: string;
        sourceId?: string;
        sourceLink?: string;
      }>()}
    />
  );
}
