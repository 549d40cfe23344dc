import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import { planRoutes, type Plan } from '@watchround/core/routes/plans';
import { router } from 'expo-router';
import { CheckboxField, ChipsField } from '@/components/forms/ChoiceField';
import { FormDialog } from '@/components/forms/FormDialog';
import { Button } from '@/components/ui/Button';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { EmergencyCard, levelOptions } from './EmergencyCard';

const DEFAULT_LEVEL = 3;

interface Props {
  incidentId: string;
  categoryId: string;
}

function StartEmergencyDialog({ incidentId, categoryId, onClose }: Props & { onClose(): void }) {
  const t = useText();
  const startEmergency = useWrite(emergencyRoutes.start);
  const isSuitable = (plan: Plan) => plan.categoryIds.includes(categoryId);
  const plans = [...(useRead(planRoutes.list, {}).data ?? [])].sort(
    (a, b) => Number(isSuitable(b)) - Number(isSuitable(a)),
  );
  const form = useSchemaForm(emergencyRoutes.start.input, {
    incidentId,
    planId: plans.find(isSuitable)?.id ?? null,
    level: DEFAULT_LEVEL,
    isDrill: false,
  });
  const { control } = form;
  return (
    <FormDialog
      title={t('emergencies.start')}
      form={form}
      submitLabel={t('emergencies.startNow')}
      onSubmit={async (values) => router.push(`/emergencies/${(await startEmergency(values)).id}`)}
      onClose={onClose}
    >
      <ChipsField
        control={control}
        name="planId"
        label={t('plans.plan')}
        options={[
          ...plans.map(({ id, title }) => ({ value: id, label: title })),
          { value: null, label: t('emergencies.noPlan') },
        ]}
      />
      <ChipsField
        control={control}
        name="level"
        label={t('emergencies.level')}
        hint={t('emergencies.levelHint')}
        options={levelOptions}
      />
      <CheckboxField
        control={control}
        name="isDrill"
        label={t('emergencies.isDrill')}
        hint={t('emergencies.drillHint')}
      />
    </FormDialog>
  );
}

/** An incident's emergencies, and the button that starts one. For supervisors and admins. */
export function IncidentEmergencies(props: Props) {
  const t = useText();
  const dialog = useDialog();
  const emergencies =
    useRead(emergencyRoutes.listOfIncident, { incidentId: props.incidentId }).data ?? [];
  return (
    <>
      {emergencies.map((emergency) => (
        <EmergencyCard
          key={emergency.id}
          emergency={emergency}
          onPress={() => router.push(`/emergencies/${emergency.id}`)}
        />
      ))}
      {emergencies.every(({ resolvedAt, isDrill }) => resolvedAt || isDrill) && (
        <Button
          kind="danger"
          icon="emergency"
          label={t('emergencies.start')}
          onPress={dialog.open}
        />
      )}
      {dialog.isOpen && <StartEmergencyDialog {...props} onClose={dialog.close} />}
    </>
  );
}
