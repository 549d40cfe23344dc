import type { FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { useText } from '@/lib/hooks/useText';
import { storeFile } from '@/lib/services/files';
import { chooseVideo, recordVideo } from '@/lib/services/videos';
import { delaySubmitUntil } from '@/lib/stores/unfinishedInput';
import { Field } from './Field';
import { useMediaIds, type MediaFieldProps } from './useMediaIds';

/** Holds the media ids of videos stored on the device. */
export function VideosField<Values extends FieldValues, Parsed>(
  props: MediaFieldProps<Values, Parsed>,
) {
  const t = useText();
  const { mediaIds, remainingCount, countedLabel, addMedia, removeMedia } = useMediaIds(props);

  async function addVideo(uri: string | undefined): Promise<void> {
    if (uri) await delaySubmitUntil(storeFile(uri).then((id) => addMedia([id])));
  }

  return (
    <Field {...props} label={countedLabel}>
      {() => (
        <Column gap="small">
          {mediaIds.map((id, index) => (
            <RemovableRow
              key={id}
              icon="movie"
              name={`${t('media.kind.video')} ${index + 1}`}
              onRemove={() => removeMedia(id)}
            />
          ))}
          {remainingCount > 0 && (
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
