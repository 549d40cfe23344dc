import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { useText } from '@/lib/hooks/useText';
import { discardFile } from '@/lib/services/files';
import { chooseVideo, recordVideo } from '@/lib/services/videos';
import { Field, type FieldProps } from './Field';

/** Holds the media ids of videos stored on the device. */
export function VideosField<Values extends FieldValues, Parsed>({
  maxCount,
  ...props
}: FieldProps<Values, Parsed> & { maxCount: number }) {
  const t = useText();
  const { value, onChange } = useController(props).field;
  const mediaIds: string[] = value ?? [];
  const addVideo = (mediaId: string | null) => mediaId && onChange([...mediaIds, mediaId]);
  const removeVideo = (mediaId: string) =>
    discardFile(mediaId).then(() => onChange(mediaIds.filter((id) => id !== mediaId)));
  return (
    <Field {...props} label={`${props.label} (${mediaIds.length}/${maxCount})`}>
      {() => (
        <Column gap="small">
          {mediaIds.map((mediaId, index) => (
            <StatusRow key={mediaId} icon="movie" text={`${t('media.kind.video')} ${index + 1}`}>
              <IconButton
                icon="close"
                label={t('common.remove')}
                onPress={() => removeVideo(mediaId)}
              />
            </StatusRow>
          ))}
          {mediaIds.length < maxCount && (
            <Row wrap>
              <Button
                grow
                icon="videocam"
                label={t('media.recordVideo')}
                onPress={() => recordVideo().then(addVideo)}
              />
              <Button
                grow
                icon="video-library"
                label={t('media.chooseVideo')}
                onPress={() => chooseVideo().then(addVideo)}
              />
            </Row>
          )}
        </Column>
      )}
    </Field>
  );
}
