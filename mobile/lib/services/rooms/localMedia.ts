import { createStore } from 'zustand';
import { createSerialQueue } from '@/lib/utils/serialQueue';
import { releaseTrack } from './webrtc';

interface LocalMediaState {
  audioTrack: MediaStreamTrack | null;
  /** The camera or the shared screen. */
  videoTrack: MediaStreamTrack | null;
  facingMode: 'user' | 'environment';
  isMicrophoneOn: boolean;
  isSharingScreen: boolean;
  isMicrophoneMissing: boolean;
  isCameraMissing: boolean;
}

/** Resolves to null if the device is absent, in use or not permitted. */
async function captureTrack(constraints: MediaStreamConstraints): Promise<MediaStreamTrack | null> {
  try {
    return (await navigator.mediaDevices.getUserMedia(constraints)).getTracks()[0] ?? null;
  } catch {
    return null;
  }
}

/** This device's microphone, camera and screen. */
export class LocalMedia {
  readonly store = createStore<LocalMediaState>(() => ({
    audioTrack: null,
    videoTrack: null,
    facingMode: 'user',
    isMicrophoneOn: false,
    isSharingScreen: false,
    isMicrophoneMissing: false,
    isCameraMissing: false,
  }));
  private readonly runSerially = createSerialQueue();

  setMicrophone(isOn: boolean): Promise<void> {
    return this.runSerially(async () => {
      const audioTrack = this.store.getState().audioTrack ?? (await captureTrack({ audio: true }));
      if (audioTrack) audioTrack.enabled = isOn;
      this.store.setState({
        audioTrack,
        isMicrophoneOn: isOn && !!audioTrack,
        isMicrophoneMissing: !audioTrack,
      });
    });
  }

  setCamera(isOn: boolean): Promise<void> {
    return this.runSerially(async () => {
      // Many phones cannot open two cameras at once.
      this.releaseVideoTrack();
      if (!isOn) return;
      const { facingMode } = this.store.getState();
      const videoTrack = await captureTrack({
        video: { facingMode, width: 640, height: 480, frameRate: 24 },
      });
      this.store.setState({ videoTrack, isCameraMissing: !videoTrack });
    });
  }

  switchCamera(): Promise<void> {
    this.store.setState(({ facingMode }) => ({
      facingMode: facingMode === 'user' ? 'environment' : 'user',
    }));
    return this.setCamera(true);
  }

  /** Replaces the camera until `setCamera` is called or the browser's own control stops the capture. */
  shareScreen(): Promise<void> {
    return this.runSerially(async () => {
      // A dismissed picker rejects.
      const stream = await navigator.mediaDevices
        .getDisplayMedia({ video: true })
        .catch(() => null);
      const videoTrack = stream?.getVideoTracks()[0];
      if (!videoTrack) return;
      this.releaseVideoTrack();
      videoTrack.addEventListener('ended', () => this.setCamera(false));
      this.store.setState({ videoTrack, isSharingScreen: true });
    });
  }

  close(): void {
    this.releaseTracks();
    // A capture that is waiting for permission resolves later.
    void this.runSerially(async () => this.releaseTracks());
  }

  private releaseTracks(): void {
    const { audioTrack } = this.store.getState();
    this.store.setState({ audioTrack: null, isMicrophoneOn: false });
    if (audioTrack) releaseTrack(audioTrack);
    this.releaseVideoTrack();
  }

  private releaseVideoTrack(): void {
    const { videoTrack } = this.store.getState();
    this.store.setState({ videoTrack: null, isSharingScreen: false });
    if (videoTrack) releaseTrack(videoTrack);
  }
}
