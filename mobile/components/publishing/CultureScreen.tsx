import {
  articleRoutes,
  articleSections,
  type ArticleSection,
} from '@watchround/core/routes/articles';
import { editors } from '@watchround/core/routes/publications';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Chips';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { SearchInput } from '@/components/ui/SearchInput';
import { TopTabs } from '@/components/ui/TopTabs';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { ArticleScreen } from './ArticleScreen';
import { PublicationCard } from './PublicationCard';

type Tab = ArticleSection | 'drafts';

export function CultureScreen() {
  const t = useText();
  const isEditor = useHasRole(editors);
  const [tab, setTab] = useState<Tab>('culture');
  const [search, setSearch] = useState('');
  const tabs: Option<Tab>[] = articleSections.map((value) => ({
    value,
    label: t(`culture.section.${value}`),
  }));
  if (isEditor) tabs.push({ value: 'drafts', label: t('publications.drafts') });
  return (
    <ListDetailScreen
      title={t('culture.title')}
      basePath="/culture"
      tabs={
        <TopTabs
          label={t('culture.sectionQuestion')}
          value={tab}
          onChange={setTab}
          options={tabs}
        />
      }
      query={usePages(
        articleRoutes.list,
        tab === 'drafts' ? { search, isUnpublished: true } : { search, section: tab },
      )}
      header={<SearchInput label={t('culture.search')} onSearch={setSearch} />}
      empty={{
        icon: 'auto-stories',
        title: t(tab === 'drafts' ? 'publications.noDrafts' : 'culture.empty'),
        hint: t(tab === 'drafts' ? 'publications.noDraftsHint' : 'culture.emptyHint'),
      }}
      renderItem={(article, selection) => (
        <PublicationCard
          publication={article}
          labels={tab === 'drafts' ? [t(`culture.section.${article.section}`)] : []}
          {...selection}
        />
      )}
      renderDetail={(id) => <ArticleScreen articleId={id} />}
      footer={
        isEditor && (
          <Button
            kind="main"
            icon="edit"
            label={t('culture.new')}
            onPress={() => router.push(`/culture/new?section=${tab}`)}
          />
        )
      }
    />
  );
}
