import { admins } from '@watchround/core/roles';
import { postRoutes } from '@watchround/core/routes/posts';
import { visitorRoutes } from '@watchround/core/routes/visitors';
import { router } from 'expo-router';
import { useState } from 'react';
import { SectionTitle } from '@/components/ui/Card';
import { HeaderButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { TopTabs } from '@/components/ui/TopTabs';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { memberStore } from '@/lib/stores/memberStore';
import { CheckInPanel } from './CheckInPanel';
import { HistoryList, InsideList } from './VisitorLists';

const selectedPostId = memberStore<string | null>('gate/postId', null);

export function GateScreen() {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const [tab, setTab] = useState('checkIn');
  const postsQuery = useRead(postRoutes.list, {});
  const posts = postsQuery.data ?? [];
  const storedPostId = selectedPostId.useValue();
  const post = posts.length === 1 ? posts[0] : posts.find(({ id }) => id === storedPostId);
  const counts = useRead(visitorRoutes.getCounts, post ? { postId: post.id } : null).data;

  const postSelect = posts.length > 1 && (
    <Select
      label={t('gate.post')}
      options={posts.map(({ id, name }) => ({ value: id, label: name }))}
      value={post?.id}
      onChange={(id) => selectedPostId.set(id ?? null)}
    />
  );
  const tabOptions = [
    { value: 'checkIn', label: t('gate.checkIn') },
    {
      value: 'inside',
      label: counts ? `${t('gate.inside')} (${counts.inside})` : t('gate.inside'),
    },
    { value: 'history', label: t('common.history') },
  ];

  return (
    <Screen
      title={t('gate.title')}
      subtitle={post?.name}
      layout="fill"
      actions={
        isAdmin && (
          <HeaderButton
            icon="doorbell"
            label={t('gateUnits.title')}
            onPress={() => router.push('/gate/units')}
          />
        )
      }
      tabs={
        post && (
          <TopTabs label={t('gate.title')} options={tabOptions} value={tab} onChange={setTab} />
        )
      }
    >
      {!post && (
        <List
          query={postsQuery}
          header={<SectionTitle title={t('gate.choosePost')} />}
          empty={{ icon: 'door-front', title: t('posts.addFirst') }}
          renderItem={({ id, name }) => (
            <ListCard icon="door-front" title={name} onPress={() => selectedPostId.set(id)} />
          )}
        />
      )}
      {post && tab === 'checkIn' && <CheckInPanel postId={post.id} header={postSelect} />}
      {post && tab === 'inside' && (
        <InsideList key={post.id} postId={post.id} header={postSelect} counts={counts} />
      )}
      {post && tab === 'history' && (
        <HistoryList key={post.id} postId={post.id} header={postSelect} />
      )}
    </Screen>
  );
}
