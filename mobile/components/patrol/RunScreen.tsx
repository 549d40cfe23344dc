import { runRoutes } from '@watchround/core/routes/runs';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { RouteMap } from './RouteMap';
import { RunCard } from './RunCard';
import { RunPointsCard } from './RunPointsCard';

export function RunScreen({ runId }: { runId: string }) {
  const t = useText();
  return (
    <Screen title={t('patrol.run')}>
      <QueryView query={useRead(runRoutes.get, { runId })}>
        {(run) => (
          <>
            <RunCard run={run} />
            <RouteMap points={run.points} track={run.track} />
            <RunPointsCard points={run.points} hasEnded={run.state !== 'running'} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
