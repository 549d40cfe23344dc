import { cameraDetails, cameraRoutes } from '@watchround/core/routes/cameras';
import { FormDialog } from '@/components/forms/FormDialog';
import { PostField } from '@/components/forms/PostField';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { CopyButton } from '@/components/ui/CopyButton';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useDefaultPostId } from '@/lib/hooks/useDefaultPostId';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

export interface PublishAddress {
  publishUrl: string | null;
}

export function PublishAddressDialog({
  publishUrl,
  onClose,
}: PublishAddress & { onClose(): void }) {
  const t = useText();
  return (
    <Dialog
      title={t('cameras.address')}
      onClose={onClose}
      buttons={
        <>
          {publishUrl !== null && <CopyButton grow text={publishUrl} />}
          <Button grow kind="filled" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Text>{t(publishUrl ? 'cameras.addressHint' : 'cameras.noAddress')}</Text>
      {publishUrl !== null && (
        <Text variant="strong" selectable>
          {publishUrl}
        </Text>
      )}
    </Dialog>
  );
}

export function NewCameraDialog({
  onAddress,
  onClose,
}: {
  onAddress(address: PublishAddress): void;
  onClose(): void;
}) {
  const t = useText();
  const defaultPostId = useDefaultPostId();
  const form = useSchemaForm(cameraDetails, { name: '', postId: defaultPostId });
  const createCamera = useWrite(cameraRoutes.create);
  return (
    <FormDialog
      title={t('cameras.add')}
      form={form}
      onSubmit={(details) => createCamera(details).then(onAddress)}
      onClose={onClose}
    >
      <PostField control={form.control} name="postId" label={t('cameras.postQuestion')} />
      <TextField control={form.control} name="name" label={t('cameras.nameQuestion')} />
    </FormDialog>
  );
}
