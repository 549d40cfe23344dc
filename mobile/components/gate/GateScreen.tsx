import { admins, overseers } from '@watchround/core/roles';
import { postRoutes, type Post } from '@watchround/core/routes/posts';
import { visitorRoutes } from '@watchround/core/routes/visitors';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NewPostButton } from '@/components/posts/NewPostButton';
import { SectionTitle } from '@/components/ui/Card';
import { HeaderButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { TopTabs } from '@/components/ui/TopTabs';
import { useDuty } from '@/lib/hooks/useDuty';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { memberStore } from '@/lib/stores/memberStore';
import { CheckInPanel } from './CheckInPanel';
import { HistoryList, InsideList } from './VisitorLists';

const lastPostId = memberStore<string | null>('gate/postId', null);

/** Defaults to the post of the member's shift, then to the one last selected on this device. */
function useGatePost(posts: Post[]) {
  const [selectedPostId, setSelectedPostId] = useState<string>();
  const { currentShift } = useDuty();
  const storedPostId = lastPostId.useValue();
  const postId = selectedPostId ?? currentShift?.postId ?? storedPostId;

  function selectPost(id: string | undefined): Promise<void> {
    setSelectedPostId(id);
    return lastPostId.set(id ?? null);
  }

  return {
    post: posts.length === 1 ? posts[0] : posts.find(({ id }) => id === postId),
    selectPost,
  };
}

export function GateScreen() {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const canAddPost = useHasRole(overseers);
  const isDesktop = useIsDesktop();
  const [tab, setTab] = useState('checkIn');
  const postsQuery = useRead(postRoutes.list, {});
  const posts = postsQuery.data ?? [];
  const { post, selectPost } = useGatePost(posts);
  const counts = useRead(visitorRoutes.getCounts, post ? { postId: post.id } : null).data;

  const postSelect = posts.length > 1 && (
    <Select
      label={t('gate.post')}
      options={posts.map(({ id, name }) => ({ value: id, label: name }))}
      value={post?.id}
      onChange={selectPost}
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
      footer={canAddPost && postsQuery.data?.length === 0 && <NewPostButton />}
      tabs={
        post && (
          <TopTabs label={t('gate.title')} options={tabOptions} value={tab} onChange={setTab} />
        )
      }
    >
      {!post && (
        <List
          query={postsQuery}
          header={posts.length > 0 && <SectionTitle title={t('gate.choosePost')} />}
          empty={{ icon: 'door-front', title: t('posts.empty'), hint: t('gate.noPostHint') }}
          renderItem={({ id, name }) => (
            <ListCard icon="door-front" title={name} onPress={() => selectPost(id)} />
          )}
        />
      )}
      {post && tab === 'checkIn' && (
        <Row gap="none" grow style={styles.panes}>
          <Column gap="none" grow>
            <CheckInPanel postId={post.id} header={postSelect} />
          </Column>
          {isDesktop && (
            <Column grow>
              <InsideList key={post.id} postId={post.id} counts={counts} />
            </Column>
          )}
        </Row>
      )}
      {post && tab === 'inside' && (
        <InsideList key={post.id} postId={post.id} header={postSelect} counts={counts} />
      )}
      {post && tab === 'history' && (
        <HistoryList key={post.id} postId={post.id} header={postSelect} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { alignItems: 'stretch' } });
