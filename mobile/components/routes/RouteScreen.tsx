import { patrolRouteRoutes, type PatrolRoute } from '@watchround/core/routes/patrolRoutes';
import { acceptsMethod } from '@watchround/core/rules/checkpoint';
import { router } from 'expo-router';
import { RouteMap } from '@/components/patrol/RouteMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';
import { CheckpointsCard } from './CheckpointsCard';
import { SchedulesCard } from './SchedulesCard';

function PrintCodesButton({ route }: { route: PatrolRoute }) {
  const t = useText();
  if (!route.checkpoints.some((checkpoint) => acceptsMethod(checkpoint, 'qr'))) return null;
  return (
    <Button
      kind="main"
      icon="print"
      label={t('routes.printCodes')}
      onPress={() => saveDownload(patrolRouteRoutes.codeSheet, { routeId: route.id }, route.name)}
    />
  );
}

export function RouteScreen({ routeId }: { routeId: string }) {
  const t = useText();
  const query = useRead(patrolRouteRoutes.get, { routeId });
  return (
    <Screen
      title={t('routes.route')}
      footer={query.data && <PrintCodesButton route={query.data} />}
    >
      <QueryView query={query}>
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
