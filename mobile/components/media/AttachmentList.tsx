import type { Attachment } from '@watchround/core/routes/media';
import { Column, Row } from '@/components/ui/Layout';
import { mediaUri } from '@/lib/services/downloads';
import { ClipRow } from './ClipRow';
import { PhotoTile } from './PhotoTile';
import { VideoTile } from './VideoTile';

/** Shows the photos, videos and voice clips among `attachments`. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const videos = attachments.filter(({ kind }) => kind === 'video');
  const clips = attachments.filter(({ kind }) => kind === 'voice');
  if (attachments.length === 0) return null;
  return (
    <Column gap="small">
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo) => (
            <PhotoTile key={photo.id} uri={mediaUri(photo)} />
          ))}
        </Row>
      )}
      {videos.map((video) => (
        <VideoTile key={video.id} uri={mediaUri(video)} />
      ))}
      {clips.map((clip) => (
        <ClipRow key={clip.id} uri={mediaUri(clip)} seconds={clip.seconds} />
      ))}
    </Column>
  );
}
