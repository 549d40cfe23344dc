import {
  MAX_POST_FILES,
  postContent,
  type FullIssue,
  type IssuePost,
  type PostContent,
} from '@watchround/core/routes/issues';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { ClipsField } from '@/components/forms/ClipsField';
import { FieldError } from '@/components/forms/Field';
import { FormError } from '@/components/forms/FormError';
import { MultiChipsField } from '@/components/forms/MultiChoiceField';
import { PhotosField } from '@/components/forms/PhotosField';
import { VideosField } from '@/components/forms/VideosField';
import { Button } from '@/components/ui/Button';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Input, useInputStyles } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { ActionBar, ScrollPage } from '@/components/ui/Screen';
import { StatusRow } from '@/components/ui/StatusRow';
import { Caption } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useDialog } from '@/lib/hooks/useDialog';
import { useMe } from '@/lib/hooks/useMe';
import { submitForm, useDraftForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { queueIssuePost } from '@/lib/services/issuePosts';
import { finishInput } from '@/lib/stores/unfinishedInput';

const emptyPost = { text: '', photoIds: [], clipIds: [], videoIds: [], mentionIds: [] };

interface AttachmentDialogProps {
  control: Control<z.input<typeof postContent>, unknown, PostContent>;
  members: FullIssue['members'];
  onClose(): void;
}

function AttachmentDialog({ control, members, onClose }: AttachmentDialogProps) {
  const t = useText();
  const me = useMe();
  // A clip that is still being recorded is added first.
  const finishAndClose = () => finishInput().then(onClose);
  const mentionOptions = members
    .filter(({ id }) => id !== me.id)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FullScreenDialog title={t('issues.attach')} onClose={finishAndClose}>
      <ScrollPage>
        <PhotosField
          control={control}
          name="photoIds"
          label={t('media.photos')}
          maxCount={MAX_POST_FILES.photo}
        />
        <ClipsField
          control={control}
          name="clipIds"
          label={t('media.clips')}
          maxCount={MAX_POST_FILES.voice}
        />
        <VideosField
          control={control}
          name="videoIds"
          label={t('media.kind.video')}
          maxCount={MAX_POST_FILES.video}
        />
        {mentionOptions.length > 0 && (
          <MultiChipsField
            control={control}
            name="mentionIds"
            label={t('issues.mention')}
            options={mentionOptions}
          />
        )}
      </ScrollPage>
      <ActionBar>
        <Button kind="main" icon="check" label={t('common.done')} onPress={finishAndClose} />
      </ActionBar>
    </FullScreenDialog>
  );
}

interface Props {
  issue: FullIssue;
  replyTo: IssuePost | null;
  onReplyEnd(): void;
}

export function PostComposer({ issue, replyTo, onReplyEnd }: Props) {
  const t = useText();
  const inputStyles = useInputStyles();
  const dialog = useDialog();
  const { form, clearDraft } = useDraftForm(`issuePost/${issue.id}`, postContent, emptyPost);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'text' });
  const [mentionIds, ...fileIds] = useWatch({
    control,
    name: ['mentionIds', 'photoIds', 'clipIds', 'videoIds'],
  });
  const mentions = issue.members
    .filter(({ id }) => mentionIds?.includes(id))
    .map(({ name }) => `@${name}`);
  const fileCount = fileIds.flat().length;
  const additions =
    fileCount > 0 ? [t('issues.fileCount', { count: fileCount }), ...mentions] : mentions;

  async function sendPost(content: PostContent): Promise<void> {
    await queueIssuePost(issue.id, { ...content, replyToId: replyTo?.id ?? null });
    onReplyEnd();
    await clearDraft();
  }

  return (
    <Column gap="tight" style={styles.composer}>
      {replyTo && (
        <StatusRow icon="reply" text={t('issues.replyingTo', { name: replyTo.authorName })}>
          <IconButton icon="close" label={t('issues.cancelReply')} onPress={onReplyEnd} />
        </StatusRow>
      )}
      <Row gap="none">
        <Input
          multiline
          label={t('issues.message')}
          placeholder={t('issues.message')}
          value={field.value}
          onChangeText={field.onChange}
          style={[inputStyles.box, inputStyles.text, styles.input]}
        />
        <IconButton icon="attach-file" label={t('issues.attach')} onPress={dialog.open} />
        <IconButton
          icon="send"
          label={t('feedback.send')}
          onPress={() => submitForm(form, sendPost)}
        />
      </Row>
      {additions.length > 0 && <Caption>{additions.join(' · ')}</Caption>}
      <FieldError message={fieldState.error?.message} />
      <FormError form={form} />
      {dialog.isOpen && (
        <AttachmentDialog control={control} members={issue.members} onClose={dialog.close} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: space.page, paddingTop: space.page },
  input: { flex: 1, maxHeight: 120, paddingVertical: space.small },
});
