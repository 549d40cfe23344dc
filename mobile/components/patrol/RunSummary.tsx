import { Button } from '@/components/ui/Button';
import { TimerCard } from '@/components/ui/HeroCard';
import { ActionBar, ScrollPage } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useText } from '@/lib/hooks/useText';
import { localRun } from '@/lib/stores/dutyStore';
import { AttemptsCard } from './AttemptsCard';
import type { RunViewProps } from './RunInProgress';
import { RunPointsCard } from './RunPointsCard';

export function RunSummary({ run, evaluation, isReleased }: RunViewProps) {
  const t = useText();
  const { points } = evaluation;
  const missedCount = points.filter(({ state }) => state === 'missed').length;
  return (
    <>
      <ScrollPage>
        <TimerCard
          caption={t('patrol.finished')}
          startedAt={run.startedAt}
          endedAt={evaluation.endedAt}
          detail={run.routeName}
        />
        {evaluation.state === 'abandoned' && (
          <StatusRow icon="timer-off" text={t('patrol.abandonedSummary')} />
        )}
        {missedCount > 0 && (
          <StatusRow
            icon={isReleased ? 'emergency' : 'trending-down'}
            text={
              isReleased ? t('patrol.released') : t('patrol.missedSummary', { count: missedCount })
            }
          />
        )}
        {points.some(({ state }) => state === 'awaiting_face') && (
          <StatusRow icon="hourglass-empty" text={t('patrol.awaitingSummary')} />
        )}
        {points.every(({ state }) => state === 'hit') && (
          <StatusRow icon="verified" text={t('patrol.completeSummary')} />
        )}
        <RunPointsCard points={points} />
        <AttemptsCard points={points} scans={evaluation.scans} />
      </ScrollPage>
      <ActionBar>
        <Button
          kind="main"
          icon="check"
          label={t('common.done')}
          onPress={() => localRun.set(null)}
        />
      </ActionBar>
    </>
  );
}
