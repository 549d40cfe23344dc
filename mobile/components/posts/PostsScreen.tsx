import { postRoutes } from '@watchround/core/routes/posts';
import { useState } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { Pill } from '@/components/ui/Pill';
import { SearchInput } from '@/components/ui/SearchInput';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { filterByName } from '@/lib/utils/filterByName';
import { NewPostButton } from './NewPostButton';
import { PostScreen } from './PostScreen';

export function PostsScreen() {
  const t = useText();
  const formats = useFormats();
  const [search, setSearch] = useState('');
  return (
    <ListDetailScreen
      title={t('posts.title')}
      basePath="/posts"
      query={filterByName(useRead(postRoutes.list, { includeRetired: true }), search)}
      header={<SearchInput label={t('posts.search')} onSearch={setSearch} />}
      empty={
        search
          ? { icon: 'search-off', title: t('posts.noMatch') }
          : { icon: 'location-city', title: t('posts.empty'), hint: t('posts.emptyHint') }
      }
      renderItem={(post, selection) => (
        <ListCard
          icon="location-city"
          title={post.name}
          details={[t('posts.geofence'), formats.distance(post.radiusM)]}
          accessory={post.isRetired && <Pill tone="quiet" label={t('posts.retired')} />}
          {...selection}
        />
      )}
      renderDetail={(id) => <PostScreen postId={id} />}
      footer={<NewPostButton />}
    />
  );
}
