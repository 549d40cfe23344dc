import { evaluateRun } from '@watchround/core/rules/run';
import { canStartRound } from '@watchround/core/rules/schedule';
import { router } from 'expo-router';
import { RoundCard } from '@/components/patrol/RoundCard';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { useRounds } from '@/lib/hooks/useRounds';
import { useText } from '@/lib/hooks/useText';
import { localRun } from '@/lib/stores/dutyStore';

const openPatrol = () => router.navigate('/patrol');

/** The unfinished run, or else the first round that can be started. */
export function PatrolSummaryCard() {
  const t = useText();
  const { rounds, now } = useRounds();
  const run = localRun.useValue();
  const evaluation = run && evaluateRun(run, now);
  if (run && evaluation?.state === 'running') {
    const { points } = evaluation;
    const visitedCount = points.filter(({ state }) => state !== 'pending').length;
    return (
      <ListCard
        icon="directions-walk"
        title={run.routeName}
        details={[t('patrol.progress', { done: visitedCount, total: points.length })]}
        accessory={<Pill tone="solid" label={t('patrol.state.running')} />}
        onPress={openPatrol}
      />
    );
  }
  const dueRound = rounds.find((round) => canStartRound(round, now));
  if (!dueRound) return null;
  return <RoundCard icon="directions-walk" round={dueRound} now={now} onPress={openPatrol} />;
}
