import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListCard } from '@/components/ui/ListCard';
import { SearchInput } from '@/components/ui/SearchInput';
import { usePages, useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { startRun } from '@/lib/services/runs';

/** Lists the routes of the guard's own posts; all routes if there are none or a search is active. */
export function RouteChooser() {
  const t = useText();
  const [search, setSearch] = useState('');
  const ownRoutes = useRead(patrolRouteRoutes.mine, {});
  const allRoutes = usePages(patrolRouteRoutes.list, { search });
  return (
    <List
      query={search || ownRoutes.data?.length === 0 ? allRoutes : ownRoutes}
      header={<SearchInput label={t('routes.search')} onSearch={setSearch} />}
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
            kind="main"
            icon="play-arrow"
            label={t('patrol.start')}
            onPress={() => startRun(route)}
          />
        </ListCard>
      )}
    />
  );
}
