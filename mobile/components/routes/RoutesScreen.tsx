import { patrolRouteRoutes } from '@watchround/core/routes/patrolRoutes';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { SearchInput } from '@/components/ui/SearchInput';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { RouteScreen } from './RouteScreen';

export function RoutesScreen() {
  const t = useText();
  const [search, setSearch] = useState('');
  return (
    <ListDetailScreen
      title={t('routes.title')}
      basePath="/routes"
      query={usePages(patrolRouteRoutes.list, { search })}
      header={<SearchInput label={t('routes.search')} onSearch={setSearch} />}
      empty={{ icon: 'route', title: t('routes.empty'), hint: t('routes.emptyHint') }}
      renderItem={(route, selection) => (
        <ListCard
          icon="route"
          title={route.name}
          details={[
            route.postName,
            t('routes.checkpointCount', { count: route.checkpoints.length }),
          ]}
          {...selection}
        />
      )}
      renderDetail={(id) => <RouteScreen routeId={id} />}
      footer={
        <Button
          kind="main"
          icon="add"
          label={t('routes.new')}
          onPress={() => router.push('/routes/new')}
        />
      }
    />
  );
}
