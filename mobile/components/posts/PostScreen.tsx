import { postRoutes } from '@watchround/core/routes/posts';
import { router } from 'expo-router';
import { MapView } from '@/components/map/MapView';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { ClientReportCard } from './ClientReportCard';
import { PostRoutesCard } from './PostRoutesCard';

export function PostScreen({ postId }: { postId: string }) {
  const t = useText();
  const formats = useFormats();
  return (
    <Screen title={t('posts.post')}>
      <QueryView query={useRead(postRoutes.get, { postId })}>
        {(post) => (
          <>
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
              <DetailRow
                label={t('shifts.title')}
                value={t('posts.roster')}
                onPress={() => router.push(`/shifts?postId=${postId}`)}
              />
            </Card>
            {!!post.orders && (
              <Card title={t('onPost.orders')}>
                <Text selectable>{post.orders}</Text>
              </Card>
            )}
            <PostRoutesCard postId={postId} />
            <ClientReportCard post={post} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
