import { incidentCategoryRoutes } from '@watchround/core/routes/incidentCategories';
import { getCategoryLabel, isSystemCategory } from '@watchround/core/rules/incident';
import { useRead } from '@/lib/hooks/useRead';
import { incidentDetails, MAX_CLIPS, MAX_PHOTOS } from '@watchround/core/routes/incidents';
import type { z } from 'zod';
import { ChipsField } from '@/components/forms/ChoiceField';
import { ClipsField } from '@/components/forms/ClipsField';
import { FormScreen } from '@/components/forms/FormScreen';
import { PhotosField } from '@/components/forms/PhotosField';
import { TextField } from '@/components/forms/TextField';
import { PositionRow } from '@/components/device/PositionRow';
import { services } from '@/lib/appServices';
import { useFix } from '@/lib/hooks/useFix';
import { usePermission } from '@/lib/hooks/usePermission';
import { useDraftForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { announceSuccess } from '@/lib/services/outcome';
import { fileReport } from '@/lib/services/reports';
import { goBack } from '@/lib/utils/navigation';

/** Watches the position while the form is filled in, so that a fix is ready at submit. */
function LivePositionRow() {
  return <PositionRow fix={useFix()} />;
}

export function ReportScreen() {
  const t = useText();
  const canLocate = usePermission(services.position.permission).state === 'granted';
  const { form, clearDraft } = useDraftForm('incident', incidentDetails, {
    note: '',
    photoIds: [],
    clipIds: [],
  });
  const { control } = form;
  const categories = useRead(incidentCategoryRoutes.list, {}).data ?? [];

  async function submitReport(details: z.output<typeof incidentDetails>): Promise<void> {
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
      <ChipsField
        control={control}
        name="categoryId"
        label={t('incidents.categoryQuestion')}
        options={categories
          .filter((category) => !category.isRetired && !isSystemCategory(category))
          .map((category) => ({ value: category.id, label: getCategoryLabel(t, category) }))}
      />
      <TextField control={control} name="note" label={t('incidents.noteQuestion')} multiline />
      <PhotosField
        control={control}
        name="photoIds"
        label={t('media.photos')}
        maxCount={MAX_PHOTOS}
      />
      <ClipsField control={control} name="clipIds" label={t('media.clips')} maxCount={MAX_CLIPS} />
      {canLocate && <LivePositionRow />}
    </FormScreen>
  );
}
