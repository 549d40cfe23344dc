import { emergencyRoutes } from '@watchround/core/routes/emergencies';
import type { Incident } from '@watchround/core/routes/incidents';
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
  incident: Incident;
}

function StartEmergencyDialog({ incident, onClose }: Props & { onClose(): void }) {
  const t = useText();
  const startEmergency = useWrite(emergencyRoutes.start);
  const isSuitable = (plan: Plan) => plan.categoryIds.includes(incident.category.id);
  const plans = [...(useRead(planRoutes.list, {}).data ?? [])].sort(
    (a, b) => Number(isSuitable(b)) - Number(isSuitable(a)),
  );
  const form = useSchemaForm(emergencyRoutes.start.input, {
    incidentId: incident.id,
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
export function IncidentEmergencies({ incident }: Props) {
  const t = useText();
  const dialog = useDialog();
  const emergencies =
    useRead(emergencyRoutes.listOfIncident, { incidentId: incident.id }).data ?? [];
  const canStart =
    incident.state !== 'closed' &&
    emergencies.every(({ resolvedAt, isDrill }) => resolvedAt || isDrill);
  return (
    <>
      {emergencies.map((emergency) => (
        <EmergencyCard
          key={emergency.id}
          emergency={emergency}
          onPress={() => router.push(`/emergencies/${emergency.id}`)}
        />
      ))}
      {canStart && (
        <Button
          kind="danger"
          icon="emergency"
          label={t('emergencies.start')}
          onPress={dialog.open}
        />
      )}
      {dialog.isOpen && <StartEmergencyDialog incident={incident} onClose={dialog.close} />}
    </>
  );
}
