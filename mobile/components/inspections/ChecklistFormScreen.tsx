import { checklistRoutes } from '@watchround/core/routes/checklists';
import {
  checklistDetails,
  createDefaultChecklist,
  MAX_CHECKLIST_ITEMS,
} from '@watchround/core/rules/inspection';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { z } from 'zod';
import { ArrayItemCard } from '@/components/forms/ArrayItemCard';
import { CheckboxField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { NumberField, TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ask } from '@/lib/stores/questionStore';
import { goBack } from '@/lib/utils/navigation';

type Checklist = z.infer<typeof checklistDetails>;

interface Props {
  defaults: Checklist;
  onSubmit(checklist: Checklist): Promise<unknown>;
  children?: ReactNode;
}

function ChecklistForm({ defaults, onSubmit, children }: Props) {
  const t = useText();
  const form = useSchemaForm(checklistDetails, defaults);
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  return (
    <FormScreen
      title={t('inspections.checklist')}
      form={form}
      onSubmit={(values) => onSubmit(values).then(goBack)}
    >
      <TextField control={control} name="name" label={t('inspections.checklistName')} />
      {fields.map((field, index) => (
        <ArrayItemCard key={field.id} canRemove={fields.length > 1} onRemove={() => remove(index)}>
          <TextField
            control={control}
            name={`items.${index}.title`}
            label={t('inspections.item', { number: index + 1 })}
          />
          <NumberField
            control={control}
            name={`items.${index}.weight`}
            label={t('inspections.weightFor', { number: index + 1 })}
          />
          <CheckboxField
            control={control}
            name={`items.${index}.isCritical`}
            label={t('inspections.critical')}
            hint={t('inspections.criticalHint')}
          />
        </ArrayItemCard>
      ))}
      <Button
        icon="add"
        label={t('inspections.addItem')}
        disabled={fields.length >= MAX_CHECKLIST_ITEMS}
        onPress={() => append({ title: '', weight: 1, isCritical: false })}
      />
      {children}
    </FormScreen>
  );
}

export function NewChecklistScreen() {
  const t = useText();
  return (
    <ChecklistForm
      defaults={{ ...createDefaultChecklist(t), name: '' }}
      onSubmit={useWrite(checklistRoutes.create, 'common.saved')}
    />
  );
}

export function EditChecklistScreen({ checklistId }: { checklistId: string }) {
  const t = useText();
  const updateChecklist = useWrite(checklistRoutes.update, 'common.saved');
  const removeChecklist = useWrite(checklistRoutes.remove);

  async function confirmRemoval(name: string): Promise<void> {
    if (
      await ask({
        title: t('common.removeNamed', { name }),
        text: t('inspections.removeChecklistText'),
        yes: t('common.remove'),
      })
    )
      await removeChecklist({ checklistId }).then(goBack);
  }

  return (
    <QueryScreen
      title={t('inspections.checklist')}
      query={useRead(checklistRoutes.get, { checklistId })}
    >
      {(checklist) => (
        <ChecklistForm
          defaults={checklist}
          onSubmit={(values) => updateChecklist({ checklistId, ...values })}
        >
          <Button
            icon="delete"
            label={t('common.removeNamed', { name: checklist.name })}
            onPress={() => confirmRemoval(checklist.name)}
          />
        </ChecklistForm>
      )}
    </QueryScreen>
  );
}
