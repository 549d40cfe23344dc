import { registerGlobals, type MediaStreamTrack as NativeTrack } from 'react-native-webrtc';

// Installs the browser's WebRTC API, so that phones and browsers run the same call logic.
registerGlobals();

export const canShareScreen: boolean = false;

export function releaseTrack(track: MediaStreamTrack): void {
  track.stop();
  (track as unknown as NativeTrack).release();
}
