import type { Parsed } from '@watchround/core/route';
import {
  articleDetails,
  articleRoutes,
  articleSections,
  type Article,
  type ArticleSection,
} from '@watchround/core/routes/articles';
import { editors } from '@watchround/core/routes/publications';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '@/components/forms/ChoiceField';
import { FileField } from '@/components/forms/FileField';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { RoleGate } from '@/components/shell/RoleGate';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';
import { MarkdownField } from './MarkdownField';

function ArticleForm({
  article,
  initialSection = 'culture',
}: {
  article?: Article;
  initialSection?: ArticleSection;
}) {
  const t = useText();
  const createArticle = useWrite(articleRoutes.create, 'common.saved');
  const updateArticle = useWrite(articleRoutes.update, 'common.saved');
  const form = useSchemaForm(
    articleDetails,
    article
      ? { ...article, fileId: article.file?.id ?? null }
      : { section: initialSection, title: '', body: '', fileId: null, fileName: '' },
  );
  const { control } = form;
  const [section, fileId] = useWatch({ control, name: ['section', 'fileId'] });

  async function saveArticle(values: Parsed<typeof articleRoutes.create>): Promise<void> {
    if (article) return updateArticle({ ...values, articleId: article.id }).then(goBack);
    const { id } = await createArticle(values);
    router.replace(`/culture/${id}`);
  }

  return (
    <FormScreen
      title={t(article ? 'culture.edit' : 'culture.new')}
      form={form}
      submitLabel={t(article ? 'common.save' : 'publications.saveDraft')}
      onSubmit={saveArticle}
    >
      <ChipsField
        control={control}
        name="section"
        label={t('culture.sectionQuestion')}
        options={articleSections.map((value) => ({ value, label: t(`culture.section.${value}`) }))}
      />
      <TextField control={control} name="title" label={t('publications.titleQuestion')} />
      {(section === 'library' || fileId !== null) && (
        <FileField
          control={control}
          name="fileId"
          kind="document"
          fileName={article?.fileName}
          label={t('companyDocuments.fileQuestion')}
          onPick={(fileName) => form.setValue('fileName', fileName)}
        />
      )}
      <MarkdownField control={control} name="body" label={t('publications.bodyQuestion')} />
    </FormScreen>
  );
}

export function ArticleFormScreen({
  articleId,
  section,
}: {
  articleId?: string;
  section?: string;
}) {
  const t = useText();
  const query = useRead(articleRoutes.get, articleId ? { articleId } : null);
  return (
    <RoleGate roles={editors}>
      {articleId ? (
        <QueryScreen title={t('culture.edit')} query={query}>
          {(article) => <ArticleForm article={article} />}
        </QueryScreen>
      ) : (
        <ArticleForm initialSection={articleSections.find((value) => value === section)} />
      )}
    </RoleGate>
  );
}
