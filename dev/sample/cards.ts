/** The device ID of the card of `guards[index]`. */
export const toSampleDeviceId = (index: number): string => `WR${1001 + index}`;
