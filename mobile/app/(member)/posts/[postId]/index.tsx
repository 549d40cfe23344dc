import { useLocalSearchParams } from 'expo-router';
import { PostScreen } from '@/components/posts/PostScreen';

export default function PostRoute() {
  return <PostScreen {...useLocalSearchParams<{ postId: string }>()} />;
}
