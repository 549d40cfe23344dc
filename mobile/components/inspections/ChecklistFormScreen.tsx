import { checklistRoutes } from '@watchround/core/routes/checklists';
import {
  checklistDetails,
  createDefaultChecklist,
  MAX_CHECKLIST_ITEMS,
} from '@watchround/core/rules/inspection';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { ArrayItemCard } from '@/components/forms/ArrayItemCard';
import { CheckboxField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { NumberField, TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Column, Row } from '@/components/ui/Layout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Caption } from '@/components/ui/Text';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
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
      <Caption>{t('inspections.weightHint')}</Caption>
      {fields.map((field, index) => (
        <ArrayItemCard key={field.id} canRemove={fields.length > 1} onRemove={() => remove(index)}>
          <TextField
            control={control}
            name={`items.${index}.title`}
            label={t('inspections.item', { number: index + 1 })}
          />
          <Row gap="page" style={styles.itemSettings}>
            <Column grow>
              <NumberField
                control={control}
                name={`items.${index}.weight`}
                label={t('inspections.weightQuestion')}
              />
            </Column>
            <Column grow>
              <CheckboxField
                control={control}
                name={`items.${index}.isCritical`}
                label={t('inspections.critical')}
              />
            </Column>
          </Row>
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
          <ConfirmButton
            icon="delete"
            label={t('common.removeNamed', { name: checklist.name })}
            question={{ text: t('inspections.removeChecklistText'), yes: t('common.remove') }}
            onConfirm={() => removeChecklist({ checklistId }).then(goBack)}
          />
        </ChecklistForm>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ itemSettings: { alignItems: 'flex-end' } });
