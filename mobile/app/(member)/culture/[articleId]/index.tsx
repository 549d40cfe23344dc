import { useLocalSearchParams } from 'expo-router';
import { ArticleScreen } from '@/components/publishing/ArticleScreen';

export default function ArticleRoute() {
  return <ArticleScreen {...useLocalSearchParams<{ articleId: string }>()} />;
}
