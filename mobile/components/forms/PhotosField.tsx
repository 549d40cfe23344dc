import type { FieldValues } from 'react-hook-form';
import { AddPhotoButtons } from '@/components/media/AddPhotoButtons';
import { PhotoTile } from '@/components/media/PhotoTile';
import { Row } from '@/components/ui/Layout';
import { useFileUri } from '@/lib/hooks/useFileUri';
import { Field } from './Field';
import { useMediaIds, type MediaFieldProps } from './useMediaIds';

function LocalPhotoTile({ mediaId, onRemove }: { mediaId: string; onRemove(): unknown }) {
  return <PhotoTile uri={useFileUri(mediaId)} onRemove={onRemove} />;
}

/** Holds the media ids of photos stored on the device. The form's submit handler uploads them. */
export function PhotosField<Values extends FieldValues, Parsed>(
  props: MediaFieldProps<Values, Parsed>,
) {
  const { mediaIds, remainingCount, countedLabel, addMedia, removeMedia } = useMediaIds(props);
  return (
    <Field {...props} label={countedLabel}>
      {() => (
        <Row wrap>
          {mediaIds.map((id) => (
            <LocalPhotoTile key={id} mediaId={id} onRemove={() => removeMedia(id)} />
          ))}
          <AddPhotoButtons fieldName={props.name} maxCount={remainingCount} onAdd={addMedia} />
        </Row>
      )}
    </Field>
  );
}
