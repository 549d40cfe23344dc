import { faceRoutes, MAX_FACE_PHOTOS } from '@watchround/core/routes/faces';
import type { Member } from '@watchround/core/routes/members';
import { AddPhotoButtons } from '@/components/media/AddPhotoButtons';
import { PhotoTile } from '@/components/media/PhotoTile';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { mediaUri } from '@/lib/services/downloads';
import { discardFile } from '@/lib/services/files';
import { uploadFile } from '@/lib/services/uploads';
import { ask } from '@/lib/stores/questionStore';

export function FacePhotosCard({
  member,
}: {
  member: Pick<Member, 'id' | 'name' | 'faceConsent'>;
}) {
  const t = useText();
  const query = useRead(faceRoutes.list, { memberId: member.id });
  const addFace = useWrite(faceRoutes.add, 'faces.added');
  const removeFace = useWrite(faceRoutes.remove, 'faces.removed');

  async function addPhotos(photoIds: string[]): Promise<void> {
    try {
      for (const photoId of photoIds) {
        await uploadFile({ id: photoId, kind: 'photo' });
        await addFace({ memberId: member.id, photoId });
      }
    } finally {
      await Promise.all(photoIds.map(discardFile));
    }
  }

  async function confirmRemoval(faceId: string): Promise<void> {
    if (
      await ask({
        title: t('faces.removeTitle'),
        text: t('faces.removeText'),
        yes: t('common.remove'),
      })
    )
      await removeFace({ faceId });
  }

  return (
    <Card title={t('faces.title')}>
      <Text colour="muted">
        {t(member.faceConsent ? 'faces.hint' : 'faces.noConsent', { name: member.name })}
      </Text>
      <QueryView query={query}>
        {(faces) =>
          member.faceConsent && (
            <Row wrap>
              {faces.map(({ id, photo }) => (
                <PhotoTile key={id} uri={mediaUri(photo)} onRemove={() => confirmRemoval(id)} />
              ))}
              <AddPhotoButtons maxCount={MAX_FACE_PHOTOS - faces.length} onAdd={addPhotos} />
            </Row>
          )
        }
      </QueryView>
    </Card>
  );
}
