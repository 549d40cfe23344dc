import { roundRoutes } from '@watchround/core/routes/rounds';
import { MINUTE } from '@watchround/core/time';
import { router } from 'expo-router';
import { Card, SectionTitle } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { useFormats } from '@/lib/hooks/useFormats';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { RoundCard } from './RoundCard';
import { RoundExcuse } from './RoundExcuse';

export function RoundScreen({ roundId }: { roundId: string }) {
  const t = useText();
  const formats = useFormats();
  const now = useNow(MINUTE);
  return (
    <Screen title={t('rounds.round')}>
      <QueryView query={useRead(roundRoutes.get, { roundId })}>
        {({ guards, ...round }) => (
          <>
            <RoundCard round={round} now={now} />
            <RoundExcuse round={round} now={now} />
            <Card>
              <DetailRow label={t('posts.post')} value={round.postName} />
              <DetailRow label={t('rounds.lateFrom')} value={formats.dateTime(round.lateAt)} />
              <DetailRow
                label={t('routes.route')}
                value={round.routeName}
                onPress={() => router.push(`/routes/${round.routeId}`)}
              />
              <DetailRow
                label={t('patrol.run')}
                value={round.startedAt && formats.dateTime(round.startedAt)}
                onPress={() => router.push(`/runs/${round.runId}`)}
              />
            </Card>
            <SectionTitle title={t('rounds.onShift')} />
            {guards.length === 0 && (
              <StatusRow icon="person-off" text={t('rounds.nobodyOnShift')} />
            )}
            {guards.map(({ id, name }) => (
              <ListCard
                key={id}
                icon="person"
                title={name}
                onPress={() => router.push(`/people/${id}`)}
              />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
