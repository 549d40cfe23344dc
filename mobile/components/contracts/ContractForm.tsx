import { contractDraft, type ContractDraft } from '@watchround/core/routes/contracts';
import { MAX_MEGABYTES } from '@watchround/core/routes/media';
import { MAX_SEPARATE_CONTRACTS, signingModes } from '@watchround/core/rules/contract';
import { useWatch } from 'react-hook-form';
import { CheckboxField, ChipsField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FileField } from '@/components/forms/FileField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MembersField } from '@/components/forms/MultiChoiceField';
import { TextField } from '@/components/forms/TextField';
import { Grid } from '@/components/ui/Layout';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';

interface Props {
  title: string;
  initialValues: Partial<ContractDraft>;
  onSubmit(draft: ContractDraft): Promise<void>;
}

export function ContractForm({ title, initialValues, onSubmit }: Props) {
  const t = useText();
  const form = useSchemaForm(contractDraft, { ...initialValues, addUncoveredGuards: false });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });

  function suggestTitle(fileName: string): void {
    if (!form.getValues('title')) form.setValue('title', fileName.replace(/\.\w+$/, ''));
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('contracts.saveDraft')}
      onSubmit={onSubmit}
    >
      <FileField
        control={control}
        name="fileId"
        kind="document"
        label={t('contracts.fileQuestion')}
        hint={t('contracts.fileHint', { limit: MAX_MEGABYTES.document })}
        onPick={suggestTitle}
      />
      <TextField control={control} name="title" label={t('contracts.titleQuestion')} />
      <ChipsField
        control={control}
        name="mode"
        label={t('contracts.modeQuestion')}
        options={signingModes.map((value) => ({ value, label: t(`contracts.mode.${value}`) }))}
      />
      <MembersField control={control} name="signerIds" label={t('contracts.signersQuestion')} />
      {mode === 'separate' && (
        <CheckboxField
          control={control}
          name="addUncoveredGuards"
          label={t('contracts.addUncovered')}
          hint={t('contracts.addUncoveredHint', { limit: MAX_SEPARATE_CONTRACTS })}
        />
      )}

      <DateTimeField
        control={control}
        name="deadlineOn"
        mode="date"
        label={t('contracts.deadlineQuestion')}
      />
      <Grid minColumnWidth={260}>
        <DateTimeField
          control={control}
          name="startsOn"
          mode="date"
          label={t('contracts.startsQuestion')}
        />
        <DateTimeField
          control={control}
          name="endsOn"
          mode="date"
          label={t('contracts.endsQuestion')}
          hint={t('contracts.endsHint')}
        />
      </Grid>
    </FormScreen>
  );
}
