import type { Parsed } from '@watchround/core/route';
import { editors } from '@watchround/core/routes/publications';
import {
  tenderDetails,
  tenderKinds,
  tenderRoutes,
  type Tender,
} from '@watchround/core/routes/tenders';
import { router } from 'expo-router';
import { ChipsField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { RoleGate } from '@/components/shell/RoleGate';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';
import { MarkdownField } from './MarkdownField';

function TenderForm({ tender }: { tender?: Tender }) {
  const t = useText();
  const createTender = useWrite(tenderRoutes.create, 'common.saved');
  const updateTender = useWrite(tenderRoutes.update, 'common.saved');
  const form = useSchemaForm(
    tenderDetails,
    tender ?? { kind: 'notice', title: '', region: '', body: '' },
  );
  const { control } = form;

  async function saveTender(values: Parsed<typeof tenderRoutes.create>): Promise<void> {
    if (tender) return updateTender({ ...values, tenderId: tender.id }).then(goBack);
    const { id } = await createTender(values);
    router.replace(`/tenders/${id}`);
  }

  return (
    <FormScreen
      title={t(tender ? 'tenders.edit' : 'tenders.new')}
      form={form}
      submitLabel={t(tender ? 'common.save' : 'publications.saveDraft')}
      onSubmit={saveTender}
    >
      <ChipsField
        control={control}
        name="kind"
        label={t('tenders.kindQuestion')}
        options={tenderKinds.map((value) => ({ value, label: t(`tenders.kind.${value}`) }))}
      />
      <TextField control={control} name="title" label={t('publications.titleQuestion')} />
      <TextField control={control} name="region" label={t('tenders.regionQuestion')} />
      <MarkdownField control={control} name="body" label={t('publications.bodyQuestion')} />
    </FormScreen>
  );
}

export function TenderFormScreen({ tenderId }: { tenderId?: string }) {
  const t = useText();
  const query = useRead(tenderRoutes.get, tenderId ? { tenderId } : null);
  return (
    <RoleGate roles={editors}>
      {tenderId ? (
        <QueryScreen title={t('tenders.edit')} query={query}>
          {(tender) => <TenderForm tender={tender} />}
        </QueryScreen>
      ) : (
        <TenderForm />
      )}
    </RoleGate>
  );
}
