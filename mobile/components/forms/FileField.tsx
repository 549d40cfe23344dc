import { useEffect, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { useText } from '@/lib/hooks/useText';
import { pickDocument, type DocumentKind, type PickedDocument } from '@/lib/services/documents';
import { discardFile } from '@/lib/services/files';
import { uploadFile, useUploadProgress } from '@/lib/services/uploads';
import { delaySubmitUntil } from '@/lib/stores/unfinishedInput';
import { Field, FieldError, type FieldProps } from './Field';

/** An upload that is running, or has failed with `errorMessage`. */
interface PendingUpload {
  document: PickedDocument;
  /** The field's value before the file was chosen. */
  previousValue: string | null;
  errorMessage?: string;
}

/** Deletes the local copy of `document` when it unmounts. */
function PendingFileRow({ document: { id, name } }: { document: PickedDocument }) {
  const progress = useUploadProgress((progressById) => progressById[id]);
  useEffect(() => () => void discardFile(id), [id]);
  return (
    <StatusRow
      icon="cloud-upload"
      text={name}
      detail={progress === undefined ? undefined : `${Math.round(100 * progress)}%`}
    />
  );
}

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  kind: DocumentKind;
  /** The name of the file that the form starts with. */
  fileName?: string;
  /** Called once the chosen file has been uploaded. */
  onPick?(fileName: string): void;
}

/** Uploads the chosen file at once, and holds its media id. A failed upload can be retried or undone. */
export function FileField<Values extends FieldValues, Parsed>({
  kind,
  fileName,
  onPick,
  ...props
}: Props<Values, Parsed>) {
  const t = useText();
  const { value, onChange } = useController(props).field;
  const [uploadedName, setUploadedName] = useState(fileName);
  const [pending, setPending] = useState<PendingUpload>();

  async function uploadDocument({ document, previousValue }: PendingUpload): Promise<void> {
    setPending({ document, previousValue });
    try {
      await uploadFile(document);
    } catch (error) {
      return setPending({ document, previousValue, errorMessage: (error as Error).message });
    }
    onChange(document.id);
    onPick?.(document.name);
    setUploadedName(document.name);
    setPending(undefined);
  }

  async function chooseFile(): Promise<void> {
    const document = await pickDocument(kind);
    if (!document) return;
    const previousValue = pending ? pending.previousValue : value;
    // Invalid until the upload succeeds, so that the form cannot save the previous file unnoticed.
    onChange('');
    await delaySubmitUntil(uploadDocument({ document, previousValue }));
  }

  function restoreValue({ previousValue }: PendingUpload): void {
    onChange(previousValue);
    setPending(undefined);
  }

  return (
    <Field {...props}>
      {() => (
        <Column gap="small">
          {pending && <PendingFileRow document={pending.document} />}
          {!!value && (
            <StatusRow icon="description" text={uploadedName || t(`media.kind.${kind}`)} />
          )}
          <FieldError message={pending?.errorMessage} />
          {!!pending?.errorMessage && (
            <Row wrap>
              <Button
                grow
                icon="refresh"
                label={t('common.retry')}
                onPress={() => delaySubmitUntil(uploadDocument(pending))}
              />
              <Button
                grow
                icon="undo"
                label={t(pending.previousValue ? 'media.keepPreviousFile' : 'common.remove')}
                onPress={() => restoreValue(pending)}
              />
            </Row>
          )}
          <Button
            icon="upload-file"
            label={t('media.chooseFile')}
            disabled={pending && !pending.errorMessage}
            onPress={chooseFile}
          />
        </Column>
      )}
    </Field>
  );
}
