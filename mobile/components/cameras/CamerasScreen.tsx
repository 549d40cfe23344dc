import { admins } from '@watchround/core/roles';
import { cameraDetails, cameraRoutes, type Camera } from '@watchround/core/routes/cameras';
import { useState } from 'react';
import { FormDialog } from '@/components/forms/FormDialog';
import { PostField } from '@/components/forms/PostField';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { CopyButton } from '@/components/ui/CopyButton';
import { Dialog } from '@/components/ui/Dialog';
import { Grid, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDefaultPostId } from '@/lib/hooks/useDefaultPostId';
import { useDialog } from '@/lib/hooks/useDialog';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePolling } from '@/lib/hooks/usePolling';
import { usePages } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { CAMERA_POLL_MS, CameraTile } from './CameraTile';

interface PublishAddress {
  publishUrl: string | null;
}

function PublishAddressDialog({ publishUrl, onClose }: PublishAddress & { onClose(): void }) {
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

function NewCameraDialog({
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

function CameraActions({
  camera: { id: cameraId, name },
  onAddress,
}: {
  camera: Camera;
  onAddress(address: PublishAddress): void;
}) {
  const t = useText();
  const rotateSecret = useWrite(cameraRoutes.rotateSecret);
  const removeCamera = useWrite(cameraRoutes.remove);

  return (
    <Row wrap>
      <ConfirmButton
        grow
        label={t('cameras.rotate')}
        question={{ title: name, text: t('cameras.rotateWarning') }}
        onConfirm={async () => onAddress(await rotateSecret({ cameraId }))}
      />
      <ConfirmButton
        grow
        label={t('common.remove')}
        question={{ title: t('common.removeNamed', { name }), text: t('cameras.removeWarning') }}
        onConfirm={() => removeCamera({ cameraId })}
      />
    </Row>
  );
}

/** `List` has one column and plays only the visible items, so each of its items is a row of tiles. */
function groupIntoRows(cameras: Camera[], columnCount: number) {
  return cameras
    .filter((_, index) => index % columnCount === 0)
    .map(({ id }, rowIndex) => ({
      id,
      cameras: cameras.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    }));
}

export function CamerasScreen() {
  const t = useText();
  const isAdmin = useHasRole(admins);
  const dialog = useDialog();
  const [address, setAddress] = useState<PublishAddress>();
  const query = usePages(cameraRoutes.list, {});
  usePolling(query, CAMERA_POLL_MS);
  const columnCount = useIsDesktop() ? 2 : 1;
  return (
    <Screen
      title={t('cameras.title')}
      layout="fill"
      footer={
        isAdmin && (
          <Button kind="main" icon="video-call" label={t('cameras.add')} onPress={dialog.open} />
        )
      }
    >
      <List
        query={{ ...query, data: query.data && groupIntoRows(query.data, columnCount) }}
        empty={{
          icon: 'videocam-off',
          title: t('cameras.empty'),
          hint: t(isAdmin ? 'cameras.emptyHintAdmin' : 'cameras.emptyHint'),
        }}
        renderItem={({ cameras }) => (
          <Grid minColumnWidth={300}>
            {cameras.map((camera) => (
              <CameraTile key={camera.id} camera={camera}>
                {isAdmin && <CameraActions camera={camera} onAddress={setAddress} />}
              </CameraTile>
            ))}
          </Grid>
        )}
      />
      {dialog.isOpen && <NewCameraDialog onAddress={setAddress} onClose={dialog.close} />}
      {address && !dialog.isOpen && (
        <PublishAddressDialog {...address} onClose={() => setAddress(undefined)} />
      )}
    </Screen>
  );
}
