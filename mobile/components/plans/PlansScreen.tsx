import { overseers } from '@watchround/core/roles';
import { planRoutes } from '@watchround/core/routes/plans';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListDetailScreen } from '@/components/ui/ListDetailScreen';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { PlanScreen } from './PlanScreen';

export function PlansScreen() {
  const t = useText();
  return (
    <ListDetailScreen
      title={t('plans.title')}
      basePath="/plans"
      query={useRead(planRoutes.list, {})}
      empty={{ icon: 'menu-book', title: t('plans.empty'), hint: t('plans.emptyHint') }}
      renderItem={(plan, selection) => (
        <ListCard
          icon="menu-book"
          title={plan.title}
          details={[t('plans.stepCount', { count: plan.steps.length }), plan.file && 'PDF']}
          {...selection}
        />
      )}
      renderDetail={(id) => <PlanScreen planId={id} />}
      footer={
        useHasRole(overseers) && (
          <Button
            kind="main"
            icon="add"
            label={t('plans.new')}
            onPress={() => router.push('/plans/new')}
          />
        )
      }
    />
  );
}
