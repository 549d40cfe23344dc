import type { CameraType, CameraView } from 'expo-camera';
import { useRef, useState, type RefObject } from 'react';
import { Button } from '@/components/ui/Button';
import { FullScreenDialog } from '@/components/ui/Dialog';
import { ActionBar } from '@/components/ui/Screen';
import { useText } from '@/lib/hooks/useText';
import { storePhoto } from '@/lib/services/photos';
import { CameraPreview } from './CameraPreview';
import { PermissionGate } from './PermissionGate';

const SELFIE_PIXELS = 720;
const FIRST_FRAME_TIMEOUT_MS = 10_000;

/** A browser reports the camera as ready before its first frame, and rejects until that arrives. */
async function takePicture(
  camera: RefObject<CameraView | null>,
): Promise<{ uri: string } | undefined> {
  const deadlineMs = Date.now() + FIRST_FRAME_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    try {
      return await camera.current?.takePictureAsync({ shutterSound: false });
    } catch (error) {
      if ((error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY') return undefined;
      await new Promise(requestAnimationFrame);
    }
  }
}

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
    const picture = await takePicture(camera);
    if (!picture) throw new Error(t('device.captureFailed'));
    await onCapture(await storePhoto(picture.uri, SELFIE_PIXELS));
    onClose();
  }

  return (
    <FullScreenDialog title={title} onClose={onClose}>
      <PermissionGate kind="camera">
        <CameraPreview
          ref={camera}
          frameShape="oval"
          hint={t('device.selfieHint')}
          facing={facing}
          onCameraReady={() => setIsReady(true)}
        />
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
