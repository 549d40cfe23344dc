import type { Emergency } from '@watchround/core/routes/emergencies';
import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { planRoutes } from '@watchround/core/routes/plans';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

/** The first plan is chosen with one tap. A change of plan goes through a dialog. */
export function PlanChooser({ emergency }: { emergency: Emergency }) {
  const t = useText();
  const dialog = useDialog();
  const choosePlan = useWrite(emergencyCommandRoutes.choosePlan);
  const plans = useRead(planRoutes.list, {}).data ?? [];

  async function applyPlan(planId: string): Promise<void> {
    await choosePlan({ emergencyId: emergency.id, planId });
    dialog.close();
  }

  const planButtons = plans
    .filter(({ id }) => id !== emergency.planId)
    .map(({ id, title }) => (
      <Button
        key={id}
        icon="menu-book"
        label={t('emergencies.usePlan', { title })}
        onPress={() => applyPlan(id)}
      />
    ));
  if (planButtons.length === 0) return null;
  if (!emergency.plan) return planButtons;
  return (
    <>
      <Button icon="swap-horiz" label={t('emergencies.changePlan')} onPress={dialog.open} />
      {dialog.isOpen && (
        <Dialog
          title={t('emergencies.changePlan')}
          onClose={dialog.close}
          buttons={<Button grow label={t('common.cancel')} onPress={dialog.close} />}
        >
          <Text>{t('emergencies.changePlanHint')}</Text>
          {planButtons}
        </Dialog>
      )}
    </>
  );
}
