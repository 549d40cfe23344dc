import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { canStartRound, getRoundState } from '@watchround/core/rules/schedule';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { SearchInput } from '@/components/ui/SearchInput';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useRounds } from '@/lib/hooks/useRounds';
import { useText } from '@/lib/hooks/useText';
import { startRun } from '@/lib/services/runs';
import { OwnRoundCard } from './OwnRoundCard';

const COLLAPSED_PLANNED_COUNT = 2;

/** The open rounds and the next planned ones. */
function PlannedRounds() {
  const t = useText();
  const { rounds, now } = useRounds();
  const [isExpanded, setIsExpanded] = useState(false);
  const openRounds = rounds.filter(({ closesAt }) => closesAt > now);
  const hiddenRounds = isExpanded
    ? []
    : openRounds
        .filter((round) => getRoundState(round, now) === 'planned')
        .slice(COLLAPSED_PLANNED_COUNT);
  if (openRounds.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('rounds.planned')} />
      {openRounds
        .filter((round) => !hiddenRounds.includes(round))
        .map((round) => (
          <OwnRoundCard key={round.id} round={round} now={now} />
        ))}
      {hiddenRounds.length > 0 && (
        <Button
          kind="plain"
          icon="expand-more"
          label={t('common.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <SectionTitle title={t('routes.title')} />
    </>
  );
}

/** Lists the routes of the guard's own posts; all routes if there are none or a search is active. */
export function RouteChooser() {
  const t = useText();
  const [search, setSearch] = useState('');
  const ownRoutes = useRead(patrolRouteRoutes.mine, {});
  const companyRoutes = usePages(patrolRouteRoutes.list, { search });
  const { rounds, now } = useRounds();
  const startableRounds = rounds.filter((round) => canStartRound(round, now));
  return (
    <List
      query={search || ownRoutes.data?.length === 0 ? companyRoutes : ownRoutes}
      header={
        <>
          <PlannedRounds />
          <SearchInput label={t('routes.search')} onSearch={setSearch} />
        </>
      }
      empty={{ icon: 'directions-walk', title: t('routes.empty'), hint: t('patrol.noRoutesHint') }}
      renderItem={(route) => (
        <ListCard
          icon="directions-walk"
          title={route.name}
          details={[
            route.postName,
            t('routes.checkpointCount', { count: route.checkpoints.length }),
          ]}
        >
          <Button
            kind={startableRounds.length > 0 ? 'outlined' : 'main'}
            icon="play-arrow"
            label={t('patrol.start')}
            onPress={() =>
              startRun(route, startableRounds.find(({ routeId }) => routeId === route.id)?.id)
            }
          />
        </ListCard>
      )}
    />
  );
}
