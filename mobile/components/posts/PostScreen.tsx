import { postRoutes } from '@watchround/core/routes/posts';
import { router } from 'expo-router';
import { MapView } from '@/components/map/MapView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ClientReportCard } from './ClientReportCard';
import { PostRoutesCard } from './PostRoutesCard';

function RetireButton({ postId, isRetired }: { postId: string; isRetired: boolean }) {
  const t = useText();
  const setRetired = useWrite(postRoutes.setRetired);
  const toggleRetired = () => setRetired({ postId, isRetired: !isRetired });
  return isRetired ? (
    <Button icon="unarchive" label={t('posts.restore')} onPress={toggleRetired} />
  ) : (
    <ConfirmButton
      icon="archive"
      label={t('posts.retire')}
      question={{ text: t('posts.retireText') }}
      onConfirm={toggleRetired}
    />
  );
}

export function PostScreen({ postId }: { postId: string }) {
  const t = useText();
  const formats = useFormats();
  return (
    <Screen title={t('posts.post')}>
      <QueryView query={useRead(postRoutes.get, { postId })}>
        {(post) => (
          <>
            {post.isRetired && <StatusRow icon="archive" text={t('posts.isRetired')} />}
            <Card
              title={post.name}
              accessory={
                <IconButton
                  icon="edit"
                  label={t('posts.edit')}
                  onPress={() => router.push(`/posts/${postId}/edit`)}
                />
              }
            >
              <MapView height={300} fences={[post]} />
              <DetailRow label={t('posts.geofence')} value={formats.distance(post.radiusM)} />
              {!post.isRetired && (
                <DetailRow
                  label={t('shifts.title')}
                  value={t('posts.roster')}
                  onPress={() => router.push(`/shifts?postId=${postId}`)}
                />
              )}
            </Card>
            {!!post.orders && (
              <Card title={t('onPost.orders')}>
                <Text selectable>{post.orders}</Text>
              </Card>
            )}
            {!post.isRetired && <PostRoutesCard postId={postId} />}
            <ClientReportCard post={post} />
            <RetireButton postId={postId} isRetired={post.isRetired} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
