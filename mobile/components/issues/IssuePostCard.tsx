import { issuePostRoutes, type IssuePost } from '@watchround/core/routes/issues';
import { AttachmentList } from '@/components/media/AttachmentList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption, Text } from '@/components/ui/Text';
import { space, themed } from '@/constants/theme';
import { useDialog } from '@/lib/hooks/useDialog';
import { useFormats } from '@/lib/hooks/useFormats';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { ask } from '@/lib/stores/questionStore';

function FileDetailsDialog({ media, onClose }: { media: IssuePost['media']; onClose(): void }) {
  const t = useText();
  const formats = useFormats();
  return (
    <Dialog
      title={t('issues.fileDetails')}
      onClose={onClose}
      buttons={<Button grow label={t('common.close')} onPress={onClose} />}
    >
      {media.map(({ id, kind, uploaderName, storedAt, sha256 }) => (
        <Column key={id} gap="none">
          <Text variant="strong">{t(`media.kind.${kind}`)}</Text>
          <Text>
            {uploaderName} · {storedAt ? formats.fullDateTime(storedAt) : t('media.onItsWay')}
          </Text>
          {!!sha256 && <Caption selectable>SHA-256 {sha256}</Caption>}
        </Column>
      ))}
    </Dialog>
  );
}

export function IssuePostCard({ post, onReply }: { post: IssuePost; onReply(): void }) {
  const t = useText();
  const styles = useStyles();
  const formats = useFormats();
  const dialog = useDialog();
  const hidePost = useWrite(issuePostRoutes.hide);
  const { text, media, mentionNames, replyTo, isHidden } = post;
  const canHide = post.authorId === useMe().id && !isHidden;

  async function confirmHiding(): Promise<void> {
    const label = t('issues.hide');
    if (await ask({ title: label, text: t('issues.hideText'), yes: label }))
      await hidePost({ issuePostId: post.id });
  }

  return (
    <Card>
      <Row gap="none">
        <Column gap="none" grow>
          <Text variant="strong">{post.authorName}</Text>
          <Caption>{formats.dateTime(post.at)}</Caption>
        </Column>
        {media.length > 0 && (
          <IconButton
            icon="fingerprint"
            colour="muted"
            label={t('issues.fileDetails')}
            onPress={dialog.open}
          />
        )}
        {canHide && (
          <IconButton
            icon="visibility-off"
            colour="muted"
            label={t('issues.hide')}
            onPress={confirmHiding}
          />
        )}
        {!isHidden && (
          <IconButton icon="reply" colour="muted" label={t('issues.reply')} onPress={onReply} />
        )}
      </Row>
      {isHidden && <StatusRow icon="visibility-off" text={t('issues.hidden')} />}
      {replyTo && (
        <Column style={styles.quote}>
          <Caption numberOfLines={2}>
            {replyTo.authorName}: {replyTo.text ?? t('issues.hidden')}
          </Caption>
        </Column>
      )}
      {(!!text || mentionNames.length > 0) && (
        <Text selectable>
          <Text variant="strong">{mentionNames.map((name) => `@${name} `).join('')}</Text>
          {text}
        </Text>
      )}
      <AttachmentList attachments={media} />
      {dialog.isOpen && <FileDetailsDialog media={media} onClose={dialog.close} />}
    </Card>
  );
}

const useStyles = themed((colours) => ({
  quote: { paddingLeft: space.small, borderLeftWidth: 3, borderLeftColor: colours.border },
}));
