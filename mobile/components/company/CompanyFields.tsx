import type { Input } from '@watchround/core/route';
import { companyRoutes } from '@watchround/core/routes/companies';
import { useFormContext } from 'react-hook-form';
import { SelectField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';

export function CompanyFields() {
  const t = useText();
  const { control, getValues } = useFormContext<Input<typeof companyRoutes.update>>();
  const serverZones = useRead(companyRoutes.timeZones, {}).data ?? [];
  // The device may report an alias that the server's list of canonical zones lacks.
  const zones = [...new Set([getValues('timeZone'), ...serverZones])].filter(Boolean).sort();
  return (
    <>
      <TextField control={control} name="name" label={t('company.name')} />
      <TextField
        control={control}
        name="licenceNo"
        label={t('company.licenceNo')}
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint')}
        options={zones.map((value) => ({
          value,
          label: value.replaceAll('_', ' ').replaceAll('/', ' / '),
        }))}
      />
    </>
  );
}
