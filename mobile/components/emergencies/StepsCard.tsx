import { emergencyCommandRoutes } from '@watchround/core/routes/emergencyCommand';
import { useState } from 'react';
import { FormDialog } from '@/components/forms/FormDialog';
import { MemberPickerDialog } from '@/components/forms/MemberField';
import { NumberField, TextField } from '@/components/forms/TextField';
import { PlanResources } from '@/components/plans/PlanResources';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/lib/hooks/useAction';
import { useDialog } from '@/lib/hooks/useDialog';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { PlanChooser } from './PlanChooser';
import type { CommandCardProps } from './RespondersCard';
import { ResolvedStepRow, StepRow } from './StepRow';

function AddStepDialog({ emergencyId, onClose }: { emergencyId: string; onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(emergencyCommandRoutes.addStep.input, {
    emergencyId,
    text: '',
    limitMinutes: 10,
  });
  return (
    <FormDialog
      title={t('plans.addStep')}
      form={form}
      onSubmit={useWrite(emergencyCommandRoutes.addStep)}
      onClose={onClose}
    >
      <TextField control={form.control} name="text" label={t('tasks.titleQuestion')} autoFocus />
      <NumberField control={form.control} name="limitMinutes" label={t('plans.limitMinutes')} />
    </FormDialog>
  );
}

export function StepsCard({ emergency, canCommand }: CommandCardProps) {
  const { id: emergencyId, plan, steps, resolvedAt } = emergency;
  const t = useText();
  const addDialog = useDialog();
  const assignStep = useAction(useWrite(emergencyCommandRoutes.assignStep)).runAction;
  const [pickedStepId, setPickedStepId] = useState<string | null>(null);
  const title = plan?.title ?? t('emergencies.noPlan');
  if (resolvedAt)
    return (
      steps.length > 0 && (
        <Card title={title}>
          {steps.map((step) => (
            <ResolvedStepRow key={step.id} step={step} />
          ))}
        </Card>
      )
    );
  return (
    <Card title={title}>
      {steps.map((step) => (
        <StepRow key={step.id} step={step}>
          {canCommand && (
            <IconButton
              icon="assignment-ind"
              label={t('emergencies.assignStep', { step: step.text })}
              onPress={() => setPickedStepId(step.id)}
            />
          )}
        </StepRow>
      ))}
      {canCommand && <PlanChooser emergency={emergency} />}
      {canCommand && <Button icon="add" label={t('plans.addStep')} onPress={addDialog.open} />}
      {plan && <PlanResources plan={plan} emergencyId={emergencyId} />}
      {addDialog.isOpen && <AddStepDialog emergencyId={emergencyId} onClose={addDialog.close} />}
      {!!pickedStepId && (
        <MemberPickerDialog
          title={t('tasks.assigneeQuestion')}
          onSelect={({ id }) =>
            assignStep({ emergencyId, emergencyStepId: pickedStepId, memberId: id })
          }
          onClose={() => setPickedStepId(null)}
        />
      )}
    </Card>
  );
}
