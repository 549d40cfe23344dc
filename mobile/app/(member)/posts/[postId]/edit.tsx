import { useLocalSearchParams } from 'expo-router';
import { EditPostScreen } from '@/components/posts/PostFormScreen';

export default function EditPostRoute() {
  return <EditPostScreen {...useLocalSearchParams<{ postId: string }>()} />;
}
