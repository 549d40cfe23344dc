import { useController, type FieldValues } from 'react-hook-form';
import { AddPhotoButtons } from '@/components/media/AddPhotoButtons';
import { PhotoTile } from '@/components/media/PhotoTile';
import { Row } from '@/components/ui/Layout';
import { useFileUri } from '@/lib/hooks/useFileUri';
import { discardFile } from '@/lib/services/files';
import { Field, type FieldProps } from './Field';

function LocalPhotoTile({ mediaId, onRemove }: { mediaId: string; onRemove(): unknown }) {
  return <PhotoTile uri={useFileUri(mediaId)} onRemove={onRemove} />;
}

/** Holds the media ids of photos stored on the device. The form's submit handler uploads them. */
export function PhotosField<Values extends FieldValues, Parsed>({
  maxCount,
  ...props
}: FieldProps<Values, Parsed> & { maxCount: number }) {
  const { field } = useController(props);
  const mediaIds: string[] = field.value ?? [];

  function removePhoto(mediaId: string): Promise<void> {
    field.onChange(mediaIds.filter((id) => id !== mediaId));
    return discardFile(mediaId);
  }

  return (
    <Field {...props} label={`${props.label} (${mediaIds.length}/${maxCount})`}>
      {() => (
        <Row wrap>
          {mediaIds.map((id) => (
            <LocalPhotoTile key={id} mediaId={id} onRemove={() => removePhoto(id)} />
          ))}
          <AddPhotoButtons
            maxCount={maxCount - mediaIds.length}
            onAdd={(ids) => field.onChange([...mediaIds, ...ids])}
          />
        </Row>
      )}
    </Field>
  );
}
