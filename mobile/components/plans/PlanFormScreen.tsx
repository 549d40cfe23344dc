import { fieldStaff, overseers } from '@watchround/core/roles';
import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { planDetails, planRoutes, type Plan } from '@watchround/core/routes/plans';
import { getCategoryLabel } from '@watchround/core/rules/incident';
import { useFieldArray, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { SelectField } from '@/components/forms/ChoiceField';
import { FileField } from '@/components/forms/FileField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MultiChipsField } from '@/components/forms/MultiChoiceField';
import { NumberField, TextField } from '@/components/forms/TextField';
import { RoleGate } from '@/components/shell/RoleGate';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { IconButton } from '@/components/ui/IconButton';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';

interface FieldsProps {
  control: Control<z.input<typeof planDetails>, unknown, z.output<typeof planDetails>>;
}

function StepFields({ control }: FieldsProps) {
  const t = useText();
  const { fields, append, swap, remove } = useFieldArray({ control, name: 'steps' });
  const getTitle = (index: number) => `${t('plans.step')} ${index + 1}`;
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card
          key={id}
          title={getTitle(index)}
          accessory={
            <Row gap="none">
              <IconButton
                icon="arrow-upward"
                label={t('routes.moveUp', { name: getTitle(index) })}
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon="close"
                label={t('common.removeNamed', { name: getTitle(index) })}
                onPress={() => remove(index)}
              />
            </Row>
          }
        >
          <TextField
            control={control}
            name={`steps.${index}.text`}
            label={t('tasks.titleQuestion')}
          />
          <SelectField
            control={control}
            name={`steps.${index}.role`}
            label={t('tasks.assigneeQuestion')}
            options={fieldStaff.map((value) => ({ value, label: t(`people.role.${value}`) }))}
          />
          <NumberField
            control={control}
            name={`steps.${index}.limitMinutes`}
            label={t('plans.limitMinutes')}
          />
        </Card>
      ))}
      <Button
        icon="add"
        label={t('plans.addStep')}
        onPress={() => append({ text: '', role: 'guard', limitMinutes: 5 })}
      />
    </>
  );
}

function ContactFields({ control }: FieldsProps) {
  const t = useText();
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card
          key={id}
          title={t('plans.contact')}
          accessory={
            <IconButton icon="close" label={t('common.remove')} onPress={() => remove(index)} />
          }
        >
          <TextField
            control={control}
            name={`contacts.${index}.name`}
            label={t('plans.contactName')}
          />
          <TextField
            control={control}
            name={`contacts.${index}.phone`}
            label={t('plans.contactPhone')}
            inputMode="tel"
          />
        </Card>
      ))}
      <Button
        icon="add-call"
        label={t('plans.addContact')}
        onPress={() => append({ name: '', phone: '' })}
      />
    </>
  );
}

function PlanForm({ plan }: { plan?: Plan }) {
  const t = useText();
  const categories = useRead(incidentCategoryRoutes.list, {}).data ?? [];
  const createPlan = useWrite(planRoutes.create, 'common.saved');
  const updatePlan = useWrite(planRoutes.update, 'common.saved');
  const form = useSchemaForm(
    planDetails,
    plan ?? { title: '', fileId: null, categoryIds: [], steps: [], contacts: [] },
  );
  const { control } = form;
  return (
    <FormScreen
      title={t(plan ? 'plans.edit' : 'plans.new')}
      form={form}
      onSubmit={(values) =>
        (plan ? updatePlan({ ...values, planId: plan.id }) : createPlan(values)).then(goBack)
      }
    >
      <TextField control={control} name="title" label={t('plans.titleQuestion')} />
      <FileField control={control} name="fileId" kind="pdf" label={t('plans.fileQuestion')} />
      <MultiChipsField
        control={control}
        name="categoryIds"
        label={t('plans.categoriesQuestion')}
        options={categories
          .filter(({ isRetired }) => !isRetired)
          .map((category) => ({ value: category.id, label: getCategoryLabel(t, category) }))}
      />
      <StepFields control={control} />
      <ContactFields control={control} />
    </FormScreen>
  );
}

export function PlanFormScreen({ planId }: { planId?: string }) {
  const t = useText();
  const query = useRead(planRoutes.get, planId ? { planId } : null);
  return (
    <RoleGate roles={overseers}>
      {planId ? (
        <QueryScreen title={t('plans.edit')} query={query}>
          {(plan) => <PlanForm plan={plan} />}
        </QueryScreen>
      ) : (
        <PlanForm />
      )}
    </RoleGate>
  );
}
