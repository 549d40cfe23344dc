// A browser routes a call's sound itself.
export const canSwitchSpeaker = false;

export const useIsSpeakerOn = (): boolean => true;

export const isCallAudioActive = (): boolean => false;

export const startCallAudio = (): (() => void) => () => {};

export const setSpeakerphone = (): void => {};
