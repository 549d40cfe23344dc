import { Button } from '@/components/ui/Button';
import { TimerCard } from '@/components/ui/HeroCard';
import { ActionBar, ScrollPage } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useText } from '@/lib/hooks/useText';
import { localRun, type LocalRun } from '@/lib/stores/dutyStore';
import { RunPointsCard } from './RunPointsCard';

export function RunSummary({ run }: { run: LocalRun }) {
  const t = useText();
  const missedCount = run.points.filter((point) => !point.hitAt).length;
  return (
    <>
      <ScrollPage>
        <TimerCard
          caption={t('patrol.finished')}
          startedAt={run.startedAt}
          endedAt={run.endedAt}
          detail={run.routeName}
        />
        {missedCount > 0 ? (
          <StatusRow
            icon="trending-down"
            text={t('patrol.missedSummary', { count: missedCount })}
          />
        ) : (
          <StatusRow icon="verified" text={t('patrol.completeSummary')} />
        )}
        <RunPointsCard points={run.points} hasEnded />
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
