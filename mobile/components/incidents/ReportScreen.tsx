import { because } from '@watchround/core/fields';
import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { incidentDetails } from '@watchround/core/routes/incidents';
import { getCategoryLabel, isSystemCategory, severities } from '@watchround/core/rules/incident';
import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { LivePositionRow } from '@/components/device/PositionRow';
import { ChipsField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { InstantField } from '@/components/forms/InstantField';
import { TextField } from '@/components/forms/TextField';
import { Chips } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { services } from '@/lib/appServices';
import { usePermission } from '@/lib/hooks/usePermission';
import { useRead } from '@/lib/hooks/useRead';
import { useDraftForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { announceSuccess } from '@/lib/services/outcome';
import { fileReport } from '@/lib/services/reports';
import { serverTime } from '@/lib/utils/clock';
import { goBack } from '@/lib/utils/navigation';
import { AttachmentFields } from './AttachmentFields';

const reportForm = incidentDetails.refine(
  ({ occurredAt }) => !occurredAt || occurredAt <= serverTime(),
  because('incidents.futureTime', 'occurredAt'),
);
const categorizedReportForm = reportForm.refine(
  ({ categoryId }) => categoryId !== null,
  because('field.required', 'categoryId'),
);

type ReportValues = z.output<typeof reportForm>;

function OccurredAtField({
  control,
}: {
  control: Control<z.input<typeof reportForm>, unknown, ReportValues>;
}) {
  const t = useText();
  const { value, onChange } = useController({ control, name: 'occurredAt' }).field;
  return (
    <Column gap="tight">
      <Text variant="strong">{t('incidents.occurredQuestion')}</Text>
      <Chips
        label={t('incidents.occurredQuestion')}
        value={Boolean(value)}
        onChange={(isEarlier) => onChange(isEarlier ? (value ?? serverTime()) : null)}
        options={[
          { value: false, label: t('incidents.justNow') },
          { value: true, label: t('incidents.earlier') },
        ]}
      />
      {!!value && (
        <InstantField control={control} name="occurredAt" label={t('incidents.occurredAt')} />
      )}
    </Column>
  );
}

export function ReportScreen() {
  const t = useText();
  const canLocate = usePermission(services.position.permission).state === 'granted';
  const { data: categories = [] } = useRead(incidentCategoryRoutes.list, {});
  const categoryOptions = categories
    .filter((category) => !category.isRetired && !isSystemCategory(category))
    .map((category) => ({ value: category.id, label: getCategoryLabel(t, category) }));
  // A report must not wait for the categories to load.
  const hasCategories = categoryOptions.length > 0;
  const { form, clearDraft } = useDraftForm(
    'incident',
    hasCategories ? categorizedReportForm : reportForm,
    {
      categoryId: null,
      severity: 'medium',
      occurredAt: null,
      locationNote: '',
      note: '',
      photoIds: [],
      clipIds: [],
    },
  );
  const { control } = form;

  async function submitReport(details: ReportValues): Promise<void> {
    await fileReport(details);
    await clearDraft();
    announceSuccess(t('incidents.saved'));
    goBack();
  }

  return (
    <FormScreen
      hasDraft
      title={t('incidents.reportIncident')}
      form={form}
      submitIcon="send"
      submitLabel={t('incidents.submit')}
      onSubmit={submitReport}
    >
      {hasCategories && (
        <ChipsField
          control={control}
          name="categoryId"
          label={t('incidents.categoryQuestion')}
          options={categoryOptions}
        />
      )}
      <ChipsField
        control={control}
        name="severity"
        label={t('incidents.severityQuestion')}
        hint={t('incidents.criticalHint')}
        options={severities.map((value) => ({ value, label: t(`incidents.severity.${value}`) }))}
      />
      <TextField control={control} name="note" label={t('incidents.noteQuestion')} multiline />
      <TextField control={control} name="locationNote" label={t('incidents.locationQuestion')} />
      <OccurredAtField control={control} />
      <AttachmentFields control={control} />
      {canLocate && <LivePositionRow />}
    </FormScreen>
  );
}
