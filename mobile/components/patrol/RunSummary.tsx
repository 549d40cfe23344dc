import { canStartRound } from '@watchround/core/rules/schedule';
import { Button } from '@/components/ui/Button';
import { TimerCard } from '@/components/ui/HeroCard';
import { ActionBar, ScrollPage } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useRounds } from '@/lib/hooks/useRounds';
import { useText } from '@/lib/hooks/useText';
import { localRun } from '@/lib/stores/dutyStore';
import { AttemptsCard } from './AttemptsCard';
import { OwnRoundCard } from './OwnRoundCard';
import type { RunViewProps } from './RunInProgress';
import { RunPointsCard } from './RunPointsCard';

export function RunSummary({ run, evaluation, isReleased }: RunViewProps) {
  const t = useText();
  const { rounds, now } = useRounds();
  const startableRounds = rounds.filter((round) => canStartRound(round, now));
  const { points } = evaluation;
  const missedCount = points.filter(({ state }) => state === 'missed').length;
  return (
    <>
      <ScrollPage>
        {startableRounds.map((round) => (
          <OwnRoundCard key={round.id} round={round} now={now} />
        ))}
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
          kind={startableRounds.length > 0 ? 'outlined' : 'main'}
          icon="check"
          label={t('common.done')}
          onPress={() => localRun.set(null)}
        />
      </ActionBar>
    </>
  );
}
