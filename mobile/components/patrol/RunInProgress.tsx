import { distanceM } from '@watchround/core/rules/geo';
import { router } from 'expo-router';
import { PositionRow } from '@/components/device/PositionRow';
import { ScannerDialog } from '@/components/device/ScannerDialog';
import { TrackingRow } from '@/components/device/TrackingRow';
import { Button } from '@/components/ui/Button';
import { TimerCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Layout';
import { ActionBar, ScrollPage } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useAction } from '@/lib/hooks/useAction';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFix } from '@/lib/hooks/useFix';
import { useFormats } from '@/lib/hooks/useFormats';
import { useText } from '@/lib/hooks/useText';
import { announceFailure, announceSuccess } from '@/lib/services/outcome';
import { endRun, recordScan } from '@/lib/services/runs';
import type { LocalRun } from '@/lib/stores/dutyStore';
import { ask } from '@/lib/stores/questionStore';
import { RouteMap } from './RouteMap';
import { RunPointsCard } from './RunPointsCard';

function ScanButton({ run }: { run: LocalRun }) {
  const t = useText();
  const formats = useFormats();
  const scanner = useDialog();
  const { runAction: submitCode, isPending } = useAction(async (code: string) => {
    const verdict = await recordScan(run, code);
    const text = t(`patrol.outcome.${verdict.outcome}`, {
      name: verdict.point?.name ?? '',
      distance: formats.distance(verdict.distanceM ?? 0),
    });
    if (verdict.outcome === 'hit') announceSuccess(text);
    else announceFailure(text);
  });
  return (
    <>
      <Button
        kind="main"
        icon="qr-code-scanner"
        label={t('patrol.scan')}
        disabled={isPending}
        onPress={scanner.open}
      />
      {scanner.isOpen && (
        <ScannerDialog title={t('patrol.scan')} onCode={submitCode} onClose={scanner.close} />
      )}
    </>
  );
}

export function RunInProgress({ run }: { run: LocalRun }) {
  const t = useText();
  const formats = useFormats();
  const fix = useFix();
  const remainingPoints = run.points.filter((point) => !point.hitAt);
  const [nextPoint] = remainingPoints;

  async function confirmEnd(): Promise<void> {
    if (
      await ask({
        title: t('patrol.endTitle'),
        text: t('patrol.endText', { count: remainingPoints.length }),
        yes: t('patrol.end'),
      })
    )
      await endRun(run);
  }

  return (
    <>
      <ScrollPage>
        <TimerCard
          caption={run.routeName}
          startedAt={run.startedAt}
          detail={t('patrol.progress', {
            done: run.points.length - remainingPoints.length,
            total: run.points.length,
          })}
        />
        {nextPoint && (
          <StatusRow
            icon="flag"
            text={t('patrol.next', { name: nextPoint.name })}
            detail={fix ? formats.distance(distanceM(fix, nextPoint)) : undefined}
          />
        )}
        <RouteMap
          points={run.points}
          nextIndex={nextPoint && run.points.indexOf(nextPoint)}
          position={fix}
        />
        <RunPointsCard points={run.points} hasEnded={false} />
        <PositionRow fix={fix} />
        <TrackingRow />
        <Row wrap>
          <Button
            grow
            icon="add-alert"
            label={t('incidents.report')}
            onPress={() => router.push('/report')}
          />
          <Button grow icon="stop" label={t('patrol.end')} onPress={confirmEnd} />
        </Row>
      </ScrollPage>
      <ActionBar>
        <ScanButton run={run} />
      </ActionBar>
    </>
  );
}
