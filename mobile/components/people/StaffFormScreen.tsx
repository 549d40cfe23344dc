import { admins } from '@watchround/core/roles';
import type { Parsed } from '@watchround/core/route';
import { memberRoutes, type StaffRecord } from '@watchround/core/routes/members';
import { staffRoutes } from '@watchround/core/routes/staff';
import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { ChipsField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { RoleGate } from '@/components/shell/RoleGate';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useToday } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';
import { PersonalFields, toPersonalValues } from './PersonalFields';
import { useRoleOptions } from './useRoleOptions';

function StaffRecordForm({ record }: { record?: StaffRecord }) {
  const t = useText();
  const today = useToday();
  const roleOptions = useRoleOptions();
  const createRecord = useWrite(staffRoutes.create, 'common.saved');
  const updateRecord = useWrite(staffRoutes.update, 'common.saved');
  const form = useSchemaForm(staffRoutes.create.input, {
    name: record?.name ?? '',
    role: record?.role ?? 'guard',
    phone: record?.phone ?? '',
    email: record?.email ?? '',
    employeeNo: record?.employeeNo ?? '',
    jobTitle: record?.jobTitle ?? '',
    hiredOn: record?.hiredOn ?? today,
    ...toPersonalValues(record),
  });
  const { control } = form;

  async function saveRecord(values: Parsed<typeof staffRoutes.create>): Promise<void> {
    if (record) return updateRecord({ ...values, memberId: record.id }).then(goBack);
    const { id } = await createRecord(values);
    router.replace(`/people/${id}`);
  }

  return (
    <FormScreen title={t(record ? 'archive.edit' : 'people.add')} form={form} onSubmit={saveRecord}>
      <TextField control={control} name="name" label={t('people.name')} />
      {!record && (
        <ChipsField control={control} name="role" label={t('people.role')} options={roleOptions} />
      )}
      {!record?.hasAccount && (
        <>
          <TextField
            control={control}
            name="phone"
            label={t('people.phone')}
            hint={t('archive.contactHint')}
            inputMode="tel"
          />
          <TextField
            control={control}
            name="email"
            label={t('people.email')}
            inputMode="email"
            autoCapitalize="none"
          />
        </>
      )}
      <TextField
        control={control}
        name="employeeNo"
        label={t('people.employeeNo')}
        autoCorrect={false}
      />
      <TextField control={control} name="jobTitle" label={t('people.jobTitle')} />
      <DateTimeField control={control} name="hiredOn" mode="date" label={t('people.hiredOn')} />
      <FormProvider {...form}>
        <PersonalFields idLastFour={record?.idLastFour} />
      </FormProvider>
    </FormScreen>
  );
}

export function StaffFormScreen({ memberId }: { memberId?: string }) {
  const t = useText();
  const query = useRead(memberRoutes.get, memberId ? { memberId } : null);
  return (
    <RoleGate roles={admins}>
      {memberId ? (
        <QueryScreen title={t('archive.edit')} query={query}>
          {(record) => <StaffRecordForm record={record} />}
        </QueryScreen>
      ) : (
        <StaffRecordForm />
      )}
    </RoleGate>
  );
}
