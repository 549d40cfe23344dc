import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { StatusRow } from '@/components/ui/StatusRow';
import { useText } from '@/lib/hooks/useText';
import { pickDocument, type DocumentKind, type PickedDocument } from '@/lib/services/documents';
import { discardFile } from '@/lib/services/files';
import { uploadFile, useUploadProgress } from '@/lib/services/uploads';
import { holdSubmit } from '@/lib/stores/unfinishedInput';
import { Field, FieldError, type FieldProps } from './Field';

/** Uploads the chosen file at once, and holds its media id. A failed upload offers a retry. */
export function FileField<Values extends FieldValues, Parsed>({
  kind,
  onPick,
  ...props
}: FieldProps<Values, Parsed> & { kind: DocumentKind; onPick?(fileName: string): void }) {
  const t = useText();
  const { field } = useController(props);
  const [file, setFile] = useState<PickedDocument>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const progress = useUploadProgress((progressById) => file && progressById[file.id]);

  async function uploadDocument(document: PickedDocument): Promise<void> {
    setErrorMessage(undefined);
    const upload = uploadFile(document).then(
      () => {
        field.onChange(document.id);
        return discardFile(document.id);
      },
      (error: Error) => setErrorMessage(error.message),
    );
    await upload.finally(holdSubmit(() => upload));
  }

  async function chooseFile(): Promise<void> {
    const document = await pickDocument(kind);
    if (!document) return;
    if (file) await discardFile(file.id);
    setFile(document);
    // Invalid until the upload succeeds, so that the form cannot save the previous file instead.
    field.onChange('');
    onPick?.(document.name);
    await uploadDocument(document);
  }

  return (
    <Field {...props}>
      {() => (
        <>
          {!!(file || field.value) && (
            <StatusRow
              icon="description"
              text={file?.name ?? t(`media.kind.${kind}`)}
              detail={progress === undefined ? undefined : `${Math.round(100 * progress)}%`}
            />
          )}
          <FieldError message={errorMessage} />
          {file && !!errorMessage && (
            <Button icon="refresh" label={t('common.retry')} onPress={() => uploadDocument(file)} />
          )}
          <Button icon="upload-file" label={t('media.chooseFile')} onPress={chooseFile} />
        </>
      )}
    </Field>
  );
}
