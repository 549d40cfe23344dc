import { onPostRoutes, type PostBriefing } from '@watchround/core/routes/onPost';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { Timeline } from '@/components/ui/Timeline';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { memberStore } from '@/lib/stores/memberStore';

const MAX_READ_NOTE_COUNT = 100;

const readNoteIds = memberStore<string[]>('readHandoverNotes', []);

function HandoverNotes({ notes }: { notes: PostBriefing['handoverNotes'] }) {
  const formats = useFormats();
  return (
    <Timeline
      steps={notes.map(({ id, note, authorName, at }, index) => ({
        id,
        title: note,
        detail: `${authorName} · ${formats.dateTime(at)}`,
        icon: 'sticky-note-2',
        isCurrent: index === 0,
      }))}
    />
  );
}

/** A post's orders and handover notes. On duty, colleagues' unread notes also open in a dialog. */
export function PostBriefingCards({
  postId,
  isOnDuty,
}: {
  postId: string | undefined;
  isOnDuty: boolean;
}) {
  const t = useText();
  const post = useRead(onPostRoutes.getBriefing, {}).data?.posts.find(({ id }) => id === postId);
  const me = useMe();
  const readIds = readNoteIds.useValue();
  if (!post) return null;
  const hasNotes = post.handoverNotes.length > 0;
  const unreadNotes = post.handoverNotes.filter(
    ({ id, authorId }) => authorId !== me.id && !readIds.includes(id),
  );
  const markRead = () =>
    readNoteIds.set([...readIds, ...unreadNotes.map(({ id }) => id)].slice(-MAX_READ_NOTE_COUNT));
  return (
    <>
      {hasNotes && (
        <Card title={t('onPost.handoverNotes')}>
          <HandoverNotes notes={post.handoverNotes} />
        </Card>
      )}
      {!!post.orders && (
        <Card title={t('onPost.orders')}>
          <Text selectable>{post.orders}</Text>
        </Card>
      )}
      {isOnDuty && unreadNotes.length > 0 && (
        <Dialog
          title={t('onPost.handoverNotes')}
          onClose={markRead}
          buttons={<Button grow kind="filled" label={t('onPost.markRead')} onPress={markRead} />}
        >
          <HandoverNotes notes={unreadNotes} />
        </Dialog>
      )}
    </>
  );
}
