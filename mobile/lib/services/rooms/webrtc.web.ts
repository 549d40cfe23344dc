export const canShareScreen = Boolean(navigator.mediaDevices?.getDisplayMedia);

export const releaseTrack = (track: MediaStreamTrack): void => track.stop();
