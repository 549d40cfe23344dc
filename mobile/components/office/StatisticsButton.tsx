import { router } from 'expo-router';
import { HeaderButton } from '@/components/ui/IconButton';
import { useText } from '@/lib/hooks/useText';

export function StatisticsButton({ basePath }: { basePath: string }) {
  const t = useText();
  return (
    <HeaderButton
      icon="bar-chart"
      label={t('common.statistics')}
      onPress={() => router.push(`${basePath}/statistics`)}
    />
  );
}
