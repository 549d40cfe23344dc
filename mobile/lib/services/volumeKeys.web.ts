// Browsers do not expose the volume keys.
export const hasVolumeKeys = false;
export const watchVolumeKeys = () => (): void => {};
