import { drawRoutes } from '@watchround/core/routes/draws';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { DrawCard } from './DrawCard';
import { DrawScreen } from './DrawScreen';

export function DrawsScreen() {
  const t = useText();
  return (
    <ListDetailScreen
      title={t('draws.title')}
      basePath="/inspections/draws"
      query={usePages(drawRoutes.list, {})}
      empty={{ icon: 'casino', title: t('draws.empty'), hint: t('draws.emptyHint') }}
      renderItem={(draw, selection) => <DrawCard draw={draw} {...selection} />}
      renderDetail={(id) => <DrawScreen drawId={id} />}
      footer={
        <Button
          kind="main"
          icon="casino"
          label={t('draws.new')}
          onPress={() => router.push('/inspections/draws/new')}
        />
      }
    />
  );
}
