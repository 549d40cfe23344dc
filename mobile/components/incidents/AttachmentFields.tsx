import { MAX_CLIPS, MAX_PHOTOS } from '@watchround/core/routes/incidents';
import type { Control, FieldPath } from 'react-hook-form';
import { ClipsField } from '@/components/forms/ClipsField';
import { PhotosField } from '@/components/forms/PhotosField';
import { useText } from '@/lib/hooks/useText';

/** The photos and voice clips of a report or a note. */
export function AttachmentFields<
  Values extends { photoIds?: string[]; clipIds?: string[] },
  Parsed,
>({ control }: { control: Control<Values, unknown, Parsed> }) {
  const t = useText();
  return (
    <>
      <PhotosField
        control={control}
        name={'photoIds' as FieldPath<Values>}
        label={t('media.photos')}
        maxCount={MAX_PHOTOS}
      />
      <ClipsField
        control={control}
        name={'clipIds' as FieldPath<Values>}
        label={t('media.clips')}
        maxCount={MAX_CLIPS}
      />
    </>
  );
}
