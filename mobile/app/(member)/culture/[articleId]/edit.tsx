import { useLocalSearchParams } from 'expo-router';
import { ArticleFormScreen } from '@/components/publishing/ArticleFormScreen';

export default function ArticleFormRoute() {
  return <ArticleFormScreen {...useLocalSearchParams<{ articleId: string }>()} />;
}
