import { admins } from '@watchround/core/roles';
import { cameraRoutes, type Camera } from '@watchround/core/routes/cameras';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Grid, Row } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useDialog } from '@/lib/hooks/useDialog';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { useHasRole } from '@/lib/hooks/useMe';
import { usePolling } from '@/lib/hooks/usePolling';
import { usePages } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { NewCameraDialog, PublishAddressDialog, type PublishAddress } from './CameraDialogs';
import { CAMERA_POLL_MS, CameraTile } from './CameraTile';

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
        wide
        query={{ ...query, data: query.data && groupIntoRows(query.data, columnCount) }}
        empty={{
          icon: 'videocam-off',
          title: t('cameras.empty'),
          hint: t(isAdmin ? 'cameras.emptyHintAdmin' : 'cameras.emptyHint'),
        }}
        renderItem={({ cameras }) => (
          <Grid minColumnWidth={300} maxColumnCount={columnCount}>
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
