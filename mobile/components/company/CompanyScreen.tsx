import { companyRoutes } from '@watchround/core/routes/companies';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { useMe } from '@/lib/hooks/useMe';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { CompanyFields } from './CompanyFields';
import { RetentionCard } from './RetentionCard';

export function CompanyScreen() {
  const t = useText();
  const form = useSchemaForm(companyRoutes.update.input, useMe().company);
  return (
    <FormScreen
      title={t('company.title')}
      form={form}
      onSubmit={useWrite(companyRoutes.update, 'common.saved')}
    >
      <FormProvider {...form}>
        <CompanyFields />
      </FormProvider>
      <RetentionCard />
    </FormScreen>
  );
}
