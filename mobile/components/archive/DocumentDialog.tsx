import {
  companyDocumentDetails,
  companyDocumentRoutes,
  type CompanyDocument,
} from '@watchround/core/routes/companyDocuments';
import { FileField } from '@/components/forms/FileField';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export function DocumentDialog({
  document,
  onClose,
}: {
  document?: CompanyDocument;
  onClose(): void;
}) {
  const t = useText();
  const createDocument = useWrite(companyDocumentRoutes.create, 'common.saved');
  const updateDocument = useWrite(companyDocumentRoutes.update, 'common.saved');
  const form = useSchemaForm(
    companyDocumentDetails,
    document ?? { title: '', notes: '', fileId: '', fileName: '' },
  );
  const { control } = form;

  function setFileName(fileName: string): void {
    form.setValue('fileName', fileName);
    if (!form.getValues('title')) form.setValue('title', fileName.replace(/\.\w+$/, ''));
  }

  return (
    <FormDialog
      title={t(document ? 'common.edit' : 'companyDocuments.add')}
      form={form}
      onClose={onClose}
      onSubmit={(values) =>
        document ? updateDocument({ ...values, documentId: document.id }) : createDocument(values)
      }
    >
      <FileField
        control={control}
        name="fileId"
        kind="document"
        fileName={document?.fileName}
        label={t('companyDocuments.fileQuestion')}
        onPick={setFileName}
      />
      <TextField control={control} name="title" label={t('companyDocuments.titleQuestion')} />
      <TextField control={control} name="notes" label={t('companyDocuments.notes')} multiline />
    </FormDialog>
  );
}
