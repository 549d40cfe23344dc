import { overseers } from '@watchround/core/roles';
import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { planRoutes, type Plan } from '@watchround/core/routes/plans';
import { getCategoryLabel } from '@watchround/core/rules/incident';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Timeline } from '@/components/ui/Timeline';
import { useHasRole } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { PlanResources } from './PlanResources';

function PlanDetails({ plan }: { plan: Plan }) {
  const t = useText();
  const canEdit = useHasRole(overseers);
  const allCategories = useRead(incidentCategoryRoutes.list, {}).data ?? [];
  const categories = allCategories.filter(({ id }) => plan.categoryIds.includes(id));
  const removePlan = useWrite(planRoutes.remove, 'plans.removed');

  return (
    <>
      <Card title={plan.title}>
        {categories.length > 0 && (
          <Row wrap>
            {categories.map((category) => (
              <Pill key={category.id} label={getCategoryLabel(t, category)} />
            ))}
          </Row>
        )}
        <Timeline
          steps={plan.steps.map(({ text, role, limitMinutes }, index) => ({
            id: String(index),
            icon: 'radio-button-unchecked',
            title: text,
            detail: `${t(`people.role.${role}`)} · ${t('plans.within', { minutes: limitMinutes })}`,
          }))}
        />
        <PlanResources plan={plan} />
      </Card>
      {canEdit && (
        <ConfirmButton
          icon="delete"
          label={t('common.remove')}
          question={{
            title: t('common.removeNamed', { name: plan.title }),
            text: t('plans.removeText'),
          }}
          onConfirm={() => removePlan({ planId: plan.id })}
        />
      )}
    </>
  );
}

/** Reads from the list, which is cached for offline use. */
export function PlanScreen({ planId }: { planId: string }) {
  const t = useText();
  const canEdit = useHasRole(overseers);
  const query = useRead(planRoutes.list, {});
  const plan = query.data?.find(({ id }) => id === planId);
  return (
    <Screen
      title={t('plans.plan')}
      footer={
        canEdit &&
        plan && (
          <Button
            kind="main"
            icon="edit"
            label={t('plans.edit')}
            onPress={() => router.push(`/plans/${planId}/edit`)}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          plan ? (
            <PlanDetails plan={plan} />
          ) : (
            <EmptyState icon="menu-book" title={t('plans.removed')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
