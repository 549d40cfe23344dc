/** Phones decode QR codes natively, with nothing to set up. */
export function prepareQrDecoder(): void {}
