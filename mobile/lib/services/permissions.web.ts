import { ask } from '@/lib/stores/questionStore';
import { browserPermission } from '@/lib/utils/browserPermission';
import { translate } from '@/lib/utils/text';

const tryDevice = (wanted: MediaStreamConstraints) => async () => {
  for (const track of (await navigator.mediaDevices.getUserMedia(wanted)).getTracks()) track.stop();
};

export const cameraPermission = browserPermission('camera', tryDevice({ video: true }));
export const microphonePermission = browserPermission('microphone', tryDevice({ audio: true }));

/** A page cannot open the browser's settings, so it shows the way there. */
export async function openDeviceSettings(): Promise<void> {
  const question = {
    title: translate('device.browserSettings'),
    text: translate('device.browserSteps'),
    yes: translate('device.reload'),
  };
  if (await ask(question)) window.location.reload();
}
