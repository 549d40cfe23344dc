import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/lib/hooks/useText';

export function NotFoundScreen() {
  const t = useText();
  return (
    <Screen title="Watchround">
      <EmptyState icon="explore-off" title={t('home.notFound')} hint={t('home.notFoundHint')}>
        <Button kind="filled" label={t('home.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
