import { creditRoutes, MAX_EVIDENCE_PHOTOS } from '@watchround/core/routes/credit';
import { SelectField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MembersField } from '@/components/forms/MultiChoiceField';
import { PhotosField } from '@/components/forms/PhotosField';
import { TextField } from '@/components/forms/TextField';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { submitWithPhotos } from '@/lib/services/photoUploads';
import { goBack } from '@/lib/utils/navigation';

interface Props {
  /** Comma-separated. The signed-in member is dropped, since nobody scores themselves. */
  memberIds?: string;
  /** The initial reason. */
  title?: string;
  sourceId?: string;
  sourceLink?: string;
}

export function RewardFormScreen({ memberIds = '', title = '', sourceId, sourceLink }: Props) {
  const t = useText();
  const me = useMe();
  const formats = useFormats();
  const rules = useRead(creditRoutes.getRules, {});
  const createEvents = useWrite(creditRoutes.create, 'credit.issued');
  const form = useSchemaForm(creditRoutes.create.input, {
    memberIds: memberIds.split(',').filter((id) => id && id !== me.id),
    catalogueEntryId: '',
    reason: title,
    photoIds: [],
    sourceId,
    sourceLink,
  });
  const { control } = form;
  const options = (rules.data?.catalogue ?? []).map((entry) => ({
    value: entry.id,
    label: `${formats.signed(entry.delta)} ${entry.title}`,
  }));
  return (
    <FormScreen
      title={t('credit.issue')}
      form={form}
      submitLabel={t('credit.submit')}
      onSubmit={(values) =>
        submitWithPhotos(values.photoIds, () => createEvents(values)).then(goBack)
      }
    >
      <MembersField control={control} name="memberIds" label={t('credit.membersQuestion')} />
      <SelectField
        control={control}
        name="catalogueEntryId"
        label={t('credit.catalogueQuestion')}
        hint={rules.error?.message}
        options={options}
      />
      <TextField control={control} name="reason" label={t('common.reason')} multiline />
      <PhotosField
        control={control}
        name="photoIds"
        label={t('credit.evidence')}
        maxCount={MAX_EVIDENCE_PHOTOS}
      />
    </FormScreen>
  );
}
