import { ROOM_CAPACITY } from '@watchround/core/rooms';
import { MAX_MEETING_FILES, meetingFile, type MeetingFile } from '@watchround/core/routes/meetings';
import { postRoutes } from '@watchround/core/routes/posts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/components/forms/Field';
import { FileField } from '@/components/forms/FileField';
import { FormDialog } from '@/components/forms/FormDialog';
import { InstantField } from '@/components/forms/InstantField';
import { MembersField, MultiChipsField } from '@/components/forms/MultiChoiceField';
import { NumberField, TextField } from '@/components/forms/TextField';
import { useRoleOptions } from '@/components/people/useRoleOptions';
import { Button } from '@/components/ui/Button';
import { RemovableRow } from '@/components/ui/RemovableRow';
import { Select } from '@/components/ui/Select';
import { useDialog } from '@/lib/hooks/useDialog';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import type { MeetingForm } from '@/lib/schemas/meetingForm';

type ControlProps = Pick<MeetingForm, 'control'>;

function AddFileDialog({ onAdd, onClose }: { onAdd(file: MeetingFile): void; onClose(): void }) {
  const t = useText();
  const form = useSchemaForm(meetingFile, { fileId: '', name: '' });
  return (
    <FormDialog title={t('meetings.addFile')} form={form} onSubmit={onAdd} onClose={onClose}>
      <FileField
        control={form.control}
        name="fileId"
        kind="document"
        label={t('media.kind.document')}
        onPick={(name) => form.setValue('name', name)}
      />
    </FormDialog>
  );
}

function MeetingFilesField({ control }: ControlProps) {
  const t = useText();
  const dialog = useDialog();
  const { value: files = [], onChange } = useController({ control, name: 'files' }).field;
  return (
    <Field control={control} name="files" label={t('meetings.files')}>
      {() => (
        <>
          {files.map(({ fileId, name }) => (
            <RemovableRow
              key={fileId}
              icon="description"
              name={name}
              onRemove={() => onChange(files.filter((file) => file.fileId !== fileId))}
            />
          ))}
          {files.length < MAX_MEETING_FILES && (
            <Button icon="attach-file" label={t('meetings.addFile')} onPress={dialog.open} />
          )}
          {dialog.isOpen && (
            <AddFileDialog onAdd={(file) => onChange([...files, file])} onClose={dialog.close} />
          )}
        </>
      )}
    </Field>
  );
}

function InvitedPostsField({ control }: ControlProps) {
  const t = useText();
  const posts = useRead(postRoutes.list, {}).data ?? [];
  const { value: postIds = [], onChange } = useController({ control, name: 'postIds' }).field;
  const options = posts
    .filter(({ id }) => !postIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  if (posts.length === 0) return null;
  return (
    <Field
      control={control}
      name="postIds"
      label={t('meetings.postsQuestion')}
      hint={t('meetings.postsHint')}
    >
      {() => (
        <>
          {posts
            .filter(({ id }) => postIds.includes(id))
            .map(({ id, name }) => (
              <RemovableRow
                key={id}
                icon="location-city"
                name={name}
                onRemove={() => onChange(postIds.filter((postId) => postId !== id))}
              />
            ))}
          <Select
            label={t('meetings.addPost')}
            placeholder={t('meetings.addPost')}
            options={options}
            value={undefined}
            onChange={(postId) => postId && onChange([...postIds, postId])}
          />
        </>
      )}
    </Field>
  );
}

/** `children` are the repeat fields, which differ between scheduling and editing. */
export function MeetingFields({ control, children }: ControlProps & { children: ReactNode }) {
  const t = useText();
  const roleOptions = useRoleOptions();
  return (
    <>
      <TextField control={control} name="title" label={t('meetings.titleQuestion')} />
      <InstantField
        control={control}
        name="startsAt"
        label={t('meetings.startQuestion')}
        hasNowButton
      />
      <NumberField
        control={control}
        name="durationMinutes"
        label={t('meetings.durationQuestion')}
      />
      {children}
      <MembersField
        control={control}
        name="memberIds"
        label={t('meetings.inviteesQuestion')}
        hint={t('meetings.capacityHint', { limit: ROOM_CAPACITY })}
      />
      <MultiChipsField
        control={control}
        name="roles"
        label={t('meetings.rolesQuestion')}
        options={roleOptions}
      />
      <InvitedPostsField control={control} />
      <TextField control={control} name="agenda" label={t('meetings.agendaQuestion')} multiline />
      <MeetingFilesField control={control} />
    </>
  );
}
