import { useEffect, useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { discardFile } from '@/lib/services/files';
import type { FieldProps } from './Field';

export interface MediaFieldProps<Values extends FieldValues, Parsed> extends FieldProps<
  Values,
  Parsed
> {
  maxCount: number;
}

/** Binds a field that holds the media ids of files stored on the device. */
export function useMediaIds<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  maxCount,
}: MediaFieldProps<Values, Parsed>) {
  const { value, onChange } = useController({ control, name }).field;
  const mediaIds: string[] = value ?? [];
  // The user can remove one file while another is still being stored.
  const latestIds = useRef(mediaIds);
  useEffect(() => {
    latestIds.current = mediaIds;
  });

  function addMedia(newIds: string[]): void {
    onChange([...latestIds.current, ...newIds]);
  }

  function removeMedia(mediaId: string): Promise<void> {
    onChange(mediaIds.filter((id) => id !== mediaId));
    return discardFile(mediaId);
  }

  return {
    mediaIds,
    remainingCount: maxCount - mediaIds.length,
    countedLabel: `${label} (${mediaIds.length}/${maxCount})`,
    addMedia,
    removeMedia,
  };
}
