import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import type { Round } from '@watchround/core/routes/rounds';
import { canStartRound } from '@watchround/core/rules/schedule';
import { Button } from '@/components/ui/Button';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { startRun } from '@/lib/services/runs';
import { RoundCard } from './RoundCard';

/** One of the member's rounds, with a start button while it can be started. */
export function OwnRoundCard({ round, now }: { round: Round; now: string }) {
  const t = useText();
  const route = useRead(patrolRouteRoutes.mine, {}).data?.find(({ id }) => id === round.routeId);
  return (
    <RoundCard round={round} now={now}>
      {route && canStartRound(round, now) && (
        <Button
          kind="main"
          icon="play-arrow"
          label={t('rounds.start')}
          onPress={() => startRun(route, round.id)}
        />
      )}
    </RoundCard>
  );
}
