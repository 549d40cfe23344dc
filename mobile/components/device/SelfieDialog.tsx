import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { ActionBar } from '@/components/ui/Screen';
import { useText } from '@/lib/hooks/useText';
import { keepPhoto } from '@/lib/services/photos';
import { PermissionGate } from './PermissionGate';
import { Viewfinder } from './Viewfinder';

const SELFIE_PIXELS = 720;

interface Props {
  title: string;
  facing?: CameraType;
  /** Receives the media id of the stored photo. The dialog stays open if this rejects. */
  onCapture(mediaId: string): unknown;
  onClose(): void;
}

export function SelfieDialog({ title, facing = 'front', onCapture, onClose }: Props) {
  const t = useText();
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  async function capturePhoto(): Promise<void> {
    const picture = await camera.current
      ?.takePictureAsync({ shutterSound: false })
      .catch(() => undefined);
    if (!picture) throw new Error(t('device.captureFailed'));
    await onCapture(await keepPhoto(picture.uri, SELFIE_PIXELS));
    onClose();
  }

  return (
    <FullScreenDialog title={title} onClose={onClose}>
      <PermissionGate kind="camera">
        <Viewfinder shape="oval" hint={t('device.selfieHint')}>
          <CameraView
            ref={camera}
            style={StyleSheet.absoluteFill}
            facing={facing}
            onCameraReady={() => setIsReady(true)}
          />
        </Viewfinder>
        <ActionBar>
          <Button
            kind="main"
            icon="photo-camera"
            label={t('media.takePhoto')}
            disabled={!isReady}
            onPress={capturePhoto}
          />
        </ActionBar>
      </PermissionGate>
    </FullScreenDialog>
  );
}
