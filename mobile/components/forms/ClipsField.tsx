import { useController, type FieldValues } from 'react-hook-form';
import { ClipRow } from '@/components/media/ClipRow';
import { RecordButton } from '@/components/media/RecordButton';
import { Column } from '@/components/ui/Layout';
import { useFileUri } from '@/lib/hooks/useFileUri';
import { usePermission } from '@/lib/hooks/usePermission';
import { discardFile } from '@/lib/services/files';
import { microphonePermission } from '@/lib/services/permissions';
import { Field, type FieldProps } from './Field';

function LocalClipRow({ mediaId, onRemove }: { mediaId: string; onRemove(): unknown }) {
  return <ClipRow uri={useFileUri(mediaId)} onRemove={onRemove} />;
}

/** Holds the media ids of voice clips stored on the device. Hidden if the microphone is denied. */
export function ClipsField<Values extends FieldValues, Parsed>({
  maxCount,
  ...props
}: FieldProps<Values, Parsed> & { maxCount: number }) {
  const { field } = useController(props);
  const { state, requestPermission } = usePermission(microphonePermission);
  const mediaIds: string[] = field.value ?? [];
  const canRecord = state !== null && state !== 'denied';
  if (!canRecord && mediaIds.length === 0) return null;

  function removeClip(mediaId: string): Promise<void> {
    field.onChange(mediaIds.filter((id) => id !== mediaId));
    return discardFile(mediaId);
  }

  return (
    <Field {...props} label={`${props.label} (${mediaIds.length}/${maxCount})`}>
      {() => (
        <Column gap="small">
          {mediaIds.map((id) => (
            <LocalClipRow key={id} mediaId={id} onRemove={() => removeClip(id)} />
          ))}
          {canRecord && mediaIds.length < maxCount && (
            <RecordButton
              requestPermission={requestPermission}
              onClip={(id) => field.onChange([...mediaIds, id])}
            />
          )}
        </Column>
      )}
    </Field>
  );
}
