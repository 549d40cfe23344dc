import { patrolRouteRoutes, type PatrolRoute } from '@watchround/core/routes/patrolRoutes';
import { acceptsMethod } from '@watchround/core/rules/checkpoint';
import { router } from 'expo-router';
import { RouteMap } from '@/components/patrol/RouteMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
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
  const retireRoute = useWrite(patrolRouteRoutes.retire);
  const query = useRead(patrolRouteRoutes.get, { routeId });
  return (
    <Screen
      title={t('routes.route')}
      footer={query.data?.isRetired === false && <PrintCodesButton route={query.data} />}
    >
      <QueryView query={query}>
        {(route) => (
          <>
            <Card
              title={route.name}
              accessory={
                !route.isRetired && (
                  <IconButton
                    icon="edit"
                    label={t('routes.edit')}
                    onPress={() => router.push(`/routes/${routeId}/edit`)}
                  />
                )
              }
            >
              <RouteMap points={route.checkpoints} />
              <DetailRow
                label={t('posts.post')}
                value={route.postName}
                onPress={() => router.push(`/posts/${route.postId}`)}
              />
            </Card>
            {route.isRetired ? (
              <StatusRow icon="archive" text={t('routes.retired')} />
            ) : (
              <>
                <SchedulesCard route={route} />
                <CheckpointsCard route={route} />
                <ConfirmButton
                  icon="archive"
                  label={t('routes.retireRoute')}
                  question={{ text: t('routes.retireRouteText') }}
                  onConfirm={() => retireRoute({ routeId })}
                />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
