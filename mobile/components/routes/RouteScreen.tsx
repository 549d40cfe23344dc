import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { router } from 'expo-router';
import { RouteMap } from '@/components/patrol/RouteMap';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { CheckpointsCard } from './CheckpointsCard';
import { SchedulesCard } from './SchedulesCard';

export function RouteScreen({ routeId }: { routeId: string }) {
  const t = useText();
  return (
    <Screen title={t('routes.route')}>
      <QueryView query={useRead(patrolRouteRoutes.get, { routeId })}>
        {(route) => (
          <>
            <Card
              title={route.name}
              accessory={
                <IconButton
                  icon="edit"
                  label={t('routes.edit')}
                  onPress={() => router.push(`/routes/${routeId}/edit`)}
                />
              }
            >
              <RouteMap points={route.checkpoints} />
              <DetailRow
                label={t('posts.post')}
                value={route.postName}
                onPress={() => router.push(`/posts/${route.postId}`)}
              />
            </Card>
            <SchedulesCard route={route} />
            <CheckpointsCard route={route} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
