import { useLocalSearchParams } from 'expo-router';
import { ArticleFormScreen } from '@/components/publishing/ArticleFormScreen';

export default function NewArticleRoute() {
  return <ArticleFormScreen section={useLocalSearchParams<{ section?: string }>().section} />;
}
