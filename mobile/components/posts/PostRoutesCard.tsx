import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export function PostRoutesCard({ postId }: { postId: string }) {
  const t = useText();
  const routes = useRead(patrolRouteRoutes.list, { postId }).data?.items;
  return (
    <Card title={t('routes.title')}>
      {routes?.map(({ id, name, checkpoints }) => (
        <DetailRow
          key={id}
          label={t('routes.checkpointCount', { count: checkpoints.length })}
          value={name}
          onPress={() => router.push(`/routes/${id}`)}
        />
      ))}
      <Button
        icon="add"
        label={t('routes.new')}
        onPress={() => router.push(`/routes/new?postId=${postId}`)}
      />
    </Card>
  );
}
