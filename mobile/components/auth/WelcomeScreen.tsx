import { companyRoutes } from '@watchround/core/routes/companies';
import { inviteRoutes } from '@watchround/core/routes/invites';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { CompanyFields } from '@/components/company/CompanyFields';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { submitForm, useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { signOut } from '@/lib/services/lifecycle';
import { saveSession } from '@/lib/stores/sessionStore';
import { AuthPage } from './AuthPage';

function JoinCompanyForm() {
  const t = useText();
  const acceptInvite = useWrite(inviteRoutes.accept);
  const form = useSchemaForm(inviteRoutes.accept.input, { code: '' });
  const submitCode = () =>
    submitForm(form, async (values) => saveSession({ tokens: await acceptInvite(values) }));
  return (
    <Card title={t('auth.joinCompany')}>
      <TextField
        control={form.control}
        name="code"
        label={t('people.inviteCode')}
        hint={t('auth.inviteHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitCode}
      />
      <FormError form={form} />
      <Button kind="main" label={t('auth.join')} onPress={submitCode} />
    </Card>
  );
}

function CreateCompanyForm() {
  const t = useText();
  const createCompany = useWrite(companyRoutes.create);
  const form = useSchemaForm(companyRoutes.create.input, {
    adminName: '',
    name: '',
    licenceNo: '',
    timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
  });
  return (
    <Card title={t('auth.newCompany')}>
      <TextField
        control={form.control}
        name="adminName"
        label={t('settings.yourName')}
        autoComplete="name"
      />
      <FormProvider {...form}>
        <CompanyFields />
      </FormProvider>
      <FormError form={form} />
      <Button
        kind="main"
        label={t('auth.createCompany')}
        onPress={() =>
          submitForm(form, async (values) => saveSession({ tokens: await createCompany(values) }))
        }
      />
    </Card>
  );
}

export function WelcomeScreen() {
  const t = useText();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <AuthPage subtitle={t('auth.welcome')}>
      {isCreating ? <CreateCompanyForm /> : <JoinCompanyForm />}
      <Button
        label={t(isCreating ? 'auth.joinCompany' : 'auth.newCompany')}
        onPress={() => setIsCreating(!isCreating)}
      />
      <Button kind="plain" label={t('settings.signOut')} onPress={signOut} />
    </AuthPage>
  );
}
