import { distanceM } from '@watchround/core/rules/geo';
import type { RunEvaluation } from '@watchround/core/rules/run';
import { router } from 'expo-router';
import { PositionRow } from '@/components/device/PositionRow';
import { TrackingRow } from '@/components/device/TrackingRow';
import { ReasonButton } from '@/components/forms/ReasonDialog';
import { Button } from '@/components/ui/Button';
import { TimerCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { ActionBar, ScrollPage } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { Text } from '@/components/ui/Text';
import { useFix } from '@/lib/hooks/useFix';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import { endRun } from '@/lib/services/runs';
import type { LocalRun } from '@/lib/stores/dutyStore';
import { AttemptsCard } from './AttemptsCard';
import { RouteMap } from './RouteMap';
import { RunPointsCard } from './RunPointsCard';
import { ScanControls } from './ScanControls';

export interface RunViewProps {
  run: LocalRun;
  evaluation: RunEvaluation;
  isReleased: boolean;
}

export function RunInProgress({ run, evaluation, isReleased }: RunViewProps) {
  const t = useText();
  const formats = useFormats();
  const fix = useFix();
  const { points } = evaluation;
  const pendingPoints = points.filter(({ state }) => state === 'pending');
  const [nextPoint] = pendingPoints;
  return (
    <>
      <ScrollPage>
        <TimerCard
          caption={run.routeName}
          startedAt={run.startedAt}
          detail={t('patrol.progress', {
            done: points.length - pendingPoints.length,
            total: points.length,
          })}
        />
        {isReleased && <StatusRow icon="emergency" text={t('patrol.released')} />}
        {nextPoint && (
          <ListCard
            icon="flag"
            title={t('patrol.next', { name: nextPoint.name })}
            details={[
              t(`routes.method.${nextPoint.method}`),
              fix && formats.distance(distanceM(fix, nextPoint)),
            ]}
          >
            {!!nextPoint.instructions && <Text>{nextPoint.instructions}</Text>}
          </ListCard>
        )}
        <RouteMap
          points={points}
          nextIndex={nextPoint && points.indexOf(nextPoint)}
          position={fix}
        />
        <RunPointsCard points={points} />
        <AttemptsCard points={points} scans={evaluation.scans} />
        <PositionRow fix={fix} />
        <TrackingRow />
        <Row wrap>
          <Button
            grow
            icon="add-alert"
            label={t('incidents.report')}
            onPress={() => router.push('/report')}
          />
          {nextPoint && (
            <ReasonButton
              grow
              icon="stop"
              label={t('patrol.end')}
              question={t('patrol.endQuestion')}
              hint={
                isReleased
                  ? t('patrol.released')
                  : t('patrol.endText', { count: pendingPoints.length })
              }
              onSubmit={(reason) => endRun(run, reason)}
            />
          )}
        </Row>
      </ScrollPage>
      <ActionBar>
        <ScanControls run={run} pendingPoints={pendingPoints} />
        {!nextPoint && (
          <Button kind="main" icon="stop" label={t('patrol.end')} onPress={() => endRun(run)} />
        )}
      </ActionBar>
    </>
  );
}
