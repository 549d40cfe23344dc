import type { Input } from '@watchround/core/route';
import type { StaffRecord } from '@watchround/core/routes/members';
import type { StaffSubmission, staffSubmissionRoutes } from '@watchround/core/routes/staff';
import { useFormContext } from 'react-hook-form';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { TextField } from '@/components/forms/TextField';
import { useText } from '@/lib/hooks/useText';

type PersonalValues = Input<typeof staffSubmissionRoutes.submit>;

export const toPersonalValues = (details?: StaffRecord | StaffSubmission): PersonalValues => ({
  idNumber: '',
  licenceNo: details?.licenceNo ?? '',
  licenceExpiresOn: details?.licenceExpiresOn ?? null,
  address: details?.address ?? '',
  emergencyContact: details?.emergencyContact ?? '',
});

/** The fields that both a member and an admin fill in. Needs a `FormProvider`. */
export function PersonalFields({ idLastFour }: { idLastFour?: string | null }) {
  const t = useText();
  const { control } = useFormContext<PersonalValues>();
  return (
    <>
      <TextField
        control={control}
        name="licenceNo"
        label={t('people.licenceNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateTimeField
        control={control}
        name="licenceExpiresOn"
        mode="date"
        label={t('people.licenceExpiresOn')}
      />
      <TextField
        control={control}
        name="idNumber"
        label={t('people.idNumber')}
        hint={idLastFour ? t('archive.idKeptHint', { lastFour: idLastFour }) : t('idNumbers.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField control={control} name="address" label={t('people.address')} />
      <TextField
        control={control}
        name="emergencyContact"
        label={t('people.emergencyContact')}
        hint={t('archive.emergencyContactHint')}
      />
    </>
  );
}
