import { onPostRoutes, type PostBriefing } from '@watchround/core/routes/onPost';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { Timeline } from '@/components/ui/Timeline';
import { useFormats } from '@/lib/hooks/useFormats';
import { useRead } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { memberStore } from '@/lib/stores/memberStore';

/** The clock-in whose handover notes have been read. */
const briefedClockInId = memberStore<string | null>('briefedClockIn', null);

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

/** A post's orders and handover notes. The notes also open in a dialog once per clock-in. */
export function PostBriefingCards({
  postId,
  clockInId,
}: {
  postId: string | undefined;
  clockInId: string | undefined;
}) {
  const t = useText();
  const post = useRead(onPostRoutes.getBriefing, {}).data?.posts.find(({ id }) => id === postId);
  const isBriefed = briefedClockInId.useValue() === clockInId;
  if (!post) return null;
  const hasNotes = post.handoverNotes.length > 0;
  const markRead = () => briefedClockInId.set(clockInId ?? null);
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
      {hasNotes && !!clockInId && !isBriefed && (
        <Dialog
          title={t('onPost.handoverNotes')}
          onClose={markRead}
          buttons={<Button grow kind="filled" label={t('onPost.markRead')} onPress={markRead} />}
        >
          <HandoverNotes notes={post.handoverNotes} />
        </Dialog>
      )}
    </>
  );
}
