import { articleRoutes } from '@watchround/core/routes/articles';
import { FileCard } from '@/components/media/FileCard';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { PublicationScreen } from './PublicationScreen';

export function ArticleScreen({ articleId }: { articleId: string }) {
  const t = useText();
  const query = useRead(articleRoutes.get, { articleId });
  const setState = useWrite(articleRoutes.setState, 'common.saved');
  const removeArticle = useWrite(articleRoutes.remove);
  const article = query.data;
  return (
    <PublicationScreen
      title={t('culture.title')}
      query={query}
      labels={article ? [t(`culture.section.${article.section}`)] : []}
      editPath={`/culture/${articleId}/edit`}
      onSetState={(state) => setState({ articleId, state })}
      onDelete={() => removeArticle({ articleId })}
    >
      {article?.file && <FileCard file={article.file} fileName={article.fileName} />}
    </PublicationScreen>
  );
}
