import { postRoutes, type Post } from '@watchround/core/routes/posts';
import type { ReactNode } from 'react';
import { NewPostButton } from '@/components/posts/NewPostButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

interface Props {
  title: string;
  children(posts: Post[]): ReactNode;
}

/** Renders `children` once the company has a post, and until then offers to add one. */
export function PostsRequiredScreen({ title, children }: Props) {
  const t = useText();
  const query = useRead(postRoutes.list, {});
  if (query.data?.length !== 0)
    return (
      <QueryScreen title={title} query={query}>
        {children}
      </QueryScreen>
    );
  return (
    <Screen title={title} footer={<NewPostButton />}>
      <EmptyState
        icon="location-city"
        title={t('posts.empty')}
        hint={t('inspections.postNeeded')}
      />
    </Screen>
  );
}
