import type { FieldValues } from 'react-hook-form';
import { ClipRow } from '@/components/media/ClipRow';
import { RecordButton } from '@/components/media/RecordButton';
import { Column } from '@/components/ui/Layout';
import { useFileUri } from '@/lib/hooks/useFileUri';
import { usePermission } from '@/lib/hooks/usePermission';
import { microphonePermission } from '@/lib/services/permissions';
import { Field } from './Field';
import { useMediaIds, type MediaFieldProps } from './useMediaIds';

function LocalClipRow({ mediaId, onRemove }: { mediaId: string; onRemove(): unknown }) {
  return <ClipRow uri={useFileUri(mediaId)} onRemove={onRemove} />;
}

/** Holds the media ids of voice clips stored on the device. Hidden if the microphone is denied. */
export function ClipsField<Values extends FieldValues, Parsed>(
  props: MediaFieldProps<Values, Parsed>,
) {
  const { mediaIds, remainingCount, countedLabel, addMedia, removeMedia } = useMediaIds(props);
  const { state, requestPermission } = usePermission(microphonePermission);
  const canRecord = state !== null && state !== 'denied';
  if (!canRecord && mediaIds.length === 0) return null;
  return (
    <Field {...props} label={countedLabel}>
      {() => (
        <Column gap="small">
          {mediaIds.map((id) => (
            <LocalClipRow key={id} mediaId={id} onRemove={() => removeMedia(id)} />
          ))}
          {canRecord && remainingCount > 0 && (
            <RecordButton requestPermission={requestPermission} onClip={(id) => addMedia([id])} />
          )}
        </Column>
      )}
    </Field>
  );
}
